import type { SaleRequest } from '../../../src/api/schemas/sales';
import type { Line } from '../../../src/domain/cart/cart';
import type { Product } from '../../../src/domain/catalog/product';
import type { Customer } from '../../../src/domain/customer/customer';
import type { Sale } from '../../../src/domain/sale/sale';
import { ApiError, HttpError, requireRow } from '../errors';
import type { AttemptOutcome, Device, SaleRecord } from '../state/records';
import type { ServerState } from '../state/serverState';
import { removeHeldCart } from './heldCarts';
import { addSaleToRegister } from './registers';
import { countStockUnits } from './saleLines';
import { validateSale } from './saleValidation';

export function saveStock(state: ServerState, product: Product, stockQty: number): void {
  const { revision } = state.catalog.saveProduct({ ...product, stockQty });
  state.events.publish({ event: 'stock', data: { productId: product.id, stockQty, revision } });
}

export function saveCustomer(state: ServerState, customer: Customer): void {
  state.customers.set(customer.id, customer);
  state.events.publish({ event: 'customer', data: customer });
}

export function saveSale(state: ServerState, record: SaleRecord): void {
  const { sale } = record;
  state.sales.set(sale.id, record);
  state.saleIdsByNumber.set(sale.number, sale.id);
  state.saleNumbersByCart.set(sale.cartId, sale.number);
  addSaleToRegister(state, sale);
}

/** Adds the units of `lines` to the stock, or with a `sign` of -1 deducts them. */
export function adjustStock(state: ServerState, lines: readonly Line[], sign: 1 | -1): void {
  for (const line of lines) {
    const product = state.catalog.getProduct(line.productId);
    const unitCount = product ? countStockUnits(line, product) : 0;
    if (product && unitCount > 0) {
      saveStock(state, product, product.stockQty + sign * unitCount);
    }
  }
}

export function createRejection(cartId: string | null, error: HttpError): AttemptOutcome {
  return { status: 'rejected', cartId, statusCode: error.statusCode, error: error.body };
}

/** Synchronous from validation to the last write, so no other request can interleave. */
function executeAttempt(
  state: ServerState,
  device: Device,
  cartId: string,
  request: SaleRequest,
): AttemptOutcome {
  try {
    const { sale, customer } = validateSale(state, device.id, cartId, request);
    saveSale(state, { sale, request, deviceId: device.id, deviceName: device.name });
    adjustStock(state, sale.lines, -1);
    removeHeldCart(state, cartId);
    if (customer) {
      saveCustomer(state, customer);
    }
    return { status: 'sold', cartId, saleId: sale.id };
  } catch (error) {
    if (error instanceof ApiError) {
      return createRejection(cartId, error);
    }
    throw error;
  }
}

/** Returns the attempt's first outcome, creating it with `createOutcome` when there is none. */
function resolveAttempt(
  state: ServerState,
  attemptId: string,
  createOutcome: () => AttemptOutcome,
): AttemptOutcome {
  const outcome = state.attempts.get(attemptId) ?? createOutcome();
  state.attempts.set(attemptId, outcome);
  return outcome;
}

/** Returns the attempt's sale, or throws its stored rejection. */
export function submitSale(
  state: ServerState,
  device: Device,
  cartId: string,
  request: SaleRequest,
): Sale {
  const { attemptId } = request;
  const outcome = resolveAttempt(state, attemptId, () =>
    executeAttempt(state, device, cartId, request),
  );
  if (outcome.cartId !== null && outcome.cartId !== cartId) {
    throw new ApiError('attempt_reused');
  }
  if (outcome.status === 'rejected') {
    throw new HttpError(outcome.statusCode, { ...outcome.error, attemptId });
  }
  return requireRow(state.sales.get(outcome.saleId)).sale;
}

/** Returns the attempt's sale, or null once the attempt can no longer become one. */
export function cancelAttempt(state: ServerState, attemptId: string): Sale | null {
  const outcome = resolveAttempt(state, attemptId, () =>
    createRejection(null, new ApiError('attempt_cancelled')),
  );
  return outcome.status === 'sold' ? requireRow(state.sales.get(outcome.saleId)).sale : null;
}
