/** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

// The Android flag belongs to the current activity, and the library ignores a key that is already
// active. Each call therefore takes a new key and then releases the previous one.
let keyIndex = 0;

async function setAndroidProtection(isProtected) {
  const previousKey = `lock-${keyIndex}`;
  if (isProtected) {
    // The index advances only on success, so that a rejection leaves no key unreleased.
    await ScreenCapture.preventScreenCaptureAsync(`lock-${keyIndex + 1}`);
    keyIndex += 1;
  }
  await ScreenCapture.allowScreenCaptureAsync(previousKey);
}

// Each call to enable adds another native observer, so only changes are passed on.
let isIosProtected = false;

async function setIosProtection(isProtected) {
  if (isProtected === isIosProtected) return;
  isIosProtected = isProtected;
  if (isProtected) await ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
  else await ScreenCapture.disableAppSwitcherProtectionAsync();
}

export const screenPrivacy = {
  setProtected: Platform.OS === 'ios' ? setIosProtection : setAndroidProtection,
};
