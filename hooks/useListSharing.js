import { useDialogs } from '@/context/DialogContext';
import { useFormatCents, useServices } from '@/context/GiftDataContext';
import { ListTooLargeError } from '@/domain/listFile';
import { buildSharedList, formatListText } from '@/domain/sharedList';
import { exportList } from '@/workflows/listExport';
import { useShareSheet } from './useShareSheet';
import { useTask } from './useTask';

const ERROR_TITLE = "The list wasn't shared";

/** Returns the two ways to send a list. Each takes its name and the options of `buildSharedList`. */
export function useListSharing() {
  const { repository, device } = useServices();
  const { confirm, runWithProgress } = useDialogs();
  const formatCents = useFormatCents();
  const shareFile = useShareSheet();
  const runTask = useTask();

  async function sendFile(listName, options) {
    const list = buildSharedList(repository.getSnapshot(), options);
    try {
      await shareFile(
        await runWithProgress('Preparing your list', (onProgress) =>
          exportList(device, { list, listName, onProgress }),
        ),
      );
    } catch (error) {
      if (!(error instanceof ListTooLargeError && options.includesPhotos)) throw error;
      const shouldRetry = await confirm({
        title: 'Too large with its photos',
        message: error.message,
        confirmLabel: 'Send without photos',
      });
      if (shouldRetry) await sendFile(listName, { ...options, includesPhotos: false });
    }
  }

  function sendText(listName, options) {
    const data = repository.getSnapshot();
    const title = `${listName}, Christmas ${data.settings.seasonYear}`;
    return device.sharing.shareText(
      formatListText(buildSharedList(data, options), { title, formatCents }),
    );
  }

  return {
    sendFile: (listName, options) => runTask(ERROR_TITLE, () => sendFile(listName, options)),
    sendText: (listName, options) => runTask(ERROR_TITLE, () => sendText(listName, options)),
  };
}
