import axios from "axios";
import { useEffect, useState } from "react";
import { useMediaRequest, type MediaState } from "../api/mediaRequest";
import { useIsOnline } from "../hooks/useIsOnline";

const TIMEOUT_MS = 60_000;
const LOADING: MediaState = { failed: false };

/** A browser sends no header for <img> or <audio>, so the file is fetched into a blob. */
export function useMediaSource(url: string): MediaState {
  const request = useMediaRequest(url);
  const isOnline = useIsOnline();
  const [result, setResult] = useState({ url, state: LOADING });
  const state = result.url === url ? result.state : LOADING;
  const blobUrl = state.source?.uri;

  useEffect(() => {
    if (blobUrl) return () => URL.revokeObjectURL(blobUrl);
  }, [blobUrl]);

  // Runs again when the connection changes, which retries a failure.
  useEffect(() => {
    if (blobUrl) return;
    const abort = new AbortController();
    axios
      .get<Blob>(request.uri, {
        headers: request.headers,
        responseType: "blob",
        signal: abort.signal,
        timeout: TIMEOUT_MS,
      })
      .then(
        ({ data }) => {
          const source = { uri: URL.createObjectURL(data) };
          setResult({ url, state: { source, failed: false } });
        },
        () => {
          if (!abort.signal.aborted)
            setResult({ url, state: { failed: true } });
        },
      );
    return () => abort.abort();
  }, [url, request, blobUrl, isOnline]);

  return state;
}
