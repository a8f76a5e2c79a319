/** The lock screen: the PIN, biometrics, the reset, and recovery when the stored hash is absent. */
import { useEffect, useEffectEvent, useState } from 'react';
import Button from '@/components/Button';
import Card from '@/components/Card';
import ResetForm from '@/components/ResetForm';
import TextButton from '@/components/TextButton';
import { useDevice } from '@/context/DeviceContext';
import { useGiftData } from '@/context/GiftDataContext';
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
  const { biometricEnabled } = useGiftData().settings;
  const { lockReason, unlock } = useLock();
  const [isResetting, setIsResetting] = useState(false);
  const offersBiometrics = useBiometricEnrollment() && biometricEnabled;
  useBackHandler(() => setIsResetting(false));

  async function unlockWithBiometrics() {
    try {
      if (!(await device.biometrics.authenticate())) return;
      await clearAttempts(device);
      unlock();
    } catch {
      // The app stays locked, and the keypad is still there.
    }
  }

  // Once per lock. After "Lock now", a face match would undo the lock at once.
  const promptOnce = useEffectEvent(() => lockReason !== 'manual' && unlockWithBiometrics());
  useEffect(() => {
    if (offersBiometrics) promptOnce();
  }, [offersBiometrics]);

  if (isResetting) {
    return (
      <LockLayout title="Forgot your PIN?">
        <Card style={{ backgroundColor: palette.sheet }}>
          <ResetForm message="A PIN can't be recovered. The only way back in is to delete every list and photo in Garland. If you have a backup, you can restore it afterwards." />
          <Button
            label="Back to the PIN"
            variant="secondary"
            onPress={() => setIsResetting(false)}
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
      missingPinView={<PinRecovery onDone={unlock} />}
      footer={
        <TextButton label="Forgot your PIN?" color="text" onPress={() => setIsResetting(true)} />
      }
    />
  );
}
