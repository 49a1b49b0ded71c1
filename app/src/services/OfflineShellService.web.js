/** Lets the browser open the app with no network. Private windows may refuse. */
export function keepAppOffline() {
  navigator.serviceWorker
    ?.register('/service-worker.js')
    .catch((error) => console.warn('Wingcall will not open offline in this browser.', error));
}
