import { findRepeatedLine, type Line } from '../../../src/domain/cart/cart';
import type { Product } from '../../../src/domain/catalog/product';
import { hasFeature } from '../../../src/domain/setup/storeProfile';
import { ApiError } from '../errors';
import type { ServerState } from '../state/serverState';

/** Several lines of one product need the sale_details feature. */
export function requireDistinctProducts(state: ServerState, lines: readonly Line[]): void {
  const repeatedLine = findRepeatedLine(lines);
  if (repeatedLine && !hasFeature(state.getStoreProfile(), 'sale_details')) {
    const message = `${repeatedLine.nameSnapshot} is on more than one line.`;
    throw new ApiError('invalid_request', { message });
  }
}

/** The units that `line` takes from the stock of `product`. Stock is not kept by weight. */
export function countStockUnits(line: Line, product: Product): number {
  return product.trackStock && !product.unit && !line.details?.weight ? line.qty : 0;
}
