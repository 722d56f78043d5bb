import { removeItem } from './removeItem';

const NO_VALUES: readonly never[] = [];

/** Maps a string to a list of values, in insertion order. */
export class MultiMap<Value> {
  private readonly valuesByKey = new Map<string, Value[]>();

  get(key: string): readonly Value[] {
    return this.valuesByKey.get(key) ?? NO_VALUES;
  }

  /** Adds `value` to each of `keys`. A repeated key gets it once. */
  addToAll(keys: readonly string[], value: Value): void {
    for (const key of keys) {
      const values = this.valuesByKey.get(key);
      if (!values) {
        this.valuesByKey.set(key, [value]);
      } else if (values[values.length - 1] !== value) {
        values.push(value);
      }
    }
  }

  delete(key: string, value: Value): void {
    const values = this.valuesByKey.get(key) ?? [];
    removeItem(values, value);
    if (values.length === 0) {
      this.valuesByKey.delete(key);
    }
  }
}
