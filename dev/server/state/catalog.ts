import { randomUUID } from 'node:crypto';
import {
  CATALOG_PAGE_SIZE,
  productSchema,
  type CatalogPage,
} from '../../../src/api/schemas/catalog';
import type { Product } from '../../../src/domain/catalog/product';
import type { ProductFixture } from '../../fixtures';
import { ApiError } from '../errors';
import type { Journal } from './journal';

const SEED_UPDATED_AT = '2026-01-05T09:00:00.000Z';

/** Seeds take the revisions up to this one, so stored changes sort after those of any catalog. */
const LAST_SEED_REVISION = 1_000_000;

interface ProductVersion {
  id: string;
  revision: number;
  /** null for a deleted product. */
  product: Product | null;
  isSeeded: boolean;
}

type ProductPage = Pick<CatalogPage, 'products' | 'deletedProductIds' | 'cursor' | 'hasMore'>;

export interface Catalog {
  getProduct(id: string): Product | undefined;
  listProducts(): Product[];
  saveProduct(fields: ProductFixture): Product;
  deleteProduct(id: string): void;
  readPage(cursor: string | undefined): ProductPage;
  expireCursors(): void;
}

/** Returns the index of the first of the sorted `versions` whose revision is above `revision`. */
function findIndexAfter(versions: readonly ProductVersion[], revision: number): number {
  let low = 0;
  let high = versions.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((versions[middle]?.revision ?? Infinity) > revision) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

export function createCatalog(journal: Journal, seeds: readonly ProductFixture[]): Catalog {
  const latestVersions = new Map<string, ProductVersion>();
  seeds.forEach((seed, index) => {
    const revision = index + 1;
    const product = { ...seed, updatedAt: SEED_UPDATED_AT, revision };
    latestVersions.set(seed.id, { id: seed.id, revision, product, isSeeded: true });
  });

  const changes = journal.createTable<ProductVersion>('productChanges');
  let lastRevision = LAST_SEED_REVISION;
  for (const change of changes.list()) {
    lastRevision = Math.max(lastRevision, change.revision);
    // A change to a product of another catalog file is ignored.
    if (!change.isSeeded || latestVersions.has(change.id)) {
      latestVersions.set(change.id, change);
    }
  }

  /** Sorted by revision. It also holds superseded versions until `recordVersion` prunes them. */
  let versionLog = Array.from(latestVersions.values()).sort((a, b) => a.revision - b.revision);
  /** Not stored: the seeds may differ on the next launch, which must expire every cursor. */
  let cursorEpoch = randomUUID();

  function isLatest(version: ProductVersion): boolean {
    return latestVersions.get(version.id) === version;
  }

  function recordVersion(id: string, product: Product | null): void {
    lastRevision += 1;
    const isSeeded = latestVersions.get(id)?.isSeeded ?? false;
    const version = { id, revision: lastRevision, product, isSeeded };
    changes.set(id, version);
    latestVersions.set(id, version);
    versionLog.push(version);
    if (versionLog.length > 2 * latestVersions.size) {
      versionLog = versionLog.filter(isLatest);
    }
  }

  function parseCursor(cursor: string): number {
    const [, epoch, revision] = /^(.+)_(\d+)$/.exec(cursor) ?? [];
    if (epoch !== cursorEpoch) {
      throw new ApiError('cursor_expired');
    }
    return Number(revision);
  }

  function readPage(cursor: string | undefined): ProductPage {
    const startRevision = cursor ? parseCursor(cursor) : 0;
    const versions: ProductVersion[] = [];
    let index = findIndexAfter(versionLog, startRevision);
    for (; index < versionLog.length && versions.length < CATALOG_PAGE_SIZE; index += 1) {
      const version = versionLog[index];
      if (version && isLatest(version)) {
        versions.push(version);
      }
    }
    return {
      products: versions.flatMap(({ product }) => product ?? []),
      deletedProductIds: versions.filter(({ product }) => !product).map(({ id }) => id),
      cursor: `${cursorEpoch}_${versions.at(-1)?.revision ?? startRevision}`,
      hasMore: index < versionLog.length,
    };
  }

  return {
    getProduct: id => latestVersions.get(id)?.product ?? undefined,
    listProducts: () => Array.from(latestVersions.values()).flatMap(({ product }) => product ?? []),
    saveProduct(fields) {
      const updatedAt = new Date().toISOString();
      const product = productSchema.parse({ ...fields, updatedAt, revision: lastRevision + 1 });
      recordVersion(product.id, product);
      return product;
    },
    deleteProduct: id => recordVersion(id, null),
    readPage,
    expireCursors() {
      cursorEpoch = randomUUID();
    },
  };
}
