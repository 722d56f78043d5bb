import { z } from 'zod';
import type { KeyValueStorage } from '../../adapters/types';
import { didSucceed } from '../../utils/didSucceed';
import { parseJson } from '../../utils/parseJson';

/** A shorter field stays in the main key, so that an ordinary sale's step is one write. */
const MAX_INLINE_LENGTH = 256;

/** redux-persist stores each field as JSON text. A part's field names the key that has its text. */
const recordSchema = z.record(z.string(), z.string().or(z.object({ partKey: z.string() })));

interface Part {
  partKey: string;
  text: string;
}

/** By field name. */
type Parts = Map<string, Part>;

/**
 * Stores each long field of `mainKey` that is in `partNames` under a key of its own, which is
 * written only when that field changes. A changed part goes to the other of its two keys, and the
 * write of `mainKey` commits it, so a kill leaves either the whole old value or the whole new one.
 * Calls for `mainKey` must not overlap. Other keys pass through.
 */
export function createSplitStorage(
  storage: KeyValueStorage,
  mainKey: string,
  partNames: readonly string[],
): KeyValueStorage {
  /** The parts that `mainKey` names. Null until it is read, and after a failed write. */
  let storedParts: Parts | null = null;

  /** A corrupt value is returned as it is, and a missing part as empty text, which is corrupt too. */
  async function readValue(): Promise<{ value: string | null; parts: Parts }> {
    const value = await storage.getItem(mainKey);
    const record = recordSchema.safeParse(parseJson(value ?? '')).data ?? {};
    const parts: Parts = new Map();
    for (const [name, field] of Object.entries(record)) {
      if (typeof field !== 'string') {
        const text = (await storage.getItem(field.partKey)) ?? '';
        parts.set(name, { partKey: field.partKey, text });
        record[name] = text;
      }
    }
    storedParts = parts;
    return { value: parts.size > 0 ? JSON.stringify(record) : value, parts };
  }

  async function writePart(name: string, text: string, previous: Part | undefined): Promise<Part> {
    if (text === previous?.text) {
      return previous;
    }
    const firstKey = `${mainKey}:${name}:0`;
    const partKey = previous?.partKey === firstKey ? `${mainKey}:${name}:1` : firstKey;
    await storage.setItem(partKey, text);
    return { partKey, text };
  }

  /** Only frees space: a part that `mainKey` does not name is never read. */
  async function removeReplacedParts(previousParts: Parts, parts: Parts): Promise<void> {
    for (const [name, { partKey }] of previousParts) {
      if (parts.get(name)?.partKey !== partKey) {
        await didSucceed(storage.removeItem(partKey));
      }
    }
  }

  async function writeValue(value: string): Promise<void> {
    const previousParts = storedParts ?? (await readValue()).parts;
    // A rejected write may still have been applied.
    storedParts = null;
    const record: z.infer<typeof recordSchema> = JSON.parse(value);
    const parts: Parts = new Map();
    for (const name of partNames) {
      const text = record[name];
      if (typeof text === 'string' && text.length > MAX_INLINE_LENGTH) {
        const part = await writePart(name, text, previousParts.get(name));
        parts.set(name, part);
        record[name] = { partKey: part.partKey };
      }
    }
    await storage.setItem(mainKey, parts.size > 0 ? JSON.stringify(record) : value);
    storedParts = parts;
    await removeReplacedParts(previousParts, parts);
  }

  async function removeValue(): Promise<void> {
    const previousParts = storedParts ?? new Map();
    storedParts = null;
    await storage.removeItem(mainKey);
    await removeReplacedParts(previousParts, new Map());
  }

  return {
    getItem: async key => (key === mainKey ? (await readValue()).value : storage.getItem(key)),
    setItem: (key, value) => (key === mainKey ? writeValue(value) : storage.setItem(key, value)),
    removeItem: key => (key === mainKey ? removeValue() : storage.removeItem(key)),
  };
}
