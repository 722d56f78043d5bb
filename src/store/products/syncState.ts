/** What a full sync has returned so far. An interrupted one resumes from its cursor. */
export interface FullSync {
  receivedIds: Set<string>;
}

/** The position of the catalog sync. It is not stored: each launch starts a full sync. */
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
