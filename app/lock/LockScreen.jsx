/** The lock screen: the PIN, biometrics, the reset, and recovery when the stored hash is absent. */
import { useState } from 'react';
import Button from '@/components/Button';
import Card from '@/components/Card';
import ResetForm from '@/components/ResetForm';
import TextButton from '@/components/TextButton';
import { useDevice } from '@/context/DeviceContext';
import { useSetting } from '@/context/GiftDataContext';
import { useLock } from '@/context/LockContext';
import { usePalette } from '@/context/PaletteContext';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useBiometricEnrollment } from '@/hooks/useBiometricEnrollment';
import { clearAttempts } from '@/workflows/pin';
import LockLayout from './LockLayout';
import PinCheck from './PinCheck';
import PinRecovery from './PinRecovery';

export default function LockScreen() {
  const device = useDevice();
  const palette = usePalette();
  const biometricEnabled = useSetting('biometricEnabled');
  const { lockReason, unlock } = useLock();
  const [isPinForgotten, setIsPinForgotten] = useState(false);
  const [hasPrompted, setHasPrompted] = useState(false);
  const offersBiometrics = useBiometricEnrollment() && biometricEnabled;
  useBackHandler(() => setIsPinForgotten(false));

  async function unlockWithBiometrics() {
    setHasPrompted(true);
    try {
      if (!(await device.biometrics.authenticate())) return;
      await clearAttempts(device);
      unlock();
    } catch {
      // The app stays locked, and the keypad is still there.
    }
  }

  if (isPinForgotten) {
    return (
      <LockLayout title="Forgot your PIN?">
        <Card style={{ backgroundColor: palette.sheet }}>
          <ResetForm message="A PIN can't be recovered. The only way back in is to delete every list and photo in Garland. If you have a backup, you can restore it afterwards." />
          <Button
            label="Back to the PIN"
            variant="secondary"
            onPress={() => setIsPinForgotten(false)}
          />
        </Card>
      </LockLayout>
    );
  }
  return (
    <PinCheck
      title="No peeking"
      instruction="Enter your PIN"
      onCorrect={unlock}
      onBiometrics={offersBiometrics ? unlockWithBiometrics : undefined}
      // After "Lock now", a face match would undo the lock at once.
      promptsBiometrics={lockReason !== 'manual' && !hasPrompted}
      missingPinView={<PinRecovery onDone={unlock} />}
      footer={
        <TextButton label="Forgot your PIN?" color="text" onPress={() => setIsPinForgotten(true)} />
      }
    />
  );
}
