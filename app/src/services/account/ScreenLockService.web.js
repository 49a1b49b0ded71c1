const KEY = 'wingcall.screenLock';
const ES256 = -7;
const RS256 = -257;
const NUMERIC_HOST = /^[\d.]+$|^\[/;

const challenge = () => crypto.getRandomValues(new Uint8Array(32));

const makeCredential = () =>
  navigator.credentials.create({
    publicKey: {
      challenge: challenge(),
      rp: { name: 'Wingcall' },
      // One fixed id, so that a new credential replaces the last in the system's list.
      user: { id: Uint8Array.of(1), name: 'Sign-in approvals', displayName: 'Sign-in approvals' },
      pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: { authenticatorAttachment: 'platform', userVerification: 'required' },
    },
  });

const unlockCredential = (id) =>
  navigator.credentials.get({
    publicKey: {
      challenge: challenge(),
      allowCredentials: [{ type: 'public-key', id: Uint8Array.from(id), transports: ['internal'] }],
      userVerification: 'required',
    },
  });

/** A browser reaches the system's lock through WebAuthn. Making a credential checks it too. */
export const screenLock = {
  async obstacle() {
    if (!window.isSecureContext || NUMERIC_HOST.test(window.location.hostname))
      return 'A browser can use the screen lock only at a secure address with a name, not a number.';
    return (await window.PublicKeyCredential?.isUserVerifyingPlatformAuthenticatorAvailable())
      ? null
      : 'Approving takes a fingerprint, face or screen lock, and this browser cannot use one.';
  },

  async confirm() {
    const known = JSON.parse(localStorage.getItem(KEY));
    try {
      const { rawId } = await (known ? unlockCredential(known) : makeCredential());
      localStorage.setItem(KEY, JSON.stringify([...new Uint8Array(rawId)]));
      return true;
    } catch (error) {
      if (error.name !== 'NotAllowedError') throw error;
      // A deleted credential fails just as a cancel does, so the next try makes a new one.
      localStorage.removeItem(KEY);
      return false;
    }
  },
};
