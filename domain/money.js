/** Parsing and formatting of amounts. Every amount in the app is an integer number of cents. */
import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import { memoize } from './collections';
import { UserError } from './errors';
import { cleanLine, escapeRegExp } from './text';

const MAX_AMOUNT_TEXT_LENGTH = 40;

// Thousands groups with one consistent separator. Two-digit inner groups are the Indian system.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;

/** Returns a regular expression source that matches any currency symbol, or the user's own. */
export function buildSymbolPattern(currencySymbol = '$') {
  // The cent sign is excluded: "99¢" is not 99.00.
  const anySymbol = '(?<!\\p{L})(?:US|CA|AU|NZ|HK|MX|[ACRS])\\$|(?!¢)\\p{Sc}';
  return `(?:${anySymbol}|(?<!\\p{L})${escapeRegExp(currencySymbol)}(?!\\p{L}))`;
}

// Hermes takes milliseconds to compile a pattern with Unicode classes, and does not cache it.
const getOuterSymbolPattern = memoize((currencySymbol) => {
  const symbol = buildSymbolPattern(currencySymbol);
  return new RegExp(`^${symbol} ?| ?${symbol}$`, 'iu');
}, new Map());

/** Converts full-width and Arabic-Indic digits and separators to ASCII. */
function toAsciiNumber(text) {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => digit.charCodeAt(0) % 16)
    .replaceAll('\u066B', '.')
    .replaceAll('’', "'");
}

/**
 * Parses the text of an amount field.
 * @returns {number | null} Cents, or null for blank text.
 * @throws {UserError} If the text is not an amount from 0 to 999,999.99.
 */
export function parseAmount(text, { decimalSeparator = '.', currencySymbol } = {}) {
  const line = cleanLine(text);
  if (line === '') return null;
  const invalidMessage = `Enter an amount, like 25 or 19${decimalSeparator}99.`;
  if (line.length > MAX_AMOUNT_TEXT_LENGTH) throw new UserError(invalidMessage);

  const number = toAsciiNumber(line.replace(getOuterSymbolPattern(currencySymbol), ''));
  if (/^[-−–]/.test(number)) throw new UserError("An amount can't be negative.");
  if (!/\d/.test(number)) throw new UserError(invalidMessage);

  const [, integer, separator, fraction = ''] = /^(.*?)(?:([.,])(\d{0,2}))?$/.exec(number);
  const groupSeparator = GROUPED_INTEGER_PATTERN.exec(integer)?.[1];
  const isLoneDecimalSeparator =
    !separator && groupSeparator === decimalSeparator && /^\d+\D\d+$/.test(integer);
  const isGrouped = groupSeparator && groupSeparator !== separator && !isLoneDecimalSeparator;
  if (!isGrouped && !/^\d*$/.test(integer)) {
    const hasExtraDecimals = /^[\d.,' ]*[.,]\d{3,}$/.test(number);
    throw new UserError(hasExtraDecimals ? 'Use at most two decimals.' : invalidMessage);
  }

  const cents = Number(integer.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  if (cents > MAX_AMOUNT_CENTS) {
    const maxAmount = formatAmountInput(MAX_AMOUNT_CENTS, decimalSeparator);
    throw new UserError(`Enter ${maxAmount} or less.`);
  }
  return cents;
}

/** Returns the text that an amount field shows for `cents`, which may be null. */
export function formatAmountInput(cents, decimalSeparator) {
  if (cents === null) return '';
  return `${Math.floor(cents / 100)}${decimalSeparator}${String(cents % 100).padStart(2, '0')}`;
}

/** Formats `cents` for display, as in "−$1,207.50". */
export function formatMoney(cents, { currencySymbol, decimalSeparator, groupSeparator }) {
  const sign = cents < 0 ? '−' : '';
  const gap = /[\p{L}.]$/u.test(currencySymbol) ? '\u00A0' : '';
  const number = formatAmountInput(Math.abs(cents), decimalSeparator).replace(
    /\B(?=(\d{3})+\D)/g,
    groupSeparator,
  );
  return `${sign}${currencySymbol}${gap}${number}`;
}
