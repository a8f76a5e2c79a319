/** Applies a lock setting: `action` is "enable", "change", "disable" or "enableBiometrics". */
import { useState } from 'react';
import TextButton from '@/components/TextButton';
import { useDialogs } from '@/context/DialogContext';
import { useServices } from '@/context/GiftDataContext';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { updateSettings } from '@/database/settings';
import { disableLock, enableLock } from '@/workflows/lockSettings';
import PinCheck from './PinCheck';
import PinRecovery from './PinRecovery';
import PinSetup from './PinSetup';

const ACTIONS = {
  enable: { needsNewPin: true, apply: enableLock, doneMessage: 'The lock is on' },
  change: {
    checkTitle: 'Change your PIN',
    needsNewPin: true,
    apply: enableLock,
    doneMessage: 'PIN changed',
  },
  disable: { checkTitle: 'Turn the lock off', apply: disableLock, doneMessage: 'The lock is off' },
  enableBiometrics: {
    checkTitle: 'Face or fingerprint',
    apply: ({ repository }) => repository.write(updateSettings, { biometricEnabled: true }),
    doneMessage: 'Face or fingerprint unlock is on',
  },
};

export default function PinSettingScreen({ navigation, route }) {
  const { checkTitle, needsNewPin, apply, doneMessage } = ACTIONS[route.params.action];
  const services = useServices();
  const { showError } = useDialogs();
  const showSnackbar = useShowSnackbar();
  const [isVerified, setIsVerified] = useState(!checkTitle);
  const footer = <TextButton label="Cancel" color="text" onPress={() => navigation.goBack()} />;

  async function applySetting(newPin) {
    await apply(services, newPin);
    navigation.goBack();
    showSnackbar({ message: doneMessage });
  }

  function handleCorrectPin() {
    if (needsNewPin) {
      setIsVerified(true);
      return;
    }
    applySetting().catch((error) => {
      navigation.goBack();
      showError("That wasn't saved", error);
    });
  }

  if (isVerified) return <PinSetup onSubmit={applySetting} footer={footer} />;
  return (
    <PinCheck
      title={checkTitle}
      instruction="Enter your current PIN"
      onCorrect={handleCorrectPin}
      missingPinView={<PinRecovery onDone={navigation.goBack} />}
      footer={footer}
    />
  );
}
