/** Turning the lock on and off, and the reset. Each order leaves no data unlocked if interrupted. */
import { resetDataset } from '@/database/dataset';
import { updateSettings } from '@/database/settings';
import { deletePin, savePin } from './pin';

export async function enableLock({ repository, device }, pin) {
  await savePin(device, pin);
  await repository.write(updateSettings, { lockEnabled: true });
}

export async function disableLock({ repository, device }) {
  await repository.write(updateSettings, { lockEnabled: false, biometricEnabled: false });
  // The lock is already off. If this fails, the next launch deletes the stale hash.
  await deletePin(device).catch(() => {});
}

/** Deletes all rows, photos and temporary files, and only then the lock. */
export async function deleteAllData({ repository, device }) {
  await repository.write(resetDataset, { currencySymbol: device.locale.currencySymbol });
  await device.photos.deleteAll();
  device.files.clearTemporaryFiles();
  await repository.purgeFile();
  await disableLock({ repository, device });
}
