/** The server serves the web build itself. */
export function serverUrl(path: string): string {
  return window.location.origin + path;
}
