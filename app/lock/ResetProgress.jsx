/** Deletes all data. It replaces every other screen, so that none renders a deleted record. */
import { useCallback } from 'react';
import { ActivityIndicator } from 'react-native';
import Button from '@/components/Button';
import Text from '@/components/Text';
import TextButton from '@/components/TextButton';
import { useServices } from '@/context/GiftDataContext';
import { useLock } from '@/context/LockContext';
import { usePalette } from '@/context/PaletteContext';
import { describeError } from '@/domain/errors';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { deleteAllData } from '@/workflows/lockSettings';
import LockLayout from './LockLayout';

export default function ResetProgress() {
  const services = useServices();
  const palette = usePalette();
  const { unlock, endReset } = useLock();
  const reset = useCallback(async () => {
    await deleteAllData(services);
    unlock();
    endReset();
  }, [services, unlock, endReset]);
  const { error, reload } = useAsyncResult(reset);

  if (!error) {
    return (
      <LockLayout title="Deleting everything">
        <ActivityIndicator aria-label="Deleting" size="large" color={palette.text} />
      </LockLayout>
    );
  }
  return (
    <LockLayout title="Not everything was deleted">
      <Text isCentered>{describeError(error)}</Text>
      <Button label="Try again" onPress={reload} />
      <TextButton label="Cancel" color="text" onPress={endReset} />
    </LockLayout>
  );
}
