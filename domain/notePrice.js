/** Finds the price in one line of a note. It never guesses: a doubtful amount is only suggested. */
import { UserError } from './errors';
import { buildSymbolPattern, parseAmount } from './money';

// Patterns anchored at the end of a line see only this many code units, which keeps them linear.
const TAIL_LENGTH = 80;

const NUMBER = "\\d(?:[\\d.,'’]{0,18}\\d)?";
const SPACED_INTEGER = '\\d{1,3}(?: \\d{3})+';
const NUMBER_START = '(?<=^|[ (~=@:–—-]|\\D,)';
const CURRENCY_WORD = ' ?(?:dollars?|bucks?|euros?)';
const SEPARATORS = '(?:[ :,~=@–—-]|(?<= |\\(|^)(?:for|about)(?= |~|$))*';

const TRAILING_SEPARATORS_PATTERN = new RegExp(`${SEPARATORS}$`, 'iu');

// Not the cents of a dictated "12 dollars 50".
const TRAILING_WHOLE_NUMBER_PATTERN = new RegExp(`(?<=^| )(?<!${CURRENCY_WORD} )\\d{1,3}$`, 'gi');

function matchTail(text, pattern) {
  pattern.lastIndex = Math.max(text.length - TAIL_LENGTH, 0);
  return pattern.exec(text);
}

function removeTrailingSeparators(text) {
  const tail = text.slice(-TAIL_LENGTH);
  return text.slice(0, text.length - TRAILING_SEPARATORS_PATTERN.exec(tail)[0].length);
}

/**
 * Creates the function that splits a cleaned line into
 * `{ title, priceCents, suggestion }`, where `suggestion` is `{ title, priceCents }` or null.
 */
export function createPriceExtractor({ currencySymbol, decimalSeparator }) {
  const symbol = buildSymbolPattern(currencySymbol);
  // Without decimals, "$15 500" is one number only where spaces are the usual thousands separator.
  const spacedNumber = `${SPACED_INTEGER}(?:[.,]\\d\\d?)${decimalSeparator === ',' ? '?' : ''}`;
  const numberAfterSymbol = `${spacedNumber}|${NUMBER}|\\.\\d\\d`;
  const symbolAmount = `${symbol} ?(${numberAfterSymbol})|${NUMBER_START}(${NUMBER}) ?${symbol}`;
  const symbolAmountPattern = new RegExp(`(?:${symbolAmount})(?![\\p{L}\\d])`, 'giu');
  const rangeStartPattern = new RegExp(`(?:${symbolAmount}) ?(?:[–-]|to) ?$`, 'giu');
  const trailingAmountPattern = new RegExp(
    `(?:${symbol} ?(?<prefixedNumber>${numberAfterSymbol})(?:${CURRENCY_WORD})?` +
      `|${NUMBER_START}(?<number>${NUMBER})(?<unit> ?${symbol}|${CURRENCY_WORD})?)` +
      `(?<closer> ?\\??\\))?(?: ?[.?])?$`,
    'giu',
  );

  function parseCents(number) {
    try {
      return parseAmount(number, { decimalSeparator });
    } catch (error) {
      if (error instanceof UserError) return null;
      throw error;
    }
  }

  function findTrailingPrice(line) {
    const match = matchTail(line, trailingAmountPattern);
    if (!match) return null;
    const { prefixedNumber, number, unit, closer } = match.groups;
    if (number && !unit && !/[.,]\d\d$/.test(number)) return null;

    const before = line.slice(0, match.index);
    const priceCents = parseCents(prefixedNumber ?? number);
    const isRangeEnd =
      matchTail(before, rangeStartPattern) || (number && /\d[–-]/.test(before.slice(-2)));
    if (priceCents === null || isRangeEnd) return null;

    let title = removeTrailingSeparators(before);
    if (closer) {
      if (!title.endsWith('(')) return null;
      title = removeTrailingSeparators(title.slice(0, -1));
    }
    // Where spaces group thousands, "Switch 2 469,99 €" has two readings.
    const isAmbiguous =
      /^\d{3}(?:,\d\d?)?$/.test(number ?? '') &&
      (decimalSeparator === ',' || number.includes(',')) &&
      /(?:^| )\d{1,3} $/.test(before.slice(-5));
    return { title, priceCents, isAmbiguous };
  }

  function findSuggestion(line) {
    const amounts = [...line.matchAll(symbolAmountPattern)];
    if (amounts.length === 1) {
      const priceCents = parseCents(amounts[0][1] ?? amounts[0][2]);
      return priceCents === null ? null : { title: line, priceCents };
    }
    const number = matchTail(line, TRAILING_WHOLE_NUMBER_PATTERN)?.[0];
    if (!number) return null;
    const title = removeTrailingSeparators(line.slice(0, -number.length));
    return { title: title || line, priceCents: parseCents(number) };
  }

  return function extractPrice(line) {
    const price = findTrailingPrice(line);
    if (!price) return { title: line, priceCents: null, suggestion: findSuggestion(line) };
    const { title, priceCents, isAmbiguous } = price;
    if (isAmbiguous) return { title: line, priceCents: null, suggestion: { title, priceCents } };
    return { title, priceCents, suggestion: null };
  };
}
