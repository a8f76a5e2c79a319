/** The salt and hash of the PIN, as hexadecimal text. */
import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytesAsync } from 'expo-crypto';

const SALT_BYTE_COUNT = 16;

export const cryptography = {
  async createSalt() {
    // The synchronous variant falls back to Math.random in development builds.
    const bytes = await getRandomBytesAsync(SALT_BYTE_COUNT);
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
