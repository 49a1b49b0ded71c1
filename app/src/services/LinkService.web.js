/** The address bar keeps a link through signing in. */
export const createLinkService = () => ({
  origin: window.location.origin,
  linking: { prefixes: [window.location.origin] },
  waiting: async () => window.location.href,
  forget: () => window.history.replaceState(null, '', '/'),
  openOutside: async (url) => void window.open(url, '_blank', 'noopener,noreferrer'),
});
