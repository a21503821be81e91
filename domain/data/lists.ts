export function groupBy<T, K>(items: readonly T[], getKey: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<T extends { id: string }>(items: readonly T[]): Map<string, T> {
  return new Map(items.map((item) => [item.id, item]));
}

export function removeDuplicates<T>(items: readonly T[]): T[] {
  return [...new Set(items)];
}

/** Removes `item` if it is present, and appends it otherwise. */
export function toggleItem<T>(items: readonly T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Returns a sorted copy. Text is in dictionary order, with "Group 2" before "Group 10". */
export function sortBy<T>(
  items: readonly T[],
  getKey: (item: T) => string | number,
  direction: 'asc' | 'desc' = 'asc',
): T[] {
  const sign = direction === 'asc' ? 1 : -1;
  return [...items].sort((left, right) => {
    const [leftKey, rightKey] = [getKey(left), getKey(right)];
    if (typeof leftKey === 'number' && typeof rightKey === 'number') {
      return sign * (leftKey - rightKey);
    }
    return sign * collator.compare(String(leftKey), String(rightKey));
  });
}

/** Returns a copy in which the item at `fromIndex` is at `toIndex`. */
export function moveItem<T>(items: readonly T[], fromIndex: number, toIndex: number): T[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}
