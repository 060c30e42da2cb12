import Constants from "expo-constants";

const DEVELOPMENT_PORT = 3000;

/** A built app carries its gym's address. In development the server is on Metro's machine. */
function serverOrigin(): string {
  const configured: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof configured === "string" && configured) {
    return configured.replace(/\/+$/, "");
  }
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  if (metroHost) return `http://${metroHost}:${DEVELOPMENT_PORT}`;
  throw new Error("This app was built without its gym's server address.");
}

export function serverUrl(path: string): string {
  return serverOrigin() + path;
}
