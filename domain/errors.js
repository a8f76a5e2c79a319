/** Errors that the app shows to the user. */

/** An error whose message is written for the user and names the cause. */
export class UserError extends Error {}

/** An image that cannot be decoded, as opposed to one that cannot be stored. */
export class UnreadableImageError extends UserError {
  constructor(options) {
    super("That picture can't be read. Try another one.", options);
  }
}

/** The user has denied a system permission. */
export class PermissionError extends Error {}

/** Recognizes the full-disk messages of SQLite, Android and iOS. */
export function isStorageFull(error) {
  return /disk is full|ENOSPC|no space left|enough space|out of space/i.test(error.message);
}

/** Returns the sentence that tells the user why an action failed. */
export function describeError(error) {
  if (error instanceof UserError) return error.message;
  if (isStorageFull(error)) {
    return 'Your phone is out of storage. Free up some space and try again.';
  }
  return `Please try again. Your phone reported: ${error.message}`;
}
