/** Asks for a new PIN twice, then calls `onSubmit(pin)`, which may throw. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/Button';
import Text from '@/components/Text';
import { PIN_LENGTH } from '@/constants/limits';
import { spacing } from '@/constants/tokens';
import { useDevice } from '@/context/DeviceContext';
import Keypad from './Keypad';
import LockLayout from './LockLayout';
import PinPrompt from './PinPrompt';

export default function PinSetup({ onSubmit, footer }) {
  const { haptics } = useDevice();
  const [firstPin, setFirstPin] = useState(null);
  const [pin, setPin] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const isRepeating = firstPin !== null;
  const maxLength = firstPin?.length ?? PIN_LENGTH.max;

  function restartEntry(message) {
    haptics.signalError();
    setFirstPin(null);
    setPin('');
    setErrorMessage(message);
  }

  function handleChange(nextPin) {
    const isSubmitting = isRepeating && pin.length === maxLength;
    if (isSubmitting || nextPin.length > maxLength) return;
    setPin(nextPin);
    setErrorMessage(null);
    if (!isRepeating || nextPin.length < maxLength) return;
    if (nextPin === firstPin)
      onSubmit(nextPin).catch(() => restartEntry("The PIN wasn't saved. Try again."));
    else restartEntry("Those didn't match. Start again.");
  }

  function askToRepeat() {
    setFirstPin(pin);
    setPin('');
  }

  return (
    <LockLayout title={isRepeating ? 'Once more' : 'Choose a PIN'}>
      <PinPrompt
        instruction={
          isRepeating ? 'Enter the same PIN again' : `${PIN_LENGTH.min} to ${PIN_LENGTH.max} digits`
        }
        errorMessage={errorMessage}
        enteredCount={pin.length}
        dotCount={isRepeating ? maxLength : Math.max(pin.length, PIN_LENGTH.min)}
      />
      <Keypad value={pin} onChange={handleChange} />
      <Text variant="caption" isCentered>
        A forgotten PIN can’t be recovered.
      </Text>
      <View style={styles.actions}>
        {footer}
        <Button
          label="Continue"
          isCompact
          disabled={isRepeating || pin.length < PIN_LENGTH.min}
          onPress={askToRepeat}
        />
      </View>
    </LockLayout>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
  },
});
