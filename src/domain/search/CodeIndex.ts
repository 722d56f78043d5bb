import { CodeGroup } from './CodeGroup';

const THREE_DIGIT_START = /^ \d\d\d/;
const SHORT_NUMBER = /^ \d\d?$/;

/** Returns true to end the iteration. */
type ListVisitor<Item> = (items: readonly Item[]) => boolean;

/** Three digits or else one character, which keeps the groups both small and few. */
function getPrefix(code: string): string {
  return code.slice(0, THREE_DIGIT_START.test(code) ? 4 : 2);
}

/**
 * Finds items by part of a code. Codes are unique, so indexing their trigrams would add half to the
 * time of the whole build, whereas scanning them takes about a millisecond. Each code starts with a
 * space, as does a pattern that must start a code.
 */
export class CodeIndex<Item extends object> {
  private readonly groups: CodeGroup<Item>[] = [];
  private readonly groupsByPrefix = new Map<string, CodeGroup<Item>>();
  /** The matches of the last complete scan, which include those of the next keystroke. */
  private lastMatches: CodeGroup<Item> | null = null;

  add(item: Item, codes: readonly string[]): void {
    codes.forEach(code => this.getGroup(code).add(item, code));
    this.lastMatches = null;
  }

  /** `item` must have been added with `codes`. */
  delete(item: Item, codes: readonly string[]): void {
    codes.forEach(code => this.getGroup(code).delete(item));
    this.lastMatches = null;
  }

  /** Visits, in lists, the items with a code that contains `pattern`. */
  visitItemLists(pattern: string, visit: ListVisitor<Item>): void {
    if (!pattern.startsWith(' ')) {
      this.scanCodes(pattern, visit);
      return;
    }
    const prefixGroup = this.groupsByPrefix.get(getPrefix(pattern));
    const hasEnded = prefixGroup?.visitMatches(pattern, item => visit([item]));
    // One or two digits also start every code of several three-digit groups.
    if (!hasEnded && SHORT_NUMBER.test(pattern)) {
      this.groups.some(
        group =>
          group !== prefixGroup && group.sharedText.startsWith(pattern) && visit(group.items),
      );
    }
  }

  private scanCodes(pattern: string, visit: ListVisitor<Item>): void {
    const { lastMatches } = this;
    const groups =
      lastMatches && pattern.includes(lastMatches.sharedText) ? [lastMatches] : this.groups;
    const matches = new CodeGroup<Item>(pattern);
    const visitMatch = (item: Item, code: string) => {
      matches.add(item, code);
      return visit([item]);
    };
    if (!groups.some(group => group.visitMatches(pattern, visitMatch))) {
      this.lastMatches = matches;
    }
  }

  private getGroup(code: string): CodeGroup<Item> {
    const prefix = getPrefix(code);
    let group = this.groupsByPrefix.get(prefix);
    if (!group) {
      group = new CodeGroup(prefix);
      this.groups.push(group);
      this.groupsByPrefix.set(prefix, group);
    }
    return group;
  }
}
