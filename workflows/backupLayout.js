/** The entry names and size limits of a backup archive. */
import { BACKUP_LIMITS, MEGABYTE } from '@/constants/limits';
import { UserError } from '@/domain/errors';

export const DOCUMENT_ENTRY_NAME = 'garland-backup.json';

const LIMIT_SUBJECTS = {
  totalBytes: 'Its contents are',
  photoBytes: 'One of its photos is',
  documentBytes: 'Its list data is',
};

export function getPhotoEntryName(photoName) {
  return `photos/${photoName}`;
}

/** Throws if `byteCount` is over `BACKUP_LIMITS[limitName]`. */
export function assertWithinLimit(limitName, byteCount) {
  if (byteCount <= BACKUP_LIMITS[limitName]) return;
  const megabytes = BACKUP_LIMITS[limitName] / MEGABYTE;
  const limit = megabytes < 1024 ? `${megabytes} MB` : `${megabytes / 1024} GB`;
  throw new UserError(`${LIMIT_SUBJECTS[limitName]} larger than ${limit}, the limit for a backup.`);
}
