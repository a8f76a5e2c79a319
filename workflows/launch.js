/** What happens between the splash screen and the first screen. */
import { openRepository } from '@/database/repository';
import { deletePin } from './pin';

function deleteUnreferencedFiles({ repository, device }) {
  const draftPhotoName = repository.getUiState('draft')?.values.photoName;
  repository.deleteUnusedPhotos(
    device.photos.listNames().filter((name) => name !== draftPhotoName),
  );
  device.files.clearTransfers();
}

async function deleteStalePin({ repository, device }) {
  // The iOS keychain survives an uninstall, so it can hold the hash of an earlier install.
  if (!repository.getSnapshot().settings.lockEnabled) await deletePin(device);
}

/** Opens the repository and starts the cleanup of what earlier runs left behind. */
export async function launchApp(device) {
  const repository = await openRepository(device);
  // Not awaited, and a failure is ignored: the next launch repeats the cleanup.
  Promise.allSettled(
    [deleteUnreferencedFiles, deleteStalePin].map(async (cleanUp) =>
      cleanUp({ repository, device }),
    ),
  );
  return repository;
}
