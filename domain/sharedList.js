/** The part of the data that goes into a share or comes from an import, and its text form. */
import { STATUS_DETAILS } from '@/constants/statuses';
import { groupBy, indexById } from './collections';
import { sortByStatus } from './gifts';
import { joinParts } from './format';
import { truncateText } from './text';

const MAX_FILE_NAME_LENGTH = 40;

/** Narrows `list` to `recipientIds`, with only the gifts, groups and stores that they use. */
export function selectRecipients(list, recipientIds) {
  const recipients = list.recipients.filter((recipient) => recipientIds.has(recipient.id));
  const gifts = list.gifts.filter((gift) => recipientIds.has(gift.recipientId));
  const groupIds = new Set(recipients.map((recipient) => recipient.groupId));
  const storeIds = new Set(gifts.map((gift) => gift.storeId));
  return {
    recipients,
    gifts,
    groups: list.groups.filter((group) => groupIds.has(group.id)),
    stores: list.stores.filter((store) => storeIds.has(store.id)),
  };
}

/**
 * Builds the list to share from the current season, without what the user left out.
 * @param {{ recipientIds: Set<string>, includesGroup: boolean, includesPrices: boolean,
 *   includesNotes: boolean, includesPhotos: boolean }} options
 */
export function buildSharedList(data, options) {
  const { includesGroup, includesPrices, includesNotes, includesPhotos } = options;
  const { groups, recipients, gifts, stores } = selectRecipients(data, options.recipientIds);
  const redactRecord = (record) => ({
    ...record,
    notes: includesNotes ? record.notes : '',
    photoName: includesPhotos ? record.photoName : null,
  });
  return {
    currencySymbol: includesPrices ? data.settings.currencySymbol : null,
    groups: includesGroup ? groups : [],
    recipients: recipients.map((recipient) => ({
      ...redactRecord(recipient),
      groupId: includesGroup ? recipient.groupId : null,
      budgetCents: includesPrices ? recipient.budgetCents : null,
    })),
    gifts: gifts.map((gift) => ({
      ...redactRecord(gift),
      priceCents: includesPrices ? gift.priceCents : null,
      link: includesNotes ? gift.link : null,
    })),
    stores,
  };
}

/** Returns `list` as text for a message. */
export function formatListText(list, { title, formatCents }) {
  const giftsByRecipientId = groupBy(list.gifts, (gift) => gift.recipientId);
  const storesById = indexById(list.stores);

  function formatGift(gift) {
    const summary = joinParts(
      gift.title,
      gift.priceCents !== null && formatCents(gift.priceCents),
      storesById.get(gift.storeId)?.name,
      STATUS_DETAILS[gift.status].label,
    );
    const details = [...gift.notes.split('\n'), gift.link].filter(Boolean);
    return [`• ${summary}`, ...details.map((detail) => `   ${detail}`)].join('\n');
  }

  function formatRecipient({ id, name, budgetCents, notes }) {
    const heading = joinParts(name, budgetCents !== null && `Budget ${formatCents(budgetCents)}`);
    const gifts = sortByStatus(giftsByRecipientId.get(id) ?? []);
    const giftLines = gifts.length > 0 ? gifts.map(formatGift) : ['No gifts yet'];
    return [heading, notes, ...giftLines].filter(Boolean).join('\n');
  }

  return [`🎁 ${title}`, ...list.recipients.map(formatRecipient)].join('\n\n');
}

/** Returns a file name for `listName` that holds only letters, digits and hyphens. */
export function buildListFileName(listName) {
  const words = listName.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{N}\p{Mc}]*/gu) ?? [];
  const baseName = truncateText(words.join('-'), MAX_FILE_NAME_LENGTH).replace(/-$/, '');
  return `${baseName || 'Gifts'}.giftlist`;
}
