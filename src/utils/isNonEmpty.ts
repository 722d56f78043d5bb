export type NonEmptyArray<Item> = [Item, ...Item[]];

export function isNonEmpty<Item>(items: Item[]): items is NonEmptyArray<Item> {
  return items.length > 0;
}
