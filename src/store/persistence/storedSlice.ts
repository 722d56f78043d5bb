import { getStoredState } from 'redux-persist';
import { z, type ZodType } from 'zod';
import type { KeyValueStorage } from '../../adapters/types';

/** Raise this with every change to a stored slice's schema, and migrate in `readStoredSlice`. */
export const FORMAT_VERSION = 1;

export type ReadFailureReason = 'unreadable' | 'corrupt' | 'newer_version';

type StoredSlice<State> = { state: State | null } | { failureReason: ReadFailureReason };

const envelopeSchema = z.object({ _persist: z.object({ version: z.int() }) });

function getStorageKey(sliceName: string): string {
  return `persist:${sliceName}`;
}

/** Reads and validates one slice. `state` is null only when the key is confirmed absent. */
export async function readStoredSlice<State>(
  storage: KeyValueStorage,
  sliceName: string,
  schema: ZodType<State>,
): Promise<StoredSlice<State>> {
  let stored: unknown;
  try {
    stored = await getStoredState({ key: sliceName, storage });
  } catch (error) {
    return { failureReason: error instanceof SyntaxError ? 'corrupt' : 'unreadable' };
  }
  if (stored === undefined) {
    return { state: null };
  }
  const version = envelopeSchema.safeParse(stored).data?._persist.version;
  if (version !== undefined && version > FORMAT_VERSION) {
    return { failureReason: 'newer_version' };
  }
  const parsed = schema.safeParse(stored);
  return parsed.success ? { state: parsed.data } : { failureReason: 'corrupt' };
}

/** Removes a slice that failed to load, keeping a copy under another key if it can be read. */
export async function discardStoredSlice(
  storage: KeyValueStorage,
  sliceName: string,
): Promise<void> {
  const key = getStorageKey(sliceName);
  const value = await storage.getItem(key).catch(() => null);
  if (value !== null) {
    await storage.setItem(`discarded:${sliceName}:${Date.now()}`, value);
  }
  await storage.removeItem(key);
}
