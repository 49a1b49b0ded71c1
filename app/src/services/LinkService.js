import { Linking } from 'react-native';

/** Remembers the link that opened the app, so that it survives signing in. */
export function createLinkService({ apiUrl }) {
  let latest = Linking.getInitialURL();
  Linking.addEventListener('url', ({ url }) => (latest = url));
  return {
    /** Where links for other people point. */
    origin: apiUrl,
    linking: { prefixes: ['wingcall://', apiUrl], getInitialURL: () => latest },
    waiting: async () => latest,
    forget: () => void (latest = null),
    openOutside: (url) => Linking.openURL(url),
  };
}
