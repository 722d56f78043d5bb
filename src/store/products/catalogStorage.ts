import type { Product } from '../../domain/catalog/product';
import { createId } from '../../utils/createId';
import {
  applyJournaledChanges,
  groupChangesByShard,
  listSegmentIds,
  readJournal,
  removeSegments,
  writeManifest,
  writeSegment,
} from './journal';
import type { RecordStorage } from './recordStorage';
import { getShardIndex, SHARD_INDEXES, type Shard } from './shards';
import { readShard, writeShard } from './shardStorage';
import type { Checkpoint } from './syncState';

/** The last segment is rewritten until it has this many products, so a write stays near 12 KB. */
const SEGMENT_SIZE = 50;
/** Keeps a segment far below the size limit of a stored value. */
const MAX_CHANGES_PER_SEGMENT = 2_000;
/** A share of the catalog, so that compaction costs the same per change at any catalog size. */
const MAX_JOURNAL_RATIO = 0.1;
const MIN_JOURNAL_CAPACITY = 500;

interface CatalogSnapshot {
  shards: readonly Shard[];
  checkpoint: Checkpoint | null;
}

/** The stored products: 64 shards, and a journal of later changes. Calls must not overlap. */
export interface CatalogStorage {
  /** Passes on each shard's products. Resolves to null unless all that the checkpoint covers loaded. */
  load(
    onShardLoaded: (shardIndex: number, products: Product[]) => void,
  ): Promise<Checkpoint | null>;
  markChanged(productIds: string[]): void;
  markCleared(): void;
  /** Writes what differs from storage, if anything does. Resolves to false when storage fails. */
  save(snapshot: CatalogSnapshot): Promise<boolean>;
}

export function createCatalogStorage(records: RecordStorage): CatalogStorage {
  let generation = createId();
  /** The product ids of each stored segment. */
  let segmentIds: string[][] = [];
  let storedCheckpoint: Checkpoint | null = null;
  let changedIds = new Set<string>();
  /** Whether the journal extends the stored shards. Otherwise the next write is a compaction. */
  let canAppend = false;
  let isCleared = false;
  let hasFailed = false;
  /** What an unfinished compaction has written, so that its retry skips them. */
  let writtenShards = new WeakSet<Shard>();

  function hasJournalCapacity({ shards }: CatalogSnapshot, changeCount: number): boolean {
    const productCount = shards.reduce((count, shard) => count + shard.size, 0);
    const entryCount = segmentIds.reduce((count, ids) => count + ids.length, changeCount);
    const capacity = Math.max(MIN_JOURNAL_CAPACITY, productCount * MAX_JOURNAL_RATIO);
    return changeCount <= MAX_CHANGES_PER_SEGMENT && entryCount <= capacity;
  }

  async function appendChanges(
    { shards, checkpoint }: CatalogSnapshot,
    newIds: Set<string>,
  ): Promise<boolean> {
    const isLastOpen = (segmentIds.at(-1)?.length ?? SEGMENT_SIZE) < SEGMENT_SIZE;
    const segmentIndex = segmentIds.length - (isLastOpen ? 1 : 0);
    const ids = [...new Set([...(segmentIds[segmentIndex] ?? []), ...newIds])];
    segmentIds[segmentIndex] = ids;
    const findProduct = (id: string): Product | undefined => shards[getShardIndex(id)]?.get(id);
    const products = ids.flatMap(id => findProduct(id) ?? []);
    const removedIds = ids.filter(id => !findProduct(id));
    return writeSegment(records, segmentIndex, { generation, products, removedIds, checkpoint });
  }

  async function writeShards(shards: readonly Shard[]): Promise<boolean> {
    for (const [shardIndex, shard] of shards.entries()) {
      if (!writtenShards.has(shard) && (await writeShard(records, shardIndex, shard))) {
        writtenShards.add(shard);
      }
    }
    return shards.every(shard => writtenShards.has(shard));
  }

  /** After a kill between the two manifests, the old journal still applies and a full sync follows. */
  async function compactJournal({ shards, checkpoint }: CatalogSnapshot): Promise<boolean> {
    const manifest = {
      generation: createId(),
      shardSizes: shards.map(({ size }) => size),
      checkpoint,
    };
    const isCompacted =
      (await writeManifest(records, { generation, shardSizes: null, checkpoint: null })) &&
      (await writeShards(shards)) &&
      (await writeManifest(records, manifest));
    if (isCompacted) {
      await removeSegments(records, segmentIds.length);
      generation = manifest.generation;
      segmentIds = [];
      writtenShards = new WeakSet();
    }
    return isCompacted;
  }

  return {
    async load(onShardLoaded) {
      const { manifest, segments, isComplete } = await readJournal(records);
      const changesByShard = groupChangesByShard(segments);
      canAppend = isComplete;
      // Each read yields to the event loop, so one shard is one task.
      for (const shardIndex of SHARD_INDEXES) {
        const products = await readShard(records, shardIndex);
        canAppend &&= products.length === manifest?.shardSizes?.[shardIndex];
        onShardLoaded(shardIndex, applyJournaledChanges(products, changesByShard[shardIndex]));
      }
      generation = manifest?.generation ?? generation;
      segmentIds = segments.map(listSegmentIds);
      storedCheckpoint = (canAppend ? (segments.at(-1) ?? manifest)?.checkpoint : null) ?? null;
      return storedCheckpoint;
    },
    markChanged: productIds => productIds.forEach(id => changedIds.add(id)),
    markCleared() {
      isCleared = true;
    },
    async save(snapshot) {
      const isSameCheckpoint =
        JSON.stringify(snapshot.checkpoint) === JSON.stringify(storedCheckpoint);
      if (isSameCheckpoint && changedIds.size === 0 && !isCleared && !hasFailed) {
        return true;
      }
      if (isCleared) {
        generation = createId();
        writtenShards = new WeakSet();
      }
      const ids = changedIds;
      const shouldAppend = canAppend && !isCleared && hasJournalCapacity(snapshot, ids.size);
      changedIds = new Set();
      isCleared = false;
      storedCheckpoint = snapshot.checkpoint;
      canAppend = await (shouldAppend ? appendChanges(snapshot, ids) : compactJournal(snapshot));
      hasFailed = !canAppend;
      return canAppend;
    },
  };
}
