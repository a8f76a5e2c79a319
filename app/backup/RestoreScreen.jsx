/** Previews the backup in `uri`, the document picker's copy, and restores it after a confirmation. */
import { useCallback, useEffect } from 'react';
import Button from '@/components/Button';
import ErrorState from '@/components/ErrorState';
import MessageScreen from '@/components/layout/MessageScreen';
import Notice from '@/components/Notice';
import StateMessage from '@/components/StateMessage';
import { useDialogs } from '@/context/DialogContext';
import { useGiftData, useServices } from '@/context/GiftDataContext';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { formatCount, formatDate, formatListSize } from '@/domain/format';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useFilePickers } from '@/hooks/useFilePickers';
import { useTask } from '@/hooks/useTask';
import { inspectBackup, restoreBackup } from '@/workflows/restore';

export default function RestoreScreen({ navigation, route }) {
  const { uri } = route.params;
  const services = useServices();
  const { device } = services;
  const { tables } = useGiftData();
  const { confirm, runWithProgress } = useDialogs();
  const { pickBackup } = useFilePickers();
  const showSnackbar = useShowSnackbar();
  const runTask = useTask();
  const { value: backup, error } = useAsyncResult(
    useCallback(() => inspectBackup(device, uri), [device, uri]),
  );

  useEffect(() => () => device.files.deleteCachedFile(uri), [device, uri]);

  async function confirmRestore() {
    const isConfirmed = await confirm({
      title: 'Replace everything?',
      message: `This phone has ${formatListSize(tables)}. They are replaced by the backup, and that can't be undone.`,
      confirmLabel: 'Replace everything',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runWithProgress('Restoring your backup', (onProgress) =>
      restoreBackup(services, { backup, onProgress }),
    );
    navigation.popTo('Tabs', { screen: 'People' });
    showSnackbar({ message: 'Backup restored' });
  }

  return (
    <MessageScreen title="Restore a backup">
      {!backup && !error && <StateMessage isLoading title="Checking the backup" />}
      {error && (
        <ErrorState title="This backup can't be read" error={error}>
          <Button label="Choose another file" onPress={pickBackup} />
        </ErrorState>
      )}
      {backup && (
        <StateMessage
          icon="archive-outline"
          tone="blue"
          title={formatListSize(backup.document)}
          message={`Created ${formatDate(backup.document.createdAt)}, with ${formatCount(backup.photos.length, 'photo')}`}
        >
          <Notice>
            Restoring replaces every list and photo on this phone. Your lock stays as it is.
          </Notice>
          <Button label="Restore" onPress={() => runTask('Nothing was restored', confirmRestore)} />
          <Button label="Cancel" variant="secondary" onPress={() => navigation.goBack()} />
        </StateMessage>
      )}
    </MessageScreen>
  );
}
