/** Installs `public/sw.js`. Browsers allow it only over HTTPS or on localhost; elsewhere the app needs the network to open. */
export function prepareOfflineLaunch(): void {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  // Home's address has no last slash, so the default scope would leave it out.
  navigator.serviceWorker
    .register("/app/sw.js", { scope: "/app" })
    .catch((error: unknown) => {
      console.warn("The app will not open offline in this browser.", error);
    });
}
