import { removeItem } from './removeItem';

/** Maps a string to a list of strings. A value added twice must be deleted twice. */
export class MultiMap {
  /** Nearly every key has one value, and an array for each would slow the launch by a fifth. */
  private readonly firstValueByKey = new Map<string, string>();
  private readonly otherValuesByKey = new Map<string, string[]>();

  get(key: string): string[] {
    const firstValue = this.firstValueByKey.get(key);
    return firstValue === undefined ? [] : [firstValue, ...(this.otherValuesByKey.get(key) ?? [])];
  }

  add(key: string, value: string): void {
    if (!this.firstValueByKey.has(key)) {
      this.firstValueByKey.set(key, value);
      return;
    }
    const otherValues = this.otherValuesByKey.get(key) ?? [];
    otherValues.push(value);
    this.otherValuesByKey.set(key, otherValues);
  }

  delete(key: string, value: string): void {
    const otherValues = this.otherValuesByKey.get(key) ?? [];
    if (this.firstValueByKey.get(key) === value) {
      const nextValue = otherValues.shift();
      if (nextValue === undefined) {
        this.firstValueByKey.delete(key);
      } else {
        this.firstValueByKey.set(key, nextValue);
      }
    } else {
      removeItem(otherValues, value);
    }
    if (otherValues.length === 0) {
      this.otherValuesByKey.delete(key);
    }
  }
}
