import { useEffect } from "react";
import { eraseTemporaryFile } from "../device/temporaryFile";

/** Erases the file once the screen closes or holds another. */
export function useTemporaryFile(uri: string | undefined): void {
  useEffect(() => {
    if (uri) return () => eraseTemporaryFile({ uri });
  }, [uri]);
}
