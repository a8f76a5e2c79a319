/** Shopping lists by store. */
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { sumPrices } from './budget';
import { groupBy, sortBy } from './collections';

export const NO_STORE_TITLE = 'No store yet';

function createListBuilder(now) {
  const dayStart = startOfDay(now).toISOString();
  const dayEnd = startOfDay(addDays(now, 1)).toISOString();
  const isBoughtToday = ({ status, statusChangedAt }) =>
    status === 'purchased' && statusChangedAt >= dayStart && statusChangedAt < dayEnd;

  return (gifts) => {
    const toBuy = gifts.filter((gift) => gift.status === 'todo');
    return {
      toBuy,
      toBuyCents: sumPrices(toBuy),
      boughtToday: gifts.filter(isBoughtToday),
      checklist: gifts.filter((gift) => gift.status === 'todo' || isBoughtToday(gift)),
      onTheWay: gifts.filter(
        (gift) =>
          gift.status === 'shipping' || (gift.status === 'purchased' && !isBoughtToday(gift)),
      ),
    };
  };
}

/**
 * Builds the list of `storeId`, which is null for gifts with no store. `checklist` holds `toBuy` and
 * `boughtToday` in creation order, so that a gift does not move when it is checked.
 */
export function buildShoppingList(gifts, storeId, now) {
  return createListBuilder(now)(gifts.filter((gift) => gift.storeId === storeId));
}

/**
 * Returns `{ store, ...shoppingList }` for each store with a gift that is neither received nor
 * wrapped, most gifts to buy first. To-do gifts with no store come last, with a null `store`.
 */
export function listShoppingLists({ gifts, stores }, now) {
  const buildList = createListBuilder(now);
  const giftsByStoreId = groupBy(gifts, (gift) => gift.storeId);
  const storeLists = stores
    .map((store) => ({ store, ...buildList(giftsByStoreId.get(store.id) ?? []) }))
    .filter((list) => list.checklist.length + list.onTheWay.length > 0);
  const sortedLists = sortBy(storeLists, (list) => -list.toBuy.length);
  const noStoreList = { store: null, ...buildList(giftsByStoreId.get(null) ?? []) };
  return noStoreList.toBuy.length > 0 ? [...sortedLists, noStoreList] : sortedLists;
}
