/** Writes a .giftlist file for sharing. */
import { MAX_PHOTO_PIXELS } from '@/constants/limits';
import { UnreadableImageError } from '@/domain/errors';
import { assertListFileSize, JPEG_DATA_URI_PREFIX, serializeListFile } from '@/domain/listFile';
import { groupBy } from '@/domain/collections';
import { buildListFileName } from '@/domain/sharedList';
import { processInSequence } from './progress';

async function encodePhotos(device, list, onProgress) {
  const records = [...list.recipients, ...list.gifts].filter((record) => record.photoName);
  const photoUris = new Map();
  let byteCount = 0;

  async function encodePhoto([photoName, photoRecords]) {
    try {
      const base64 = await device.photos.readAsBase64(photoName, MAX_PHOTO_PIXELS.shared);
      photoUris.set(photoName, JPEG_DATA_URI_PREFIX + base64);
      byteCount += base64.length * photoRecords.length;
    } catch (error) {
      // A missing or damaged file shows as no photo in the app, and is shared as none.
      if (!(error instanceof UnreadableImageError)) throw error;
    }
    assertListFileSize(byteCount);
  }

  const recordsByPhotoName = groupBy(records, (record) => record.photoName);
  await processInSequence([...recordsByPhotoName], encodePhoto, onProgress);
  return photoUris;
}

/**
 * Writes `list`, from `buildSharedList`, to a temporary file and returns its URI.
 * @throws {ListTooLargeError} If the file would be over the size limit.
 */
export async function exportList(device, { list, listName, onProgress }) {
  const text = serializeListFile(list, await encodePhotos(device, list, onProgress));
  const file = device.files.createShareFile(buildListFileName(listName));
  file.append(new TextEncoder().encode(text));
  return file.uri;
}
