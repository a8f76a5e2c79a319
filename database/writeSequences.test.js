/** Random sequences of writes and undos, checked against totals that SQL calculates. */
import * as fc from 'fast-check';
import { STATUSES } from '@/constants/statuses';
import { generatePeople } from '@/dev/sampleData/generate';
import { createTestServices, readStoredTables } from '@/dev/testing/services';
import { calculateTotals } from '@/domain/budget';
import { listIds } from '@/domain/collections';
import {
  copyGift,
  createGifts,
  deleteGifts,
  moveGifts,
  setGiftStatus,
  setGiftStore,
} from './gifts';
import { deleteGroup } from './groups';
import { deleteRecipient, updateRecipient } from './recipients';
import { startSeason } from './seasons';
import { deleteStore } from './stores';

const OPERATIONS = [
  createGifts,
  copyGift,
  setGiftStatus,
  setGiftStore,
  moveGifts,
  deleteGifts,
  updateRecipient,
  deleteRecipient,
  deleteGroup,
  deleteStore,
  startSeason,
];

const REFERENCE_TOTALS_SQL = `
  WITH seasonGifts AS (SELECT * FROM gifts WHERE seasonYear = (SELECT seasonYear FROM settings))
  SELECT
    (SELECT total(budgetCents) FROM recipients) AS budgetCents,
    (SELECT total(priceCents) FROM seasonGifts WHERE status <> 'todo') AS spentCents,
    (SELECT total(priceCents) FROM seasonGifts WHERE status = 'todo') AS plannedCents,
    (SELECT total(budgetCents - (SELECT total(priceCents) FROM seasonGifts WHERE recipientId = recipients.id))
     FROM recipients) AS remainingCents`;

const stepsArbitrary = fc.array(
  fc.record({
    operation: fc.constantFrom(...OPERATIONS),
    index: fc.nat(1000),
    cents: fc.option(fc.nat(20_000)),
    isUndone: fc.boolean(),
  }),
  { minLength: 5, maxLength: 20 },
);

/** Returns one input that has the fields of every operation. */
function buildInput(data, { index, cents }) {
  const pick = (values) => values[index % values.length];
  const recipientId = pick(data.recipients).id;
  const giftIds = listIds(data.gifts.filter((gift, giftIndex) => (giftIndex + index) % 3 === 0));
  return {
    recipientId,
    recipientIds: [recipientId],
    giftIds,
    carriedGiftIds: giftIds,
    gifts: [{ recipientId, title: 'New', priceCents: cents }],
    gift: pick(data.tables.gifts) ?? { title: 'Copy' },
    status: pick(STATUSES),
    storeId: pick(data.stores).id,
    groupId: pick(data.groups)?.id ?? null,
    fields: { budgetCents: cents },
    year: data.settings.seasonYear + 1,
  };
}

/** Applies `steps`, and calls `onUndo(tablesBeforeWrite, tablesAfterUndo)` for each undo. */
async function applySteps(steps, onUndo) {
  const people = generatePeople({ personCount: 22, giftCount: 60, seed: 5 });
  const services = await createTestServices({
    people: [...people, { name: 'Zed', gifts: [{ title: 'Kite', store: 'Custom' }] }],
  });
  const { repository } = services;
  for (const step of steps) {
    const before = repository.getSnapshot();
    const { undoToken } = await repository.write(step.operation, buildInput(before, step), {
      isUndoable: true,
    });
    if (!step.isUndone || !undoToken) continue;
    await repository.undo(undoToken);
    onUndo?.(before.tables, repository.getSnapshot().tables);
  }
  return services;
}

function assertForAnySteps(check) {
  return fc.assert(fc.asyncProperty(stepsArbitrary, check), { numRuns: 30 });
}

test('the totals match a reference calculation', () =>
  assertForAnySteps(async (steps) => {
    const { repository, device } = await applySteps(steps);
    const [referenceTotals] = await (await device.openDatabase()).selectAll(REFERENCE_TOTALS_SQL);
    expect(calculateTotals(repository.getSnapshot().summaries)).toMatchObject(referenceTotals);
  }));

test('an undo restores the previous rows exactly', () =>
  assertForAnySteps(async (steps) => {
    await applySteps(steps, (before, after) => expect(after).toEqual(before));
  }));

test('the snapshot equals the stored rows', () =>
  assertForAnySteps(async (steps) => {
    const services = await applySteps(steps);
    expect(services.repository.getSnapshot().tables).toEqual(await readStoredTables(services));
  }));
