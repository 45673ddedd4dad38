export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function listUnique(values) {
  return [...new Set(values)];
}

/** Returns the groups of `items` with equal keys, in order of first appearance. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return [...groups.values()];
}

/** Returns a copy sorted ascending by each key in turn. Strings compare by code unit, so the locale has no effect. */
export function sortBy(items, ...keyGetters) {
  return [...items].sort((left, right) => {
    for (const getKey of keyGetters) {
      const leftKey = getKey(left);
      const rightKey = getKey(right);
      if (leftKey !== rightKey) return leftKey < rightKey ? -1 : 1;
    }
    return 0;
  });
}

export function hasOverlap(leftValues, rightValues) {
  return leftValues.some(value => rightValues.includes(value));
}

/** Groups items that share any key, directly or through other items (connected components). */
export function groupBySharedKeys(items, listKeys) {
  let groups = [];
  for (const item of items) {
    const keys = listKeys(item);
    const linked = groups.filter(group => hasOverlap(group.keys, keys));
    groups = [
      ...groups.filter(group => !linked.includes(group)),
      {
        keys: listUnique([
          ...linked.flatMap(group => group.keys),
          ...keys,
        ]).sort(),
        items: [...linked.flatMap(group => group.items), item],
      },
    ];
  }
  return groups;
}
