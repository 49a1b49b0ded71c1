/** The server serves the web app, so they share an origin. */
export const releaseServerAddress = () => window.location.origin;
