/** Saving photos ahead of the rows that refer to them. */
import { MAX_PHOTO_PIXELS } from '@/constants/limits';
import { createId } from '@/database/tables';

/** Every saved photo gets a new name, because the image cache is keyed by URI. */
export function createPhotoName() {
  return `${createId()}.jpg`;
}

/** Stores `image` as a JPEG and returns its file name. */
export async function savePhoto(device, image, photoName = createPhotoName()) {
  await device.photos.saveImage(photoName, image, MAX_PHOTO_PIXELS.stored);
  return photoName;
}

/**
 * Runs `task(reserveName)`, which writes photo files and then commits rows. `reserveName(name?)`
 * returns the name for a new file. Afterwards, also on failure, each reserved file that no row
 * refers to is deleted.
 */
export async function withNewPhotos(repository, task) {
  const reservedNames = [];
  try {
    return await task((name = createPhotoName()) => {
      reservedNames.push(name);
      return name;
    });
  } finally {
    repository.deleteUnusedPhotos(reservedNames);
  }
}
