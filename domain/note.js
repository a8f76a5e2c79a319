/** Turns a typed, pasted or dictated note into gifts, one per line, in linear time. */
import { MAX_GIFTS_PER_NOTE, MAX_LENGTHS } from '@/constants/limits';
import { memoize } from './collections';
import { findWebAddress, getHostName } from './links';
import { createPriceExtractor } from './notePrice';
import { cleanLine, LINE_BREAK_PATTERN, truncateFieldText } from './text';

// A bullet, a dash, a checkbox, or a list number that no digit follows.
const LIST_MARKER_PATTERN =
  /(?:[*•◦▪▫‣⁃∙·●○■□◆◇►▸➤→☐☑☒✓✔✅⬜◻◽\uF0A7\uF0B7‐‑‒–—―−-]\uFE0F?|[+>](?= )|\[[ xX✓]?\]|\(?\d+[.)](?!\d)) ?/uy;
const BOLD_PATTERN = /(?<![\p{L}\p{N}*])(\*\*?)([^* ][^*]*)(?<! )\1(?![\p{L}\p{N}*])/gu;
const MARKDOWN_LABEL_PATTERN = /^\[([^[\]]+)\]$/;
// "Total", "Grand total for Mom" or "Total: 1,200", once a recognized price has been removed.
const TOTAL_PATTERN =
  /^(?:(?:grand |sub[ -]?)?total|sum)(?: (?:spent|cost|price|budget|so far|for .+))?(?:[ :=-]+[\d.,]+)?$/i;

// The extractor's patterns are slow to compile, and the note is parsed on every keystroke.
const getPriceExtractor = memoize(createPriceExtractor);

function removeMarkup(rawLine) {
  // A narrow space between digits is always a thousands separator.
  const line = cleanLine(rawLine.replace(/(?<=\d)[\u2009\u202F](?=\d{3})/g, '')).replace(
    BOLD_PATTERN,
    '$2',
  );
  let startIndex = 0;
  LIST_MARKER_PATTERN.lastIndex = 0;
  while (LIST_MARKER_PATTERN.test(line)) startIndex = LIST_MARKER_PATTERN.lastIndex;
  return line.slice(startIndex);
}

function extractLink(line) {
  const address = findWebAddress(line);
  if (!address) return { text: line, link: null };
  const before = address.before.replace(/ ?[:,–—-]? ?$/, '').replace(MARKDOWN_LABEL_PATTERN, '$1');
  const after = before ? address.after : address.after.replace(/^ ?[:,–—-]/, '');
  return { text: cleanLine(`${before} ${after}`), link: address.link };
}

function truncateTitle(title) {
  return truncateFieldText(title, MAX_LENGTHS.giftTitle);
}

/** Returns the entry for one line without markup, or null if it has no usable title. */
function parseLine(line, extractPrice) {
  const { text, link } = extractLink(line);
  const isHeading = link === null && text.endsWith(':');
  const { title, priceCents, suggestion } = isHeading
    ? { title: text.slice(0, -1), priceCents: null, suggestion: null }
    : extractPrice(text);
  const shortTitle = truncateTitle(title || (link ? getHostName(link) : text));
  if (shortTitle === '') return null;

  const isTotal = TOTAL_PATTERN.test(title);
  return {
    kind: isHeading ? 'heading' : isTotal ? 'total' : 'gift',
    title: shortTitle,
    priceCents,
    suggestion: suggestion && {
      ...suggestion,
      title: truncateTitle(suggestion.title) || shortTitle,
    },
    link,
  };
}

/**
 * Parses `text` for the preview.
 * @returns {{ entries: object[], overflowLines: string[] }} An entry is
 *   `{ key, kind, title, priceCents, suggestion, link }`; `kind` is "gift", "heading" or "total",
 *   and `key` is unchanged by edits to other lines. `overflowLines` are the unparsed lines past the
 *   gift limit.
 */
export function parseNoteEntries(text, moneyFormat = {}) {
  const extractPrice = getPriceExtractor(moneyFormat);
  const occurrenceCounts = new Map();
  const entries = [];
  const overflowLines = [];
  for (const rawLine of text.split(LINE_BREAK_PATTERN)) {
    const line = removeMarkup(rawLine);
    if (line === '') continue;
    if (entries.length === MAX_GIFTS_PER_NOTE) {
      overflowLines.push(rawLine);
      continue;
    }
    const entry = parseLine(line, extractPrice);
    if (!entry) continue;
    const occurrence = (occurrenceCounts.get(line) ?? 0) + 1;
    occurrenceCounts.set(line, occurrence);
    entries.push({ ...entry, key: `${occurrence}:${line}` });
  }
  return { entries, overflowLines };
}

/** Returns the gift for `entry`, after the choices that the user made in the preview. */
export function toPreviewGift(entry, { isToggled = false, isSuggestionAccepted = false } = {}) {
  const { title, priceCents } = (isSuggestionAccepted && entry.suggestion) || entry;
  return {
    title,
    priceCents,
    suggestedPriceCents: isSuggestionAccepted ? null : (entry.suggestion?.priceCents ?? null),
    link: entry.link,
    isIncluded: (entry.kind === 'gift') !== isToggled,
  };
}

/**
 * Parses `text` into the gifts that the preview starts with.
 * @returns {{ gifts: object[], overflowLineCount: number }}
 */
export function parseNote(text, options) {
  const { entries, overflowLines } = parseNoteEntries(text, options);
  return {
    gifts: entries.map((entry) => toPreviewGift(entry)),
    overflowLineCount: overflowLines.length,
  };
}
