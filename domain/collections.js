/** Collection helpers. */

/** Returns a Map from each `getKey(item)` to its items, in their original order. */
export function groupBy(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    const keyItems = itemsByKey.get(key);
    if (keyItems) keyItems.push(item);
    else itemsByKey.set(key, [item]);
  }
  return itemsByKey;
}

/** Returns a Map from id to record. */
export function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

export function listIds(records) {
  return records.map((record) => record.id);
}

/** Returns a copy of `items` in ascending order of `getKey(item)`, a string or a number. */
export function sortBy(items, getKey) {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ item }) => item);
}

/** Returns a copy of `set` without `values` if it has them all, and otherwise with them. */
export function toggleValues(set, values) {
  const shouldDelete = values.every((value) => set.has(value));
  const nextSet = new Set(set);
  for (const value of values) {
    if (shouldDelete) nextSet.delete(value);
    else nextSet.add(value);
  }
  return nextSet;
}

/**
 * Caches `compute(key)`. With the default WeakMap, `key` is an immutable object; pass a Map for a
 * small set of strings.
 */
export function memoize(compute, cache = new WeakMap()) {
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key);
  };
}
