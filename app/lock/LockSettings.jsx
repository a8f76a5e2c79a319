/** The Lock section of Settings. Every change that weakens the lock asks for the PIN. */
import { useNavigation } from '@react-navigation/native';
import ActionList from '@/components/ActionList';
import { useGiftData } from '@/context/GiftDataContext';
import { useLock } from '@/context/LockContext';
import { updateSettings } from '@/database/settings';
import { useBiometricEnrollment } from '@/hooks/useBiometricEnrollment';
import { useWrite } from '@/hooks/useWrite';

export default function LockSettings() {
  const navigation = useNavigation();
  const { lockEnabled, biometricEnabled } = useGiftData().settings;
  const { lockNow } = useLock();
  const isEnrolled = useBiometricEnrollment();
  const write = useWrite();
  const askForPin = (action) => navigation.navigate('PinSetting', { action });

  function toggleBiometrics() {
    if (biometricEnabled) write(updateSettings, { biometricEnabled: false });
    else askForPin('enableBiometrics');
  }

  return (
    <ActionList
      title="Lock"
      items={[
        {
          label: 'Lock with a PIN',
          detail: 'At launch and after a minute away',
          icon: 'lock-closed-outline',
          isOn: lockEnabled,
          onPress: () => askForPin(lockEnabled ? 'disable' : 'enable'),
        },
        lockEnabled &&
          (isEnrolled || biometricEnabled) && {
            label: 'Face or fingerprint',
            icon: 'finger-print',
            isOn: biometricEnabled,
            onPress: toggleBiometrics,
          },
        lockEnabled && {
          label: 'Change PIN',
          icon: 'keypad-outline',
          hasChevron: true,
          onPress: () => askForPin('change'),
        },
        lockEnabled && { label: 'Lock now', icon: 'eye-off-outline', onPress: lockNow },
      ]}
    />
  );
}
