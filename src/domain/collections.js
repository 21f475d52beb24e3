/** Returns a Map from each key to its items, both in input order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns a copy in ascending order of a number or string key. */
export function sortBy(items, getKey) {
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort(
      (first, second) =>
        Number(first.key > second.key) - Number(first.key < second.key),
    )
    .map(({ item }) => item);
}

export function replaceItem(items, targetIndex, newItem) {
  return items.map((item, index) => (index === targetIndex ? newItem : item));
}

export function removeItem(items, targetIndex) {
  return items.filter((_, index) => index !== targetIndex);
}
