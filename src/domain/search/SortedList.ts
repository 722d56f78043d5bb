const MAX_BLOCK_LENGTH = 512;

interface Sortable {
  /** Unique within a list. */
  readonly sortKey: string;
}

/** A list in `sortKey` order, held in blocks so that an insertion moves few items. */
export class SortedList<Item extends Sortable> {
  private readonly blocks: Item[][] = [[]];
  /** Separator `i` is above every key of block `i`, and not above any key of the later blocks. */
  private readonly separators: Sortable[] = [];

  add(item: Item): void {
    const { block, blockIndex, itemIndex } = this.findPosition(item.sortKey);
    block.splice(itemIndex, 0, item);
    const middleItem = block[MAX_BLOCK_LENGTH / 2];
    if (middleItem && block.length > MAX_BLOCK_LENGTH) {
      this.blocks.splice(blockIndex + 1, 0, block.splice(MAX_BLOCK_LENGTH / 2));
      this.separators.splice(blockIndex, 0, middleItem);
    }
  }

  delete(item: Item): void {
    const { block, itemIndex } = this.findPosition(item.sortKey);
    if (block[itemIndex] === item) {
      block.splice(itemIndex, 1);
    }
  }

  /** Visits, in order, the items whose key starts with `prefix`, until `visit` returns true. */
  visitByPrefix(prefix: string, visit: (item: Item) => boolean): void {
    const { block, blockIndex, itemIndex } = this.findPosition(prefix);
    const visitItem = (item: Item) => !item.sortKey.startsWith(prefix) || visit(item);
    [block.slice(itemIndex), ...this.blocks.slice(blockIndex + 1)].some(items =>
      items.some(visitItem),
    );
  }

  private findPosition(sortKey: string) {
    const separatorIndex = findLowerBound(this.separators, sortKey);
    const isSeparator = this.separators[separatorIndex]?.sortKey === sortKey;
    const blockIndex = isSeparator ? separatorIndex + 1 : separatorIndex;
    const block = this.blocks[blockIndex] ?? [];
    return { block, blockIndex, itemIndex: findLowerBound(block, sortKey) };
  }
}

/** Returns the index of the first item whose key is not below `sortKey`. */
function findLowerBound(items: readonly Sortable[], sortKey: string): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((items[middle]?.sortKey ?? '') < sortKey) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
