import { findLowerBound } from './findLowerBound';

interface JoinedCodes {
  text: string;
  /** For each code, the offset in `text` just past it. */
  endOffsets: number[];
}

function joinCodes(codes: readonly string[]): JoinedCodes {
  let offset = 0;
  return { text: codes.join(''), endOffsets: codes.map(code => (offset += code.length)) };
}

/** Codes that all contain `sharedText`, joined so that one native `indexOf` reads them all. */
export class CodeGroup<Item extends object> {
  /** The item of each code. */
  readonly items: Item[] = [];
  private readonly codes: string[] = [];
  private joinedCodes: JoinedCodes | null = null;

  constructor(readonly sharedText: string) {}

  add(item: Item, code: string): void {
    this.items.push(item);
    this.codes.push(code);
    this.joinedCodes = null;
  }

  /** Removes one code of `item`, which must have one in this group. */
  delete(item: Item): void {
    const index = this.items.indexOf(item);
    this.items.splice(index, 1);
    this.codes.splice(index, 1);
    this.joinedCodes = null;
  }

  /** Visits each code that contains `pattern`, until `visit` returns true. Returns whether it did. */
  visitMatches(pattern: string, visit: (item: Item, code: string) => boolean): boolean {
    const { text, endOffsets } = (this.joinedCodes ??= joinCodes(this.codes));
    let offset = text.indexOf(pattern);
    while (offset >= 0) {
      const index = findLowerBound(endOffsets, offset + 1);
      const item = this.items[index];
      if (item && visit(item, this.codes[index] ?? '')) {
        return true;
      }
      offset = text.indexOf(pattern, endOffsets[index]);
    }
    return false;
  }
}
