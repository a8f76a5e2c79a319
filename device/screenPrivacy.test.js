import nativeModule from 'expo-screen-capture/src/ExpoScreenCapture';
import { Platform } from 'react-native';
import { screenPrivacy } from './screenPrivacy';

// The native module only, so that the library's own key tracking is part of the test.
const mockCalls = [];
jest.mock('expo-screen-capture/src/ExpoScreenCapture', () => ({
  preventScreenCapture: jest.fn(() => mockCalls.push('prevent')),
  allowScreenCapture: () => mockCalls.push('allow'),
  enableAppSwitcherProtection: () => mockCalls.push('enableBlur'),
  disableAppSwitcherProtection: () => mockCalls.push('disableBlur'),
}));
jest.mock('expo-screen-capture', () => jest.requireActual('expo-screen-capture/src/ScreenCapture'));

test('Android reapplies its flag on each call, and iOS enables its blur once', async () => {
  for (const isProtected of [true, true, false]) await screenPrivacy.setProtected(isProtected);
  expect(mockCalls).toEqual(
    Platform.select({
      android: ['prevent', 'prevent', 'allow'],
      ios: ['enableBlur', 'disableBlur'],
    }),
  );
});

test('protection can still be lifted after a call was rejected', async () => {
  await screenPrivacy.setProtected(true);
  nativeModule.preventScreenCapture.mockRejectedValueOnce(new Error('no activity'));
  await screenPrivacy.setProtected(true).catch(() => {});
  await screenPrivacy.setProtected(false);
  expect(mockCalls.at(-1)).toBe(Platform.select({ android: 'allow', ios: 'disableBlur' }));
});
