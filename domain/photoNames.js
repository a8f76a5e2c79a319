/** The photo file names in `recipients` and `gifts` rows. */

/** Returns the distinct names that the rows refer to. */
export function collectPhotoNames({ recipients = [], gifts = [] }) {
  return new Set([...recipients, ...gifts].map((row) => row.photoName).filter(Boolean));
}

/** Returns a copy of `tables` in which each photo name is replaced with `getName(name)`. */
export function mapPhotoNames(tables, getName) {
  const mapRow = (row) => (row.photoName ? { ...row, photoName: getName(row.photoName) } : row);
  return { ...tables, recipients: tables.recipients.map(mapRow), gifts: tables.gifts.map(mapRow) };
}
