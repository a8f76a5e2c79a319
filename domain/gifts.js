/** Queries on lists of gifts. */
import { STATUSES } from '@/constants/statuses';
import { groupBy } from './collections';
import { formatCount, joinParts, toNameKey } from './text';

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

/** Returns the gifts whose title equals `title`, ignoring case. */
export function filterByTitle(gifts, title) {
  const titleKey = toNameKey(title);
  return gifts.filter((gift) => toNameKey(gift.title) === titleKey);
}

/** Returns the title of a single gift, or else "3 gifts". */
export function describeGifts(gifts) {
  return gifts.length === 1 ? gifts[0].title : formatCount(gifts.length, 'gift');
}

/** Returns "Ana · Etsy", the second line of a gift in a list that mixes recipients. */
export function describeRecipientAndStore(gift, { recipientsById, storesById }) {
  return joinParts(recipientsById.get(gift.recipientId).name, storesById.get(gift.storeId)?.name);
}
