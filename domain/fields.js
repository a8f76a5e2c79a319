/**
 * The rules for each text field, shared by forms, list files and backups. A parser returns the
 * value to store or throws a UserError.
 */
import { MAX_LENGTHS } from '@/constants/limits';
import { UserError } from './errors';
import { cleanLine, cleanText, truncateText } from './text';

function createTextParser({ maxLength, clean = cleanLine, emptyMessage }) {
  return (input) => {
    const text = clean(input);
    if (text === '' && emptyMessage) throw new UserError(emptyMessage);
    if (truncateText(text, maxLength) !== text) {
      throw new UserError(`Use ${maxLength} characters or fewer.`);
    }
    return text.normalize();
  };
}

function createNameParser(maxLength) {
  return createTextParser({ maxLength, emptyMessage: 'Enter a name.' });
}

export const parseGroupName = createNameParser(MAX_LENGTHS.groupName);
export const parseRecipientName = createNameParser(MAX_LENGTHS.recipientName);
export const parseStoreName = createNameParser(MAX_LENGTHS.storeName);
export const parseNotes = createTextParser({ maxLength: MAX_LENGTHS.notes, clean: cleanText });

export const parseGiftTitle = createTextParser({
  maxLength: MAX_LENGTHS.giftTitle,
  emptyMessage: 'Enter what the gift is.',
});

const parseLinkText = createTextParser({ maxLength: MAX_LENGTHS.link });

/** Returns the link, or null for blank text. A link may be any text; see `toWebAddress`. */
export function parseLink(input) {
  return parseLinkText(input) || null;
}

const parseSymbolText = createTextParser({
  maxLength: MAX_LENGTHS.currencySymbol,
  emptyMessage: 'Enter a symbol, like $ or kr.',
});

export function parseCurrencySymbol(input) {
  const symbol = parseSymbolText(input);
  if (/\d/.test(symbol)) throw new UserError("A symbol can't contain digits.");
  return symbol;
}

/**
 * Applies each of `parsers` to the value of the same name. Other values pass through.
 * @returns {{ fields: object, errors: object }} The parsed values, and a message per invalid field.
 */
export function parseFields(values, parsers) {
  const fields = { ...values };
  const errors = {};
  for (const [name, parse] of Object.entries(parsers)) {
    try {
      fields[name] = parse(values[name]);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      errors[name] = error.message;
    }
  }
  return { fields, errors };
}
