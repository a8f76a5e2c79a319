/** Fingerprint, face and the phone's own lock. */
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const biometrics = {
  isEnrolled: async () => (await getEnrolledLevelAsync()) >= SecurityLevel.BIOMETRIC_WEAK,

  /** Resolves to true on a biometric match. The phone's passcode is never accepted. */
  async authenticate() {
    const { success } = await authenticateAsync({
      promptMessage: 'Unlock Garland',
      cancelLabel: 'Use PIN',
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return success;
  },

  /** Resolves to true if the user passes the phone's own lock, or if the phone has none. */
  async authenticateOwner() {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
    const { success } = await authenticateAsync({ promptMessage: "Confirm it's you" });
    return success;
  },
};
