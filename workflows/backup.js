/** Writes a backup archive as a stream. */
import { lightFormat } from 'date-fns/lightFormat';
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { serializeBackupDocument } from '@/domain/backupDocument';
import { collectPhotoNames, mapPhotoNames } from '@/domain/photoNames';
import { assertWithinLimit, DOCUMENT_ENTRY_NAME, getPhotoEntryName } from './backupLayout';
import { processInSequence } from './progress';

/** Writes all seasons, settings and photos to a temporary zip file and returns its URI. */
export async function writeBackup({ repository, device }, { onProgress } = {}) {
  const { tables } = repository.getSnapshot();
  const now = device.clock.now();
  const photos = [...collectPhotoNames(tables)]
    .map((name) => ({ name, size: device.photos.getSize(name) }))
    .filter(({ size }) => size !== null);
  // A row whose file is missing is saved without a photo, so that a restore can require them all.
  const presentNames = new Set(photos.map(({ name }) => name));
  const linkedTables = mapPhotoNames(tables, (name) => (presentNames.has(name) ? name : null));
  const documentBytes = strToU8(serializeBackupDocument(linkedTables, now.toISOString()));
  assertWithinLimit('documentBytes', documentBytes.length);
  assertWithinLimit(
    'totalBytes',
    photos.reduce((total, { size }) => total + size, documentBytes.length),
  );

  const file = device.files.createShareFile(`Garland-backup-${lightFormat(now, 'yyyy-MM-dd')}.zip`);
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    file.append(chunk);
  });

  function writeEntry(entry, bytes) {
    zip.add(entry);
    entry.push(bytes, true);
  }

  async function writePhoto({ name }) {
    writeEntry(new ZipPassThrough(getPhotoEntryName(name)), await device.photos.readBytes(name));
  }

  try {
    writeEntry(new ZipDeflate(DOCUMENT_ENTRY_NAME), documentBytes);
    await processInSequence(photos, writePhoto, onProgress);
    zip.end();
    return file.uri;
  } catch (error) {
    device.files.deleteCachedFile(file.uri);
    throw error;
  }
}
