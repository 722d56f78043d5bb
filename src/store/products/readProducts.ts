import { z } from 'zod';
import { receivedProductSchema } from '../../api/catalogApi';
import { logProblems, readResponse } from '../../api/readResponse';
import { idSchema } from '../../api/schemas/primitives';
import type { Product } from '../../domain/catalog/product';
import { forEachInBatches } from '../../utils/forEachInBatches';
import { selectProductById } from '../slices/productsSlice';
import type { AppThunk, RootState } from '../types';
import type { CatalogSession } from './productCache';

const identitySchema = z.object({ id: idSchema.optional(), sku: idSchema.optional() });

/** Returns the id of an unreadable product. Failing that, its SKU can name a cached one. */
function identifyProduct(
  session: CatalogSession,
  state: RootState,
  item: unknown,
): string | undefined {
  const identity = readResponse(identitySchema, item);
  const { id, sku } = identity.ok ? identity.value : {};
  if (id !== undefined || sku === undefined) {
    return id;
  }
  return session.barcodeIndex
    .findProductIds(sku)
    .find(candidateId => selectProductById(state, candidateId)?.sku === sku);
}

/**
 * Reads the products of a page, and records them in `syncState`. An unreadable one may have a new
 * price, so its cached version is returned as not for sale.
 */
export function readProducts(
  session: CatalogSession,
  items: unknown[],
): AppThunk<Promise<Product[]>> {
  return async (_dispatch, getState, { logError }) => {
    const { syncState } = session;
    const products: Product[] = [];
    const problems: string[] = [];

    function skipProduct(id: string | undefined): void {
      if (id === undefined) {
        syncState.skippedWithoutIdCount += 1;
        return;
      }
      syncState.skippedIds.add(id);
      const cached = selectProductById(getState(), id);
      if (cached) {
        products.push({ ...cached, active: false, isUnreadable: true });
      }
    }

    await forEachInBatches(items, item => {
      const reading = readResponse(receivedProductSchema, item, 'products[]');
      problems.push(...reading.problems);
      if (reading.ok) {
        products.push(reading.value);
        syncState.skippedIds.delete(reading.value.id);
        syncState.fullSync?.receivedIds.add(reading.value.id);
      } else {
        skipProduct(identifyProduct(session, getState(), item));
      }
    });
    logProblems(logError, 'GET /catalog', problems);
    return products;
  };
}
