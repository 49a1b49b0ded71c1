/** The server's public pages, which the app and the app stores link to. */
export const LEGAL_PAGES = {
  privacy: { path: '/privacy', title: 'Privacy policy' },
  terms: { path: '/terms', title: 'Terms of use' },
  deleteAccount: { path: '/delete-account', title: 'Delete your account' },
};
