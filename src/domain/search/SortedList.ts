import { findLowerBound } from './findLowerBound';

const MAX_BLOCK_LENGTH = 128;

interface Block<Item> {
  keys: string[];
  items: Item[];
}

/** Items in the order of their unique keys, held in blocks so that an insertion moves few. */
export class SortedList<Item> {
  private readonly lastBlock: Block<Item> = { keys: [], items: [] };
  /** The blocks before `lastBlock`. */
  private readonly blocks: Block<Item>[] = [];
  /** For each of `blocks`, the highest key that belongs in it. */
  private readonly upperBounds: string[] = [];

  add(key: string, item: Item): void {
    const blockIndex = findLowerBound(this.upperBounds, key);
    const { keys, items } = this.blocks[blockIndex] ?? this.lastBlock;
    const index = findLowerBound(keys, key);
    keys.splice(index, 0, key);
    items.splice(index, 0, item);
    if (keys.length > MAX_BLOCK_LENGTH) {
      const halfLength = MAX_BLOCK_LENGTH / 2;
      this.upperBounds.splice(blockIndex, 0, ...keys.slice(halfLength - 1, halfLength));
      const lowerHalf = { keys: keys.splice(0, halfLength), items: items.splice(0, halfLength) };
      this.blocks.splice(blockIndex, 0, lowerHalf);
    }
  }

  delete(key: string): void {
    const { keys, items } = this.blocks[findLowerBound(this.upperBounds, key)] ?? this.lastBlock;
    const index = findLowerBound(keys, key);
    if (keys[index] === key) {
      keys.splice(index, 1);
      items.splice(index, 1);
    }
  }

  /** Visits, in order, the items whose key starts with `prefix`, until `visit` returns true. */
  visitByPrefix(prefix: string, visit: (item: Item) => boolean): void {
    const endKey = `${prefix}\uffff`;
    const startIndex = findLowerBound(this.upperBounds, prefix);
    const endIndex = findLowerBound(this.upperBounds, endKey);
    for (let blockIndex = startIndex; blockIndex <= endIndex; blockIndex++) {
      const { keys, items } = this.blocks[blockIndex] ?? this.lastBlock;
      if (items.slice(findLowerBound(keys, prefix), findLowerBound(keys, endKey)).some(visit)) {
        return;
      }
    }
  }
}
