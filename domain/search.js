/** Search that ignores case and accents. Every word of the query must match. */
import { memoize } from './collections';
import { toSearchKey } from './text';

const getSearchKey = memoize((record) =>
  toSearchKey(`${record.name ?? record.title} ${record.notes ?? ''}`),
);

/** Returns the key by which a record's name is searched and sorted. */
export const getNameSearchKey = memoize((record) => toSearchKey(record.name));

function splitQuery(query) {
  return toSearchKey(query).split(' ').filter(Boolean);
}

/** Returns the `records` whose `name` matches `query`; all of them for a blank query. */
export function filterByName(records, query) {
  const words = splitQuery(query);
  if (words.length === 0) return records;
  return records.filter((record) => words.every((word) => getNameSearchKey(record).includes(word)));
}

/** Finds recipients by name and notes, and gifts by title, notes, store and recipient name. */
export function searchGiftData({ summaries, gifts, storesById, recipientsById }, query) {
  const words = splitQuery(query);
  if (words.length === 0) return { summaries: [], gifts: [] };

  const hasName = (record, word) => record && getNameSearchKey(record).includes(word);
  const matchesGift = (gift, word) =>
    getSearchKey(gift).includes(word) ||
    hasName(storesById.get(gift.storeId), word) ||
    hasName(recipientsById.get(gift.recipientId), word);
  return {
    summaries: summaries.filter(({ recipient }) =>
      words.every((word) => getSearchKey(recipient).includes(word)),
    ),
    gifts: gifts.filter((gift) => words.every((word) => matchesGift(gift, word))),
  };
}
