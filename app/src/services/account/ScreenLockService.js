import * as LocalAuthentication from 'expo-local-authentication';

/** Checks that the device's owner is holding it, by fingerprint, face or passcode. */
export const screenLock = {
  /** Why this device cannot check, or null if it can. */
  async obstacle() {
    // `isEnrolledAsync` knows only biometrics, and a passcode is enough.
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    return level === LocalAuthentication.SecurityLevel.NONE
      ? 'Approving takes a fingerprint, face or screen lock, and this device has none set up.'
      : null;
  },

  confirm: async (promptMessage) =>
    (await LocalAuthentication.authenticateAsync({ promptMessage })).success,
};
