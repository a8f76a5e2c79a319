/** Input limits. Lengths count grapheme clusters; a megabyte is 1024 × 1024 bytes. */
export const MEGABYTE = 1024 * 1024;

export const MAX_AMOUNT_CENTS = 99_999_999;
export const MAX_GIFTS_PER_NOTE = 100;

export const MAX_LENGTHS = {
  groupName: 40,
  recipientName: 60,
  giftTitle: 120,
  storeName: 40,
  notes: 5000,
  link: 2000,
  currencySymbol: 5,
};

/** Longest side of a photo, in pixels. */
export const MAX_PHOTO_PIXELS = { stored: 1600, shared: 800 };

export const LIST_FILE_LIMITS = { bytes: 50 * MEGABYTE, recipients: 2000, gifts: 20_000 };

export const BACKUP_LIMITS = {
  totalBytes: 2048 * MEGABYTE,
  photoBytes: 20 * MEGABYTE,
  documentBytes: 50 * MEGABYTE,
};

export const PIN_LENGTH = { min: 4, max: 6 };
