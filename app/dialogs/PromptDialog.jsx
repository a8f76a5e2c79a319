/** Asks for one line of text. It stays open, with the text, until `onSubmit` succeeds. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '@/components/Button';
import FieldRow from '@/components/forms/FieldRow';
import TextField from '@/components/forms/TextField';
import Text from '@/components/Text';
import { describeError } from '@/domain/errors';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import Sheet from './Sheet';

export default function PromptDialog({
  title,
  message,
  label,
  placeholder,
  initialText = '',
  submitLabel = 'Save',
  onSubmit,
  onClose,
}) {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState();
  const runExclusively = useExclusiveAction();
  const cancel = () => onClose();

  const submit = () =>
    runExclusively(async () => {
      try {
        onClose(await onSubmit(text));
      } catch (error) {
        setErrorMessage(describeError(error));
      }
    });

  function handleChangeText(nextText) {
    setText(nextText);
    setErrorMessage(undefined);
  }

  return (
    <Sheet title={title} onDismiss={cancel}>
      {message && <Text color="secondary">{message}</Text>}
      <TextField
        label={label}
        placeholder={placeholder}
        value={text}
        error={errorMessage}
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={submit}
      />
      <FieldRow>
        <Button label="Cancel" variant="secondary" onPress={cancel} style={styles.button} />
        <Button label={submitLabel} onPress={submit} style={styles.button} />
      </FieldRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
