/** What happens between the splash screen and the first screen. */
import { openRepository } from '@/database/repository';
import { deletePin } from './pin';

function deleteLeftoverFiles({ repository, device }) {
  const draftPhotoName = repository.getUiState('draft')?.values.photoName;
  repository.deleteUnusedPhotos(
    device.photos.listNames().filter((name) => name !== draftPhotoName),
  );
  device.files.clearTransfers();
}

async function deleteStalePin({ repository, device }) {
  // The iOS keychain survives an uninstall, so a new database can meet an old PIN.
  if (!repository.getSnapshot().settings.lockEnabled) await deletePin(device);
}

/** Opens the repository and starts the cleanup of what earlier runs left behind. */
export async function launch(device) {
  const repository = await openRepository(device);
  // The cleanup must not keep the user from their lists. The next launch repeats it.
  Promise.allSettled(
    [deleteLeftoverFiles, deleteStalePin].map(async (cleanUp) => cleanUp({ repository, device })),
  );
  return repository;
}
