/** Cleaning, measuring and comparing user text. A character is a grapheme cluster. */
import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;

// Control characters other than tab and line feed, soft hyphen, zero-width space, direction marks,
// word joiner, byte-order mark and the placeholder that a pasted image leaves.
const INVISIBLE_PATTERN =
  /[^\P{Cc}\t\n]|[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFFC]/gu;

// Joiners are meaningful only between non-ASCII characters, as in emoji sequences and Persian.
const STRAY_JOINER_PATTERN = /(?<![^\s!-~])[\u200C\u200D]+|[\u200C\u200D](?![^\s!-~])/g;

// The longest emoji sequence has 15 UTF-16 code units. The cap bounds stacked combining marks.
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** Trims `text`, normalizes its line breaks and removes invisible characters. */
export function cleanText(text) {
  return text
    .toWellFormed()
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(INVISIBLE_PATTERN, '')
    .replace(STRAY_JOINER_PATTERN, '')
    .trim();
}

/** Like `cleanText`, and replaces each run of whitespace with one space. */
export function cleanLine(text) {
  return cleanText(text).replace(/\s+/g, ' ');
}

/** Returns the first `maxLength` characters of `text`. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  const maxCodeUnits = maxLength * MAX_CODE_UNITS_PER_CHARACTER;
  let endIndex = 0;
  let characterCount = 0;
  for (const character of splitGraphemes(text.slice(0, maxCodeUnits + 2))) {
    if (characterCount === maxLength || endIndex + character.length > maxCodeUnits) break;
    endIndex += character.length;
    characterCount += 1;
  }
  // If the first character alone is over the cap, its base code point stands for it.
  return text.slice(0, endIndex) || String.fromCodePoint(text.codePointAt(0));
}

/** Returns the key under which two names are equal: "CAFÉ" and "café" share one. */
export function toNameKey(name) {
  // Upper-casing first unifies letters with two lower-case forms, such as σ and ς.
  return cleanLine(name)
    .normalize('NFKC')
    .toUpperCase()
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replaceAll('\uFE0F', '');
}

/** Like `toNameKey`, and also ignores accents. */
export function toSearchKey(text) {
  if (/^[ -~]*$/.test(text)) return text.trim().replace(/ +/g, ' ').toLowerCase();
  return toNameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replaceAll('ς', 'σ');
}

/** Returns the first letters of the first and last word of `name`. */
export function getInitials(name) {
  const words = name.match(/[\p{L}\p{N}][^ ]*/gu) ?? [name];
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word) => truncateText(word, 1).toUpperCase()).join('');
}

/** Returns the first emoji in `name`, or else its first character. */
export function getMonogram(name) {
  const emojiIndex = name.search(/\p{Emoji_Presentation}|\p{Emoji}\uFE0F/u);
  return truncateText(name.slice(Math.max(emojiIndex, 0)), 1).toUpperCase();
}

export function escapeRegExp(text) {
  return text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
}

/** Cuts `text` to a value that a field of `maxLength` characters accepts. */
export function truncateFieldText(text, maxLength) {
  return truncateText(text, maxLength).trim().normalize();
}
