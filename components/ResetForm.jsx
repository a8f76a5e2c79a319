/** The typed confirmation that deletes all data. On success the app starts over. */
import { useState } from 'react';
import { useLock } from '@/context/LockContext';
import { describeError } from '@/domain/errors';
import { toNameKey } from '@/domain/text';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import Button from './Button';
import TextField from './forms/TextField';
import Text from './Text';

export default function ResetForm({ message }) {
  const { resetApp } = useLock();
  const runExclusively = useExclusiveAction();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState();

  const reset = () =>
    runExclusively(() => resetApp().catch((error) => setErrorMessage(describeError(error))));

  return (
    <>
      <Text>{message}</Text>
      <TextField
        label="Type DELETE to confirm"
        value={text}
        error={errorMessage}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setText}
      />
      <Button
        label="Delete everything"
        variant="danger"
        disabled={toNameKey(text) !== 'delete'}
        onPress={reset}
      />
    </>
  );
}
