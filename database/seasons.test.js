import { failEachStep } from '@/dev/testing/failures';
import {
  createJpegBytes,
  createTestServices,
  findGift,
  findRecipient,
  findStore,
  readStoredTables,
} from '@/dev/testing/services';
import { calculateTotals } from '@/domain/budget';
import { buildRecipientDocument } from '@/domain/printDocuments';
import { searchGiftData } from '@/domain/search';
import { listPastSeasonYears, summarizePastSeason } from '@/domain/seasons';
import { buildSharedList } from '@/domain/sharedList';
import { buildShoppingList } from '@/domain/shoppingList';
import { launchApp } from '@/workflows/launch';
import { updateRecipient } from './recipients';
import { startSeason } from './seasons';

const PEOPLE = [
  {
    name: 'Ana',
    budgetCents: 5000,
    gifts: [
      {
        title: 'Scarf',
        priceCents: 4500,
        status: 'shipping',
        store: 'Target',
        photoName: 'scarf.jpg',
      },
      { title: 'Mug', priceCents: 500, store: 'Target' },
    ],
  },
];

function startYear(services, year) {
  return services.repository.write(startSeason, {
    year,
    carriedGiftIds: [findGift(services, 'Mug').id],
  });
}

async function createStartedServices(year = 2027) {
  const services = await createTestServices({ people: PEOPLE });
  services.state.photoFiles.set('scarf.jpg', createJpegBytes('scarf'));
  await startYear(services, year);
  return services;
}

test.each([
  ['2026-12-25T12:00', 2026],
  ['2026-12-26T12:00', 2027],
])('a first launch on %s starts season %i', async (date, expectedYear) => {
  const { repository } = await createTestServices({ date });
  expect(repository.getSnapshot().settings.seasonYear).toBe(expectedYear);
});

test.each([2027, 2028])('a new budget in %i leaves 2026 at 45 of 50', async (year) => {
  const services = await createStartedServices(year);
  const recipientId = findRecipient(services, 'Ana').id;
  await services.repository.write(updateRecipient, { recipientId, fields: { budgetCents: 7000 } });
  const data = services.repository.getSnapshot();
  expect(data.summaries).toMatchObject([{ spentCents: 0, budgetCents: 7000 }]);
  expect(summarizePastSeason(data, 2026)).toMatchObject([{ spentCents: 4500, budgetCents: 5000 }]);
});

test('a skipped year is not listed as a past season', async () => {
  const { repository } = await createStartedServices(2028);
  expect(listPastSeasonYears(repository.getSnapshot())).toEqual([2026]);
});

test.each([
  [
    'sharing',
    (data, { recipientId }) =>
      buildSharedList(data, { recipientIds: new Set([recipientId]) }).gifts,
  ],
  [
    'printing',
    (data, ids) => buildRecipientDocument(data, { ...ids, formatCents: String }).sections[0].rows,
  ],
  ['search', (data) => searchGiftData(data, 'target').gifts],
  [
    'a store list',
    (data, { storeId }) => {
      const { checklist, onTheWay } = buildShoppingList(data.gifts, storeId, new Date());
      return [...checklist, ...onTheWay];
    },
  ],
])('%s has only the current season', async (description, listGifts) => {
  const services = await createStartedServices();
  const ids = {
    recipientId: findRecipient(services, 'Ana').id,
    storeId: findStore(services, 'Target').id,
  };
  expect(listGifts(services.repository.getSnapshot(), ids)).toMatchObject([{ title: 'Mug' }]);
});

test('the totals count only the current season', async () => {
  const { repository } = await createStartedServices();
  expect(calculateTotals(repository.getSnapshot().summaries)).toMatchObject({
    spentCents: 0,
    plannedCents: 500,
  });
});

test("a past gift's photo survives the cleanup at launch", async () => {
  const { device } = await createStartedServices();
  await launchApp(device);
  expect(device.photos.listNames()).toEqual(['scarf.jpg']);
});

test('a failure at any step of starting a season leaves the data whole', async () => {
  let tablesBefore;
  const stepCount = await failEachStep({
    async prepare() {
      const services = await createTestServices({ people: PEOPLE });
      tablesBefore = services.repository.getSnapshot().tables;
      return services;
    },
    run: (services) => startYear(services, 2027),
    verify: async (services) => expect(await readStoredTables(services)).toEqual(tablesBefore),
  });
  expect(stepCount).toBeGreaterThan(5);
});
