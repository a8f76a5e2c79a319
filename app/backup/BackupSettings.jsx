/** The Backup section of Settings. */
import ActionList from '@/components/ActionList';
import { useDialogs } from '@/context/DialogContext';
import { useGiftData, useServices } from '@/context/GiftDataContext';
import { updateSettings } from '@/database/settings';
import { formatDate } from '@/domain/format';
import { useFilePickers } from '@/hooks/useFilePickers';
import { useShareSheet } from '@/hooks/useShareSheet';
import { useTask } from '@/hooks/useTask';
import { writeBackup } from '@/workflows/backup';

export default function BackupSettings() {
  const services = useServices();
  const { lastBackupAt } = useGiftData().settings;
  const { runWithProgress } = useDialogs();
  const { pickBackup } = useFilePickers();
  const shareFile = useShareSheet();
  const runTask = useTask();

  async function backUp() {
    const uri = await runWithProgress('Creating your backup', (onProgress) =>
      writeBackup(services, { onProgress }),
    );
    await shareFile(uri, 'application/zip');
    await services.repository.write(updateSettings, {
      lastBackupAt: services.device.clock.now().toISOString(),
    });
  }

  return (
    <ActionList
      title="Backup"
      items={[
        {
          label: 'Back up everything',
          detail: lastBackupAt ? `Last created ${formatDate(lastBackupAt)}` : 'No backup yet',
          icon: 'archive-outline',
          onPress: () => runTask("The backup wasn't created", backUp),
        },
        { label: 'Restore a backup', icon: 'refresh-outline', onPress: pickBackup },
      ]}
    />
  );
}
