import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
}));

beforeEach(() => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
});

test.each([
  [1, false],
  [2, true],
  [3, true],
])('at security level %i, enrolled is %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  expect(await biometrics.isEnrolled()).toBe(expected);
});

test('a cancelled prompt is not a match', async () => {
  expect(await biometrics.authenticate()).toBe(false);
});

test("the phone's passcode is not accepted for an unlock", async () => {
  await biometrics.authenticate();
  expect(authenticateAsync.mock.lastCall[0]).toMatchObject({
    disableDeviceFallback: true,
    fallbackLabel: '',
  });
});

test.each([
  [0, true],
  [1, false],
])(
  'at security level %i with the prompt cancelled, the owner check gives %s',
  async (level, expected) => {
    getEnrolledLevelAsync.mockResolvedValue(level);
    expect(await biometrics.authenticateOwner()).toBe(expected);
  },
);
