/** The PIN's salted hash and the count of wrong entries, both in the secure store only. */
import { clampDeadline, getRemainingWaitMs, NO_ATTEMPTS, recordFailure } from '@/domain/lockPolicy';

const PIN_KEY = 'garland.pin';
const ATTEMPTS_KEY = 'garland.pinAttempts';

async function readJson(device, key) {
  return JSON.parse(await device.secureStore.getItem(key));
}

async function writeJson(device, key, value) {
  await device.secureStore.setItem(key, JSON.stringify(value));
}

/** Returns the attempts, after storing a deadline that a clock change put out of range. */
export async function readAttempts(device) {
  const storedAttempts = (await readJson(device, ATTEMPTS_KEY)) ?? NO_ATTEMPTS;
  const attempts = clampDeadline(storedAttempts, device.clock.now().getTime());
  if (attempts !== storedAttempts) await writeJson(device, ATTEMPTS_KEY, attempts);
  return attempts;
}

export async function clearAttempts(device) {
  await device.secureStore.deleteItem(ATTEMPTS_KEY);
}

/** Returns the number of digits in the PIN, or null if no hash is stored. */
export async function readPinLength(device) {
  return (await readJson(device, PIN_KEY))?.length ?? null;
}

export async function savePin(device, pin) {
  const salt = await device.cryptography.createSalt();
  const hash = await device.cryptography.hashText(salt + pin);
  await clearAttempts(device);
  await writeJson(device, PIN_KEY, { salt, hash, length: pin.length });
}

export async function deletePin(device) {
  await clearAttempts(device);
  await device.secureStore.deleteItem(PIN_KEY);
}

/**
 * Resolves to true if `pin` is correct. The attempt is stored as a failure before the comparison,
 * so ending the app cannot erase it. During a wait, no PIN is correct and nothing is recorded.
 */
export async function verifyPin(device, pin) {
  const attempts = await readAttempts(device);
  const nowMs = device.clock.now().getTime();
  if (getRemainingWaitMs(attempts, nowMs) > 0) return false;
  await writeJson(device, ATTEMPTS_KEY, recordFailure(attempts, nowMs));

  const { salt, hash } = await readJson(device, PIN_KEY);
  const isCorrect = (await device.cryptography.hashText(salt + pin)) === hash;
  if (isCorrect) await clearAttempts(device);
  return isCorrect;
}
