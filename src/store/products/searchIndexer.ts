import type { Product } from '../../domain/catalog/product';
import { SearchIndex, type SearchOptions } from '../../domain/search/SearchIndex';
import { startBatch } from '../../utils/forEachInBatches';
import { sleep } from '../../utils/sleep';

/** How often search results refresh during a long build. */
const REFRESH_INTERVAL_MS = 250;

interface SearchIndexerOptions {
  getProduct(productId: string): Product | undefined;
  onUpdated(isComplete: boolean): void;
  signal: AbortSignal;
}

export interface ProductSearcher {
  search(options: SearchOptions): string[];
}

export interface SearchIndexer {
  /** Queues products that were added, changed or removed, and starts indexing them in batches. */
  enqueue(productIds: string[]): void;
  waitUntilIdle(): Promise<void>;
  /** Returns the same object until the next `onUpdated`. */
  getSearcher(): ProductSearcher;
}

export function createSearchIndexer(options: SearchIndexerOptions): SearchIndexer {
  const { getProduct, onUpdated, signal } = options;
  const searchIndex = new SearchIndex();
  let pendingIds: string[] = [];
  let indexing: Promise<void> | null = null;

  let searcher: ProductSearcher = { search: searchOptions => searchIndex.search(searchOptions) };

  function publishUpdate(isComplete: boolean): void {
    searcher = { ...searcher };
    onUpdated(isComplete);
  }

  function indexBatch(): void {
    const isBatchOver = startBatch();
    do {
      const id = pendingIds.pop() ?? '';
      const product = getProduct(id);
      if (product) {
        searchIndex.set(product);
      } else {
        searchIndex.delete(id);
      }
    } while (pendingIds.length > 0 && !isBatchOver());
  }

  async function indexPendingProducts(): Promise<void> {
    let nextRefreshTime = 0;
    do {
      await sleep(0);
      if (signal.aborted) {
        return;
      }
      indexBatch();
      if (pendingIds.length > 0 && Date.now() >= nextRefreshTime) {
        nextRefreshTime = Date.now() + REFRESH_INTERVAL_MS;
        publishUpdate(false);
      }
    } while (pendingIds.length > 0);
    indexing = null;
    publishUpdate(true);
  }

  return {
    enqueue(productIds) {
      if (productIds.length > 0) {
        pendingIds = pendingIds.concat(productIds);
        indexing ??= indexPendingProducts();
      }
    },
    waitUntilIdle: () => indexing ?? Promise.resolve(),
    getSearcher: () => searcher,
  };
}
