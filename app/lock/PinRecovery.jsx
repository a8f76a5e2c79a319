/** The lock is on but its hash is absent, as after a move to a new phone: the owner sets a new PIN. */
import { useState } from 'react';
import Button from '@/components/Button';
import Text from '@/components/Text';
import { useDevice } from '@/context/DeviceContext';
import { savePin } from '@/workflows/pin';
import LockLayout from './LockLayout';
import PinSetup from './PinSetup';

export default function PinRecovery({ onDone }) {
  const device = useDevice();
  const [isOwner, setIsOwner] = useState(null);

  const authenticate = () =>
    device.biometrics.authenticateOwner().then(setIsOwner, () => setIsOwner(false));

  if (isOwner) return <PinSetup onSubmit={(pin) => savePin(device, pin).then(() => onDone())} />;
  return (
    <LockLayout title="Set a new PIN">
      <Text isCentered>
        Your lists are here, but your PIN didn’t come along to this phone. Confirm it’s you, then
        choose a new one.
      </Text>
      {isOwner === false && (
        <Text role="alert" variant="bodyStrong" color="lockDanger" isCentered>
          Your phone didn’t confirm it’s you.
        </Text>
      )}
      <Button label="Continue" onPress={authenticate} />
    </LockLayout>
  );
}
