import { buildShoppingList, listShoppingLists } from './shoppingList';

const STORE = { id: 'target' };

function createGift(status, changedAt = '2026-10-01T12:00', storeId = STORE.id) {
  return { status, storeId, priceCents: 100, statusChangedAt: new Date(changedAt).toISOString() };
}

test('a purchase stays on the checklist to the end of a 25-hour day', () => {
  const gift = createGift('purchased', '2026-11-01T00:10');
  expect(buildShoppingList([gift], STORE.id, new Date('2026-11-01T23:59')).checklist).toEqual([
    gift,
  ]);
});

test('a purchase is on the way from the next local day', () => {
  const gift = createGift('purchased', '2026-12-07T23:59');
  expect(buildShoppingList([gift], STORE.id, new Date('2026-12-08T00:00'))).toMatchObject({
    checklist: [],
    onTheWay: [gift],
  });
});

test.each([
  ['todo', 1],
  ['purchased', 1],
  ['shipping', 1],
  ['received', 0],
  ['wrapped', 0],
])('a store with one %s gift gives %i lists', (status, expectedCount) => {
  const data = { gifts: [createGift(status)], stores: [STORE] };
  expect(listShoppingLists(data, new Date('2026-12-07'))).toHaveLength(expectedCount);
});

test.each([
  ['todo', 1],
  ['purchased', 0],
])('a %s gift with no store gives %i lists', (status, expectedCount) => {
  const data = { gifts: [createGift(status, undefined, null)], stores: [STORE] };
  expect(listShoppingLists(data, new Date('2026-12-07'))).toHaveLength(expectedCount);
});
