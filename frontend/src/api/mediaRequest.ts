import { useMemo } from "react";
import { selectToken } from "../store/authSlice";
import { useAppSelector } from "../store/hooks";
import { serverUrl } from "./serverAddress";

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface MediaState {
  /** Absent while loading, and after a failure. */
  source?: MediaSource;
  failed: boolean;
}

/** The request for a file. The token goes in a header, so that it is never in a URL. */
export function useMediaRequest(url: string): MediaSource {
  const token = useAppSelector(selectToken);
  return useMemo(
    () => ({
      uri: serverUrl(url),
      headers: { Authorization: `Bearer ${token}` },
    }),
    [url, token],
  );
}
