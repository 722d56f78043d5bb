/** Returns the index of the first of `sortedKeys` that is not below `key`. */
export function findLowerBound<Key extends string | number>(
  sortedKeys: readonly Key[],
  key: Key,
): number {
  let low = 0;
  let high = sortedKeys.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sortedKeys[middle] ?? key) < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
