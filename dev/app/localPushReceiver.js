const POLL_EVERY_MS = 1_500;

/** The device's half of the local push gateway: it empties this device's inbox on the dev server. */
export const createLocalPushReceiver = ({ api }) => ({
  getToken: async (deviceId) => deviceId,

  listen(show) {
    let isListening = true;
    let timer;
    async function poll() {
      const pushes = await api.post('/dev/push-inbox').catch(() => []);
      if (!isListening) return;
      pushes.forEach(show);
      timer = setTimeout(poll, POLL_EVERY_MS);
    }
    poll();
    return () => {
      isListening = false;
      clearTimeout(timer);
    };
  },
});
