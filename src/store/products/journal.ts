import { z } from 'zod';
import type { Product } from '../../domain/catalog/product';
import type { RecordStorage } from './recordStorage';
import { getShardIndex, SHARD_INDEXES } from './shards';
import { isUsableProduct } from './shardStorage';
import { checkpointSchema } from './syncState';

/*
 * The journal holds the products that changed since the shards were written, in segments of one key
 * each. A segment is one write, so its checkpoint is never stored without the changes that it covers.
 */

const MANIFEST_KEY = 'productManifest';

const manifestSchema = z.object({
  /** Names the segments that apply to the stored shards. */
  generation: z.string(),
  /** The product count of each shard. Null while the shards are being rewritten. */
  shardSizes: z.array(z.int()).nullable(),
  checkpoint: checkpointSchema.nullable(),
});

const segmentSchema = z.object({
  generation: z.string(),
  products: z.custom<Product[]>(value => Array.isArray(value) && value.every(isUsableProduct)),
  removedIds: z.array(z.string()),
  checkpoint: checkpointSchema.nullable(),
});

type Manifest = z.infer<typeof manifestSchema>;
export type Segment = z.infer<typeof segmentSchema>;

export interface Journal {
  /** Undefined when it is unreadable, or was never written. */
  manifest: Manifest | undefined;
  /** Oldest first. */
  segments: Segment[];
  /** False when an unreadable segment ends `segments`. */
  isComplete: boolean;
}

function getSegmentKey(segmentIndex: number): string {
  return `productJournal-${segmentIndex}`;
}

export async function readJournal(records: RecordStorage): Promise<Journal> {
  const manifest = manifestSchema.safeParse(await records.readRecord(MANIFEST_KEY)).data;
  const segments: Segment[] = [];
  for (;;) {
    const record = manifest && (await records.readRecord(getSegmentKey(segments.length)));
    const segment = segmentSchema.safeParse(record).data;
    if (!segment || segment.generation !== manifest?.generation) {
      return { manifest, segments, isComplete: record === undefined || segment !== undefined };
    }
    segments.push(segment);
  }
}

export function writeManifest(records: RecordStorage, manifest: Manifest): Promise<boolean> {
  return records.writeRecord(MANIFEST_KEY, manifest);
}

export function writeSegment(
  records: RecordStorage,
  segmentIndex: number,
  segment: Segment,
): Promise<boolean> {
  return records.writeRecord(getSegmentKey(segmentIndex), segment);
}

/** Only frees space. A segment of an earlier generation is ignored, and later overwritten. */
export async function removeSegments(records: RecordStorage, segmentCount: number): Promise<void> {
  for (let segmentIndex = 0; segmentIndex < segmentCount; segmentIndex++) {
    await records.removeRecord(getSegmentKey(segmentIndex));
  }
}

export function listSegmentIds({ products, removedIds }: Segment): string[] {
  return products.map(({ id }) => id).concat(removedIds);
}

/** Returns, for each shard, the last journaled version of its products. Null is a removal. */
export function groupChangesByShard(segments: Segment[]): Map<string, Product | null>[] {
  const changesByShard = SHARD_INDEXES.map(() => new Map<string, Product | null>());
  for (const { products, removedIds } of segments) {
    products.forEach(product =>
      changesByShard[getShardIndex(product.id)]?.set(product.id, product),
    );
    removedIds.forEach(id => changesByShard[getShardIndex(id)]?.set(id, null));
  }
  return changesByShard;
}

export function applyJournaledChanges(
  products: Product[],
  changes: Map<string, Product | null> | undefined,
): Product[] {
  return changes?.size
    ? products
        .filter(({ id }) => !changes.has(id))
        .concat([...changes.values()].filter(product => product !== null))
    : products;
}
