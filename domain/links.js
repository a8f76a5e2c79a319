/** Recognition of web addresses in user text. */
import { MAX_LENGTHS } from '@/constants/limits';

// The address, with the bracket or quotation mark that opens it.
const ADDRESS_PATTERN = /([(<"“]?)(https?:\/\/[\p{L}\p{N}][^\s<>"”]*)[>"”]?/iu;
const BARE_DOMAIN_PATTERN = /^(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}(?:[/?#]\S*)?$/u;

/**
 * Finds the first http(s) address in `text`.
 * @returns {{ link: string, before: string, after: string } | null} The address without the
 *   punctuation around it, and the text on each side. Null if there is none within the length limit.
 */
export function findWebAddress(text) {
  const match = ADDRESS_PATTERN.exec(text);
  if (!match || match[2].length > MAX_LENGTHS.link) return null;
  const [matchedText, opener, address] = match;
  const endsWithOwnParenthesis = opener !== '(' && address.includes('(');
  const closerPattern = endsWithOwnParenthesis ? /[.,;:!?]{1,3}$/ : /\)?[.,;:!?]{0,3}$/;
  return {
    link: address.replace(closerPattern, ''),
    before: text.slice(0, match.index),
    after: text.slice(match.index + matchedText.length),
  };
}

export function getHostName(address) {
  const authority = address.split(/[/?#]/)[2];
  return authority.split('@').at(-1).split(':')[0].toLowerCase();
}

/** Returns the http(s) address to open for a gift's `link` text, or null if it holds none. */
export function toWebAddress(link) {
  const text = link.trim();
  if (text.length > MAX_LENGTHS.link) return null;
  if (BARE_DOMAIN_PATTERN.test(text)) return `https://${text}`;
  // Android matches the scheme case-sensitively.
  return findWebAddress(text)?.link.replace(/^https?/i, (scheme) => scheme.toLowerCase()) ?? null;
}
