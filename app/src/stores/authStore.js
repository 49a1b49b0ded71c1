import { createStore } from 'zustand/vanilla';
import { together } from '../utils/emitter.js';

const SIGNED_OUT = { user: null, deviceId: null, token: null };

export function createAuthStore({ services, stores }) {
  const { api, socket, vault, storage, links, notifications } = services;
  return createStore((set, get) => ({
    ...SIGNED_OUT,

    async load() {
      // iOS keeps the keychain after an uninstall, so a token alone is not a session.
      const [token, identity] = await Promise.all([vault.read(), storage.get('identity')]);
      // A sign-out that was cut short leaves nothing behind for long.
      if (!identity) await storage.within('people').clear();
      if (!token || !identity) return;
      api.setToken(token);
      set({ token, ...identity });
    },

    start: () =>
      together(
        api.onSignedOut(get().clearDevice),
        socket.on('signedOut', get().clearDevice),
        socket.on('me', ({ user }) => get().setUser(user)),
        socket.on('open', () => api.get('/me').then(get().setUser, () => {}))
      ),

    /** Takes the server's answer to a correct code or an approved request. */
    async signIn({ token, user, deviceId }) {
      await vault.write(token);
      await storage.set('identity', { user, deviceId });
      api.setToken(token);
      set({ token, user, deviceId });
    },

    setUser(user) {
      if (get().user?.id !== user.id) return;
      set({ user });
      storage.set('identity', { user, deviceId: get().deviceId }).catch(() => {});
    },

    /** With no network the device is still cleared, and stays listed until it is revoked. */
    async signOut() {
      await api.post('/auth/sign-out', undefined, { timeoutMs: 3_000 }).catch(() => {});
      await get().clearDevice();
    },

    async clearDevice() {
      if (!get().user) return;
      api.setToken(null);
      set(SIGNED_OUT);
      stores.feedback.getState().clear();
      await Promise.all([
        vault.erase(),
        storage.remove('identity'),
        storage.within('people').clear(),
      ]);
      links.forget();
      await notifications.dismissAll();
    },
  }));
}
