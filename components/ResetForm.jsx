/** The typed confirmation that starts the deletion of all data. */
import { useState } from 'react';
import { useLock } from '@/context/LockContext';
import { toNameKey } from '@/domain/text';
import Button from './Button';
import TextField from './forms/TextField';
import Text from './Text';

export default function ResetForm({ message }) {
  const { startReset } = useLock();
  const [text, setText] = useState('');
  return (
    <>
      <Text>{message}</Text>
      <TextField
        label="Type DELETE to confirm"
        value={text}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setText}
      />
      <Button
        label="Delete everything"
        variant="danger"
        disabled={toNameKey(text) !== 'delete'}
        onPress={startReset}
      />
    </>
  );
}
