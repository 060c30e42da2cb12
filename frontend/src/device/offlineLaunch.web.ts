/** Installs `public/sw.js`. Browsers allow it only over HTTPS or on localhost; elsewhere the app needs the network to open. */
export function prepareOfflineLaunch(): void {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  navigator.serviceWorker.register("/app/sw.js").catch((error: unknown) => {
    console.warn("The app will not open offline in this browser.", error);
  });
}
