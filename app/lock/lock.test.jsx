import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, ActionSheetIOS } from 'react-native';
import { updateSettings } from '@/database/settings';
import { TEST_PIN } from '@/dev/sampleData';
import {
  advanceTime,
  dispatch,
  fillStorage,
  getControl,
  leaveApp,
  listOutputs,
  pressBack,
  queryControl,
  renderApp,
  startApp,
  tap,
  testOnAndroid,
  testOnIos,
  type,
} from '@/dev/testing/app';
import { readFixture } from '@/dev/testing/services';
import { enableLock } from '@/workflows/lockSettings';

const PEOPLE = [{ name: 'Ana', gifts: [{ title: 'Mug' }] }];
const WRONG_PIN = '0000';
const RELOCK_MS = 60_001;

function renderLockedApp({ biometricEnabled = false, ...deviceState } = {}) {
  return renderApp({
    people: PEOPLE,
    async prepare(services) {
      await enableLock(services, TEST_PIN);
      await services.repository.write(updateSettings, { biometricEnabled });
      Object.assign(services.state, deviceState);
    },
  });
}

async function renderUnlockedApp(options) {
  const app = await renderLockedApp(options);
  await tap(...TEST_PIN);
  return app;
}

function isLocked() {
  return screen.queryByText('No peeking') !== null;
}

function listReachableData() {
  return [...screen.queryAllByText(/Ana|Mug/), ...screen.queryAllByLabelText(/Ana|Mug/)];
}

describe('relocking', () => {
  test.each([
    [60_000, false],
    [60_001, true],
  ])('after %i ms in the background, locked is %s', async (durationMs, expected) => {
    await leaveApp(await renderUnlockedApp(), durationMs);
    expect(isLocked()).toBe(expected);
  });

  test('a clock set back relocks', async () => {
    const { state } = await renderUnlockedApp();
    await dispatch(() => state.appStateEvents.emit('background'));
    state.clockOffsetMs -= 5000;
    await dispatch(() => state.appStateEvents.emit('active'));
    expect(isLocked()).toBe(true);
  });

  test('with the lock off, the app never locks', async () => {
    await leaveApp(await renderApp(), RELOCK_MS);
    expect(isLocked()).toBe(false);
  });

  test('a half-typed gift is there after the unlock', async () => {
    const app = await renderUnlockedApp();
    await tap(/^Ana,/, 'Add gift');
    await type('Gift for Ana', 'Sca');
    await leaveApp(app, RELOCK_MS);
    await tap(...TEST_PIN);
    expect(screen.getByLabelText('Gift for Ana')).toHaveDisplayValue('Sca');
  });
});

describe('while locked', () => {
  test('no data is rendered before the first unlock', async () => {
    await renderLockedApp();
    expect(screen.queryAllByText(/Ana|Mug/, { includeHiddenElements: true })).toEqual([]);
  });

  test.each([
    ['a list', [/^Ana,/]],
    ['a sheet', [/^Ana,/, 'Status of Mug: To do']],
    ['a dialog', [/^Ana,/, 'Edit person', 'Delete person']],
  ])('a screen reader cannot reach %s that was open', async (description, steps) => {
    const app = await renderUnlockedApp();
    await tap(...steps);
    expect(listReachableData()).not.toEqual([]);
    await leaveApp(app, RELOCK_MS);
    expect(listReachableData()).toEqual([]);
  });

  testOnAndroid('Back neither unlocks nor leaves the screen behind the lock', async () => {
    const app = await renderUnlockedApp();
    await tap(/^Ana,/);
    await leaveApp(app, RELOCK_MS);
    await pressBack();
    expect(listReachableData()).toEqual([]);
    await tap(...TEST_PIN);
    expect(getControl('Add gift')).toBeVisible();
  });

  testOnIos('the native sheet of VoiceOver is dismissed', async () => {
    const app = await renderUnlockedApp();
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation(() => {});
    const dismissSheet = jest
      .spyOn(ActionSheetIOS, 'dismissActionSheet')
      .mockImplementation(() => {});
    await tap(/^Ana,/, 'Status of Mug: To do');
    await leaveApp(app, RELOCK_MS);
    expect(dismissSheet).toHaveBeenCalledTimes(1);
  });

  test('a hardware keyboard cannot press a hidden control', async () => {
    const app = await renderUnlockedApp();
    await tap(/^Ana,/);
    await leaveApp(app, RELOCK_MS);
    expect(screen.getByLabelText('Print', { includeHiddenElements: true })).toBeDisabled();
  });

  test('an incoming file waits for the unlock', async () => {
    const { state } = await renderLockedApp();
    await dispatch(() =>
      state.fileEvents.emit(
        state.temporaryFiles.write('inbox:a', readFixture('family-v1.giftlist')),
      ),
    );
    expect(listReachableData()).toEqual([]);
    await tap(...TEST_PIN);
    expect(screen.getByText('2 people, 5 gifts')).toBeVisible();
  });
});

describe('the app switcher', () => {
  test('is protected while the lock is on', async () => {
    expect((await renderLockedApp()).state.isScreenProtected).toBe(true);
  });

  test('sees a cover instead of the content', async () => {
    const { state } = await renderUnlockedApp();
    await dispatch(() => state.appStateEvents.emit('background'));
    expect(listReachableData()).toEqual([]);
  });
});

describe('wrong PINs', () => {
  test('a wrong PIN says so', async () => {
    await renderLockedApp();
    await tap(...WRONG_PIN);
    expect(screen.getByText('Wrong PIN. Try again.')).toBeVisible();
  });

  test('the waits of 30, 60 and 120 seconds survive a restart', async () => {
    const app = await renderLockedApp();
    await tap(...WRONG_PIN.repeat(4));
    for (const [waitMs, waitText] of [
      [30_000, '30 seconds'],
      [60_000, '60 seconds'],
      [120_000, '2 minutes'],
    ]) {
      await tap(...WRONG_PIN);
      await startApp(app);
      expect(screen.getByText(`Too many tries. Wait ${waitText}.`)).toBeVisible();
      app.state.clockOffsetMs += waitMs;
      await advanceTime(1000);
    }
  });
});

describe('biometrics', () => {
  const ENROLLED = { biometricEnabled: true, isBiometricEnrolled: true };

  test('a match unlocks at launch', async () => {
    await renderLockedApp({ ...ENROLLED, isBiometricMatch: true });
    expect(getControl(/^Ana,/)).toBeVisible();
  });

  test('the prompt opens once per lock', async () => {
    const app = await renderLockedApp(ENROLLED);
    await leaveApp(app, 1000);
    expect(listOutputs(app, 'biometricPrompt')).toHaveLength(1);
  });

  test('they are not offered when none is enrolled', async () => {
    await renderLockedApp({ biometricEnabled: true });
    expect(queryControl('Unlock with face or fingerprint')).toBeNull();
  });

  test('they work during a wait', async () => {
    const { state } = await renderLockedApp(ENROLLED);
    await tap(...WRONG_PIN.repeat(5));
    state.isBiometricMatch = true;
    await tap('Unlock with face or fingerprint');
    expect(isLocked()).toBe(false);
  });

  test('they do not skip the new PIN that a missing hash requires', async () => {
    await renderLockedApp({ ...ENROLLED, isBiometricMatch: true, secureItems: new Map() });
    expect(screen.getByText('Set a new PIN')).toBeVisible();
  });

  test('Lock now is not undone by an automatic prompt', async () => {
    await renderLockedApp({ ...ENROLLED, isBiometricMatch: true });
    await tap('Settings', 'Lock now');
    expect(isLocked()).toBe(true);
  });
});

describe('the secure store', () => {
  test('an error keeps the app locked until Try again succeeds', async () => {
    const { state } = await renderLockedApp({ secureStoreError: new Error('keystore') });
    expect(screen.getByText('Still locked')).toBeVisible();
    state.secureStoreError = null;
    await tap('Try again', ...TEST_PIN);
    expect(getControl(/^Ana,/)).toBeVisible();
  });

  test("a missing hash needs the phone's own lock", async () => {
    await renderLockedApp({ secureItems: new Map(), isOwnerConfirmed: false });
    await tap('Continue');
    expect([queryControl('1'), ...listReachableData()]).toEqual([null]);
  });

  test('after a missing hash, the owner sets a new PIN', async () => {
    const app = await renderLockedApp({ secureItems: new Map() });
    await tap('Continue', ...'2580', 'Continue', ...'2580');
    await startApp(app);
    await tap(...'2580');
    expect(getControl(/^Ana,/)).toBeVisible();
  });
});

describe('Forgot your PIN', () => {
  test('the reset is disabled until DELETE is typed', async () => {
    await renderLockedApp();
    await tap('Forgot your PIN?');
    await type('Type DELETE to confirm', 'DELET');
    expect(getControl('Delete everything')).toBeDisabled();
  });

  async function confirmReset() {
    await tap('Forgot your PIN?');
    await type('Type DELETE to confirm', 'DELETE');
    await tap('Delete everything');
  }

  test.each([
    ['Gift edit', [/^Mug,/]],
    ['Copy to', [/^Mug,/, 'Copy to…']],
    ['Add from note', ['Add from note']],
    ['Share', ['Share']],
  ])('with %s behind the lock, the reset opens an empty app', async (description, steps) => {
    const app = await renderUnlockedApp();
    await tap(/^Ana,/, ...steps);
    await leaveApp(app, RELOCK_MS);
    // As on a phone, the reset spans several renders.
    app.state.sqlite.beforeCall = () => new Promise((resolve) => setTimeout(resolve, 10));
    await confirmReset();
    await advanceTime(1000);
    expect(getControl('Add person')).toBeVisible();
  });

  test('a failed reset says so and stays locked', async () => {
    fillStorage(await renderLockedApp());
    await confirmReset();
    expect(screen.getByText(/out of storage/)).toBeVisible();
    await tap('Cancel');
    expect(isLocked()).toBe(true);
  });
});

describe('lock settings', () => {
  test('a six-digit PIN, entered twice, locks the next launch', async () => {
    const app = await renderApp();
    await tap('Settings', /^Lock with a PIN/, ...'135790', 'Continue', ...'135790');
    await startApp(app);
    await tap(...'13579');
    expect(isLocked()).toBe(true);
    await tap('0');
    expect(isLocked()).toBe(false);
  });

  test('three digits are not enough', async () => {
    await renderApp();
    await tap('Settings', /^Lock with a PIN/, ...'135');
    expect(getControl('Continue')).toBeDisabled();
  });

  test('two different entries start again', async () => {
    await renderApp();
    await tap('Settings', /^Lock with a PIN/, ...'1357', 'Continue', ...'1358');
    expect(screen.getByText("Those didn't match. Start again.")).toBeVisible();
  });

  test('Change PIN replaces the PIN', async () => {
    await renderUnlockedApp();
    await tap(
      'Settings',
      'Change PIN',
      ...TEST_PIN,
      ...'2580',
      'Continue',
      ...'2580',
      'Lock now',
      ...TEST_PIN,
    );
    expect(isLocked()).toBe(true);
    await tap(...'2580');
    expect(isLocked()).toBe(false);
  });

  test('turning the lock off deletes the hash and lifts the screen protection', async () => {
    const { state } = await renderUnlockedApp();
    await tap('Settings', /^Lock with a PIN/, ...TEST_PIN);
    expect([state.secureItems.size, state.isScreenProtected]).toEqual([0, false]);
  });

  test('turning biometrics on needs the PIN', async () => {
    await renderUnlockedApp({ isBiometricEnrolled: true });
    await tap('Settings', 'Face or fingerprint', ...WRONG_PIN, 'Cancel');
    expect(getControl('Face or fingerprint')).not.toBeChecked();
    await tap('Face or fingerprint', ...TEST_PIN);
    expect(getControl('Face or fingerprint')).toBeChecked();
  });

  test('wrong PINs in Settings count toward the wait of the lock screen', async () => {
    await renderUnlockedApp();
    await tap('Settings', 'Change PIN', ...WRONG_PIN.repeat(5), 'Cancel', 'Lock now');
    expect(screen.getByText(/^Too many tries/)).toBeVisible();
  });
});
