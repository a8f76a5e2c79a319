/** The write operation that starts a season. */
import { updateSettings } from './settings';
import { createId, updateRows, upsertRows } from './tables';

/** Records the ending season's budgets, and moves `carriedGiftIds` into the season of `year`. */
export async function startSeason(transaction, { year, carriedGiftIds }) {
  const { recipients, settings } = transaction.data;
  if (year <= settings.seasonYear) {
    throw new RangeError(`year ${year} must be after the current season ${settings.seasonYear}`);
  }
  const pastBudgets = recipients
    .filter((recipient) => recipient.budgetCents !== null)
    .map(({ id, budgetCents }) => ({
      id: createId(),
      recipientId: id,
      seasonYear: settings.seasonYear,
      budgetCents,
    }));
  await upsertRows(transaction, 'pastBudgets', pastBudgets);
  await updateRows(transaction, 'gifts', carriedGiftIds, { seasonYear: year });
  await updateSettings(transaction, { seasonYear: year });
}
