/** Builds the read model that screens use from the rows of the database. */
import { calculateBudget } from './budget';
import { groupBy, indexById, memoize, sortBy } from './collections';
import { getNameSearchKey } from './search';

// A write replaces only the arrays of the tables that it changed, so these rarely run again.
const sortByName = memoize((records) => sortBy(records, getNameSearchKey));
const sortGroups = memoize((groups) => sortBy(groups, (group) => group.sortOrder));
const getIndex = memoize(indexById);

/** Returns a recipient's gifts with their budget figures and progress counts. */
export function summarizeRecipient(recipient, gifts, budgetCents = recipient.budgetCents) {
  let toBuyCount = 0;
  let wrappedCount = 0;
  for (const { status } of gifts) {
    if (status === 'todo') toBuyCount += 1;
    if (status === 'wrapped') wrappedCount += 1;
  }
  return {
    recipient,
    gifts,
    budgetCents,
    ...calculateBudget(budgetCents, gifts),
    toBuyCount,
    toWrapCount: gifts.length - toBuyCount - wrappedCount,
    isDone: gifts.length > 0 && wrappedCount === gifts.length,
  };
}

function hasSameItems(left, right) {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

/**
 * Builds the read model. `gifts` and `summaries` cover the current season only. A summary that did
 * not change since `previousData` keeps its identity, so its row does not render again.
 * @param {object} tables The rows of each table, in id order.
 */
export function buildGiftData(tables, previousData) {
  const [settings] = tables.settings;
  const gifts = tables.gifts.filter((gift) => gift.seasonYear === settings.seasonYear);
  const giftsByRecipientId = groupBy(gifts, (gift) => gift.recipientId);
  const recipients = sortByName(tables.recipients);

  const summariesById = new Map();
  for (const recipient of recipients) {
    const recipientGifts = giftsByRecipientId.get(recipient.id) ?? [];
    const previous = previousData?.summariesById.get(recipient.id);
    const isUnchanged =
      previous?.recipient === recipient && hasSameItems(previous.gifts, recipientGifts);
    summariesById.set(
      recipient.id,
      isUnchanged ? previous : summarizeRecipient(recipient, recipientGifts),
    );
  }

  return {
    tables,
    settings,
    gifts,
    recipients,
    groups: sortGroups(tables.groups),
    stores: sortByName(tables.stores),
    groupsById: getIndex(tables.groups),
    recipientsById: getIndex(tables.recipients),
    storesById: getIndex(tables.stores),
    summariesById,
    summaries: [...summariesById.values()],
  };
}
