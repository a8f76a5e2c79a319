/** Reads and imports a .giftlist file. */
import { insertList } from '@/database/dataset';
import { UnreadableImageError, UserError } from '@/domain/errors';
import {
  assertListFileSize,
  BACKUP_AS_LIST_MESSAGE,
  JPEG_DATA_URI_PREFIX,
  parseListFile,
} from '@/domain/listFile';
import { hasZipSignature } from '@/domain/zipReader';
import { withReader } from './fileReader';
import { savePhoto, withNewPhotos } from './photoFiles';
import { processInSequence } from './progress';

async function readListFile(device, uri) {
  assertListFileSize(device.files.getSize(uri));
  const text = await device.files.readText(uri).catch((cause) => {
    throw new UserError("It couldn't be opened as text. Save it and try “Import a list”.", {
      cause,
    });
  });
  return parseListFile(text);
}

/** Reads a file that another app opened with Garland. The file itself is never deleted. */
export async function readIncomingList(device, uri) {
  try {
    return await readListFile(device, uri);
  } finally {
    device.files.clearInbox();
  }
}

/** Reads the document picker's copy of a file, and deletes the copy. */
export async function readPickedList(device, uri) {
  try {
    if (await withReader(device, uri, hasZipSignature)) throw new UserError(BACKUP_AS_LIST_MESSAGE);
    return await readListFile(device, uri);
  } finally {
    device.files.deleteCachedFile(uri);
  }
}

/**
 * Imports a parsed list in one transaction. A failure leaves no row or file behind.
 * @returns {Promise<{ skippedPhotoCount: number }>} The number of photos that failed to decode.
 */
export function importList({ repository, device }, { list, onProgress }) {
  return withNewPhotos(repository, async (reserveName) => {
    const photoNamesByRecord = new Map();
    const records = [...list.recipients, ...list.gifts].filter((record) => record.photoUri);

    async function importPhoto(record) {
      const base64 = record.photoUri.slice(JPEG_DATA_URI_PREFIX.length);
      try {
        photoNamesByRecord.set(record, await savePhoto(device, { base64 }, reserveName()));
      } catch (error) {
        if (!(error instanceof UnreadableImageError)) throw error;
      }
    }
    await processInSequence(records, importPhoto, onProgress);

    const attachPhoto = (record) => ({ ...record, photoName: photoNamesByRecord.get(record) });
    await repository.write(insertList, {
      ...list,
      recipients: list.recipients.map(attachPhoto),
      gifts: list.gifts.map(attachPhoto),
    });
    return { skippedPhotoCount: records.length - photoNamesByRecord.size };
  });
}
