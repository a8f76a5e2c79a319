/** Store memory and store name look-up. */
import { sortBy } from './collections';
import { toNameKey } from './text';

export const NO_STORE_LABEL = 'No store';

/**
 * Returns the stores that a picker offers: most recently chosen first, then in the given order.
 * A hidden store is offered only if it is `currentStoreId`.
 */
export function listStoreChoices(stores, currentStoreId = null) {
  const choices = stores.filter((store) => !store.hidden || store.id === currentStoreId);
  return sortBy(choices, (store) => -store.useOrder);
}

/** Returns the store id for a new gift, or null. A hidden store is never the default. */
export function getDefaultStoreId({ settings, storesById }) {
  const store = storesById.get(settings.lastStoreId);
  return store && !store.hidden ? store.id : null;
}

export function getStoreName(storeId, storesById) {
  return storesById.get(storeId)?.name ?? NO_STORE_LABEL;
}

export function findStoreByName(stores, name) {
  const nameKey = toNameKey(name);
  return stores.find((store) => store.nameKey === nameKey);
}
