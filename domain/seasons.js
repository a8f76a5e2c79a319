/** Past seasons. A season is named by the year of its Christmas. */
import { groupBy, sortBy } from './collections';
import { getChristmasYear } from './countdown';
import { summarizeRecipient } from './giftData';
import { includesTitle } from './gifts';

/** Returns the year of the season that can be started at `now`, or null. */
export function getNextSeasonYear(settings, now) {
  const year = getChristmasYear(now);
  return year > settings.seasonYear ? year : null;
}

/** Returns `{ year, gifts }` for a recipient's past seasons that have gifts, newest first. */
export function listRecipientHistory({ tables, settings }, recipientId) {
  const pastGifts = tables.gifts.filter(
    (gift) => gift.recipientId === recipientId && gift.seasonYear < settings.seasonYear,
  );
  const seasons = [...groupBy(pastGifts, (gift) => gift.seasonYear)];
  return sortBy(seasons, ([year]) => -year).map(([year, gifts]) => ({ year, gifts }));
}

/** Returns the latest year in `history` with a bought gift named `title`, or null. */
export function findRepeatYear(history, title) {
  const season = history.find(({ gifts }) =>
    includesTitle(
      gifts.filter((gift) => gift.status !== 'todo'),
      title,
    ),
  );
  return season?.year ?? null;
}

/** Returns the years of the past seasons that have a gift or a budget, newest first. */
export function listPastSeasonYears({ tables, settings }) {
  const years = new Set([...tables.gifts, ...tables.pastBudgets].map((row) => row.seasonYear));
  years.delete(settings.seasonYear);
  return sortBy([...years], (year) => -year);
}

/** Returns a summary, with that year's budget, of each recipient who took part in `year`. */
export function summarizePastSeason({ tables, recipients }, year) {
  const groupSeasonRows = (rows) =>
    groupBy(
      rows.filter((row) => row.seasonYear === year),
      (row) => row.recipientId,
    );
  const giftsByRecipientId = groupSeasonRows(tables.gifts);
  const budgetsByRecipientId = groupSeasonRows(tables.pastBudgets);
  return recipients
    .filter(({ id }) => giftsByRecipientId.has(id) || budgetsByRecipientId.has(id))
    .map((recipient) =>
      summarizeRecipient(
        recipient,
        giftsByRecipientId.get(recipient.id) ?? [],
        budgetsByRecipientId.get(recipient.id)?.[0].budgetCents ?? null,
      ),
    );
}
