/** Reads a backup archive and replaces the current data with it. */
import { strFromU8 } from 'fflate';
import { replaceDataset } from '@/database/dataset';
import { FOREIGN_BACKUP_MESSAGE, parseBackupDocument } from '@/domain/backupDocument';
import { UserError } from '@/domain/errors';
import { collectPhotoNames, mapPhotoNames } from '@/domain/photoNames';
import { hasZipSignature, listZipEntries, readZipEntry } from '@/domain/zipReader';
import { assertWithinLimit, DOCUMENT_ENTRY_NAME, getPhotoEntryName } from './backupLayout';
import { withReader } from './fileReader';
import { withNewPhotos } from './photoFiles';
import { processInSequence } from './progress';

const SNIFF_BYTE_COUNT = 4096;

function describeNonZip(reader) {
  const head = strFromU8(reader.read(0, Math.min(reader.size, SNIFF_BYTE_COUNT)), true);
  return /"format"\s*:\s*"giftlist"|"recipientId"/.test(head)
    ? 'It is a gift list, not a backup. To add it, choose “Import a list” in Settings.'
    : FOREIGN_BACKUP_MESSAGE;
}

/**
 * Validates the archive at `uri` without reading its photos.
 * @returns {Promise<{ uri, document, photos }>} `photos` holds `{ name, entry }` for each photo.
 * @throws {UserError} If the archive is unreadable; the message gives the cause.
 */
export function inspectBackup(device, uri) {
  return withReader(device, uri, (reader) => {
    if (!hasZipSignature(reader)) throw new UserError(describeNonZip(reader));
    const entries = listZipEntries(reader);
    const documentEntry = entries.get(DOCUMENT_ENTRY_NAME);
    if (!documentEntry) throw new UserError(FOREIGN_BACKUP_MESSAGE);
    assertWithinLimit('documentBytes', documentEntry.size);
    assertWithinLimit(
      'totalBytes',
      [...entries.values()].reduce((total, entry) => total + entry.size, 0),
    );

    const backupDocument = parseBackupDocument(strFromU8(readZipEntry(reader, documentEntry)));
    const photos = [...collectPhotoNames(backupDocument)].map((name) => {
      const entry = entries.get(getPhotoEntryName(name));
      if (!entry) throw new UserError('It is incomplete: one of its photos is missing.');
      assertWithinLimit('photoBytes', entry.size);
      return { name, entry };
    });
    return { uri, document: backupDocument, photos };
  });
}

/**
 * Replaces all data with `backup`, from `inspectBackup`. The photos are written beside the current
 * ones and the rows in one transaction, so a failure at any step leaves the current data whole.
 */
export function restoreBackup({ repository, device }, { backup, onProgress }) {
  return withNewPhotos(repository, async (reserveName) => {
    const existingNames = new Set(device.photos.listNames());
    const storedNames = new Map();

    await withReader(device, backup.uri, (reader) => {
      function restorePhoto({ name, entry }) {
        // A file of the current data is never overwritten.
        storedNames.set(name, existingNames.has(name) ? reserveName() : reserveName(name));
        return device.photos.writeBytes(storedNames.get(name), readZipEntry(reader, entry));
      }
      return processInSequence(backup.photos, restorePhoto, onProgress);
    });

    await repository.write(
      replaceDataset,
      mapPhotoNames(backup.document, (name) => storedNames.get(name)),
    );
  });
}
