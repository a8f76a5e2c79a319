import { Platform } from 'react-native';
import { screenPrivacy } from './screenPrivacy';

// The native module only, so that the library's own key tracking is part of the test.
const mockCalls = [];
jest.mock('expo-screen-capture/src/ExpoScreenCapture', () => ({
  preventScreenCapture: () => mockCalls.push('prevent'),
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
