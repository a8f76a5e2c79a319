/** Asks for the current PIN, under the failure count and its wait. */
import { useEffect, useEffectEvent, useState } from 'react';
import Button from '@/components/Button';
import Text from '@/components/Text';
import { useDevice } from '@/context/DeviceContext';
import { formatWait } from '@/domain/lockPolicy';
import { usePinCheck } from '@/hooks/usePinCheck';
import Keypad from './Keypad';
import LockLayout from './LockLayout';
import PinPrompt from './PinPrompt';

export default function PinCheck({
  title,
  instruction,
  onCorrect,
  onBiometrics,
  promptsBiometrics,
  missingPinView,
  footer,
}) {
  const { haptics } = useDevice();
  const { pinLength, waitMs, error, retry, checkPin } = usePinCheck();
  const [pin, setPin] = useState('');
  const [isWrong, setIsWrong] = useState(false);

  // Not without a stored hash: the user must then set a new PIN first.
  const shouldPrompt = Boolean(promptsBiometrics && onBiometrics && pinLength);
  const promptBiometrics = useEffectEvent(() => onBiometrics());
  useEffect(() => {
    if (shouldPrompt) promptBiometrics();
  }, [shouldPrompt]);

  async function handleChange(nextPin) {
    // A full PIN is being checked.
    if (pin.length === pinLength) return;
    setPin(nextPin);
    setIsWrong(false);
    if (nextPin.length < pinLength) return;
    if (await checkPin(nextPin)) {
      onCorrect();
    } else {
      haptics.signalError();
      setPin('');
      setIsWrong(true);
    }
  }

  function handleRetry() {
    setIsWrong(false);
    retry();
  }

  if (error) {
    return (
      <LockLayout title="Still locked">
        <Text isCentered>
          Garland couldn’t reach this phone’s secure storage to check your PIN.
        </Text>
        <Button label="Try again" onPress={handleRetry} />
        {footer}
      </LockLayout>
    );
  }
  if (pinLength === null) return missingPinView;

  const isWaiting = waitMs > 0;
  const errorMessage = isWaiting
    ? `Too many tries. Wait ${formatWait(waitMs)}.`
    : isWrong && 'Wrong PIN. Try again.';
  return (
    <LockLayout title={title}>
      <PinPrompt
        instruction={instruction}
        errorMessage={errorMessage}
        isAnnounced={!isWaiting}
        enteredCount={pin.length}
        dotCount={pinLength ?? 0}
      />
      <Keypad
        value={pin}
        onChange={handleChange}
        disabled={isWaiting || !pinLength}
        onBiometrics={onBiometrics}
      />
      {footer}
    </LockLayout>
  );
}
