import { getStoredState } from 'redux-persist';
import { z, type ZodType } from 'zod';
import type { KeyValueStorage } from '../../adapters/types';
import type { LogError } from '../../domain/diagnostics/errorLog';
import type { StoredSliceName } from '../rootReducer';
import { FORMAT_VERSION, migrateSlice } from './migrations';

export type ReadFailureReason = 'unreadable' | 'corrupt' | 'newer_version';

type StoredSlice<State> = { state: State | null } | { failureReason: ReadFailureReason };

const envelopeSchema = z.object({ _persist: z.object({ version: z.int().min(1) }) });

export function getStorageKey(sliceName: string): string {
  return `persist:${sliceName}`;
}

/** Reads, migrates and validates one slice. `state` is null only when the key is confirmed absent. */
export async function readStoredSlice<State>(
  storage: KeyValueStorage,
  sliceName: StoredSliceName,
  schema: ZodType<State>,
  logError: LogError,
): Promise<StoredSlice<State>> {
  let stored: unknown;
  try {
    stored = await getStoredState({ key: sliceName, storage });
    if (stored === undefined) {
      return { state: null };
    }
    const { version } = envelopeSchema.parse(stored)._persist;
    return version > FORMAT_VERSION
      ? { failureReason: 'newer_version' }
      : { state: schema.parse(migrateSlice(sliceName, stored, version)) };
  } catch (error) {
    logError(`Load ${sliceName}`, error);
    const wasRead = stored !== undefined || error instanceof SyntaxError;
    return { failureReason: wasRead ? 'corrupt' : 'unreadable' };
  }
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
