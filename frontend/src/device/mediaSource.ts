import { useMemo } from "react";
import { useMediaRequest, type MediaState } from "../api/mediaRequest";

/** A photo or clip on the server, as expo-image and expo-audio take it. */
export function useMediaSource(url: string): MediaState {
  const source = useMediaRequest(url);
  return useMemo(() => ({ source, failed: false }), [source]);
}
