/** Queries on lists of gifts. */
import { STATUSES } from '@/constants/statuses';
import { groupBy } from './collections';
import { formatCount, joinParts } from './format';
import { toNameKey, truncateText } from './text';

const SHORT_TITLE_LENGTH = 30;

/** Returns `{ status, gifts }` for each of the five statuses, in progress order. */
export function buildStatusSections(gifts) {
  const giftsByStatus = groupBy(gifts, (gift) => gift.status);
  return STATUSES.map((status) => ({ status, gifts: giftsByStatus.get(status) ?? [] }));
}

/** Returns `{ recipient, gifts }` for each of `recipients` who has any of `gifts`. */
export function buildRecipientSections(recipients, gifts) {
  const giftsByRecipientId = groupBy(gifts, (gift) => gift.recipientId);
  return recipients
    .filter((recipient) => giftsByRecipientId.has(recipient.id))
    .map((recipient) => ({ recipient, gifts: giftsByRecipientId.get(recipient.id) }));
}

export function sortByStatus(gifts) {
  return buildStatusSections(gifts).flatMap((section) => section.gifts);
}

/** Returns whether one of `gifts` has `title`, ignoring case. */
export function includesTitle(gifts, title) {
  const titleKey = toNameKey(title);
  return gifts.some((gift) => toNameKey(gift.title) === titleKey);
}

/** Returns the title of a single gift, shortened to fit in a sentence, or else "3 gifts". */
export function describeGifts(gifts) {
  if (gifts.length !== 1) return formatCount(gifts.length, 'gift');
  const [{ title }] = gifts;
  const shortTitle = truncateText(title, SHORT_TITLE_LENGTH);
  return shortTitle === title ? title : `${shortTitle.trim()}…`;
}

/** Returns "Ana · Etsy", the second line of a gift in a list that mixes recipients. */
export function describeRecipientAndStore(gift, { recipientsById, storesById }) {
  return joinParts(recipientsById.get(gift.recipientId).name, storesById.get(gift.storeId)?.name);
}
