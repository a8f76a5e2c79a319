/** A question, or with a null `cancelLabel` a notice. */
import Button from '@/components/Button';
import Text from '@/components/Text';
import Sheet from './Sheet';

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onClose,
}) {
  const cancel = () => onClose(false);
  return (
    <Sheet title={title} onDismiss={cancel}>
      <Text color="secondary">{message}</Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onClose(true)}
      />
      {cancelLabel && <Button label={cancelLabel} variant="secondary" onPress={cancel} />}
    </Sheet>
  );
}
