import { z } from 'zod';

/** Every journal write repeats these ids. With more of them, each launch runs a full sync. */
const MAX_STORED_SKIPPED_IDS = 200;

/** What a full sync has returned so far. An interrupted one resumes from its cursor. */
export interface FullSync {
  receivedIds: Set<string>;
}

/** The position of the catalog sync. */
export interface SyncState {
  cursor: string | undefined;
  /** Null once the full sync has completed. */
  fullSync: FullSync | null;
  skippedIds: Set<string>;
  skippedWithoutIdCount: number;
  receivedCount: number;
  /** Whether products were left out because the catalog reached `MAX_PRODUCT_COUNT`. */
  isOverLimit: boolean;
}

/** Returns the state from which a full sync starts. */
export function createSyncState(): SyncState {
  return {
    cursor: undefined,
    fullSync: { receivedIds: new Set() },
    skippedIds: new Set(),
    skippedWithoutIdCount: 0,
    receivedCount: 0,
    isOverLimit: false,
  };
}

/** A stored `SyncState`. The products that are stored with it are at least as new as its cursor. */
export const checkpointSchema = z.object({
  serverId: z.string(),
  cursor: z.string(),
  skippedIds: z.array(z.string()),
  skippedWithoutIdCount: z.int(),
  isOverLimit: z.boolean(),
});

export type Checkpoint = z.infer<typeof checkpointSchema>;

/** Returns null while a relaunch would have to start a full sync. */
export function createCheckpoint(
  syncState: SyncState,
  serverId: string | undefined,
): Checkpoint | null {
  const { cursor, fullSync, skippedIds, skippedWithoutIdCount, isOverLimit } = syncState;
  const canResume = fullSync === null && skippedIds.size <= MAX_STORED_SKIPPED_IDS;
  return canResume && cursor !== undefined && serverId !== undefined
    ? { serverId, cursor, skippedIds: [...skippedIds], skippedWithoutIdCount, isOverLimit }
    : null;
}

export function restoreSyncState({ serverId, skippedIds, ...position }: Checkpoint): SyncState {
  return { ...position, fullSync: null, skippedIds: new Set(skippedIds), receivedCount: 0 };
}
