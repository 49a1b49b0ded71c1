const KEY = 'wingcall.session';

/** Browsers have no keychain. The content security policy keeps other scripts from reading this. */
export const vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  erase: async () => localStorage.removeItem(KEY),
};
