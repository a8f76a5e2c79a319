/** Write operations on stores. */
import { listIds } from '@/domain/collections';
import { UserError } from '@/domain/errors';
import { rankTones } from '@/domain/tones';
import { findStoreByName } from '@/domain/stores';
import { toNameKey } from '@/domain/text';
import { updateSettings } from './settings';
import { createId, updateRows, upsertRows } from './tables';

/** Returns a row for each of `names`, with the tones that `existingStores` use least. */
export function buildStoreRows(names, { isPreset, existingStores }) {
  const tones = rankTones(existingStores);
  return names.map((name, index) => ({
    id: createId(),
    name,
    nameKey: toNameKey(name),
    isPreset,
    hidden: false,
    tone: tones[index % tones.length],
    useOrder: 0,
  }));
}

function assertUniqueName(transaction, name, storeId) {
  const store = findStoreByName(transaction.data.stores, name);
  if (store && store.id !== storeId) {
    throw new UserError(`There is already a store called “${store.name}”.`);
  }
}

/** Returns the store id for each of `names`, and creates a custom store for each unknown name. */
export async function findOrCreateStores(transaction, { names }) {
  const existingStores = transaction.data.stores;
  const storesByKey = new Map(existingStores.map((store) => [store.nameKey, store]));
  const candidates = buildStoreRows(names, { isPreset: false, existingStores });
  const newRows = [];
  for (const candidate of candidates) {
    if (storesByKey.has(candidate.nameKey)) continue;
    storesByKey.set(candidate.nameKey, candidate);
    newRows.push(candidate);
  }
  await upsertRows(transaction, 'stores', newRows);
  return listIds(candidates.map((candidate) => storesByKey.get(candidate.nameKey)));
}

/** Creates a custom store and returns its id. */
export async function createStore(transaction, { name }) {
  assertUniqueName(transaction, name);
  const [storeId] = await findOrCreateStores(transaction, { names: [name] });
  return storeId;
}

export async function renameStore(transaction, { storeId, name }) {
  assertUniqueName(transaction, name, storeId);
  await updateRows(transaction, 'stores', [storeId], { name, nameKey: toNameKey(name) });
}

export async function setStoreHidden(transaction, { storeId, hidden }) {
  await updateRows(transaction, 'stores', [storeId], { hidden });
}

/** Deletes a custom store. The foreign keys clear it from gifts and from the store memory. */
export async function deleteStore(transaction, { storeId }) {
  await transaction.run('DELETE FROM stores WHERE id = ? AND NOT isPreset', [storeId]);
}

/** Makes `storeId`, which may be null, the default for new gifts and the first in pickers. */
export async function rememberStore(transaction, storeId) {
  if (transaction.data.settings.lastStoreId === storeId) return;
  await updateSettings(transaction, { lastStoreId: storeId });
  await transaction.run(
    'UPDATE stores SET useOrder = (SELECT max(useOrder) + 1 FROM stores) WHERE id = ?',
    [storeId],
  );
}
