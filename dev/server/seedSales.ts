import { randomUUID } from 'node:crypto';
import { toWireTotals } from '../../src/api/mappers';
import type { SaleRequest } from '../../src/api/schemas/sales';
import { createCardTender, createCashTender } from '../../src/domain/payment/tender';
import { calculateTotals } from '../../src/domain/pricing/pricing';
import { CASHIER, PRODUCTS, SECOND_CASHIER } from '../fixtures';
import { closeRegister, openRegister, requireRegister } from './rules/registers';
import { saveSale } from './rules/sales';
import { validateSale } from './rules/saleValidation';
import type { ServerState } from './state/serverState';

const DEVICE = { deviceId: 'seeded-device', deviceName: 'Front counter' };
const SALE_INTERVAL_MS = 4 * 60_000;

const PLAIN_PRODUCTS = PRODUCTS.filter(
  ({ unit, isOpenPrice, minimumAge, depositProductId, isExemptFromRules }) =>
    !(unit || isOpenPrice || minimumAge || depositProductId || isExemptFromRules),
);

export function buildSampleRequest(
  state: ServerState,
  registerSessionId: string,
  index: number,
): SaleRequest {
  const startIndex = (index * 7) % PLAIN_PRODUCTS.length;
  const lines = PLAIN_PRODUCTS.slice(startIndex, startIndex + 1 + (index % 4)).map(
    (product, offset) => ({
      productId: product.id,
      nameSnapshot: product.name,
      unitPrice: product.price,
      taxRate: product.taxRate,
      qty: 1 + ((index + offset) % 3),
    }),
  );
  const totals = toWireTotals(calculateTotals({ lines, rules: [] }));
  const customers = state.customers.list();
  return {
    attemptId: randomUUID(),
    cashierId: index % 5 < 3 ? CASHIER.id : SECOND_CASHIER.id,
    registerSessionId,
    customerId: index % 3 === 0 ? customers[index % customers.length]?.id : undefined,
    lines,
    rules: [],
    approvals: [],
    totals,
    tenders: [index % 2 === 0 ? createCashTender(totals.total) : createCardTender(totals.total)],
  };
}

/** Records past sales in a closed register session of another device. Stock and points stay. */
export function seedSales(state: ServerState, saleCount: number): void {
  const { deviceId } = DEVICE;
  const { id } = openRegister(state, {
    id: randomUUID(),
    deviceId,
    cashier: CASHIER,
    openingFloat: 0,
  });
  const startTimeMs = Date.now() - saleCount * SALE_INTERVAL_MS;
  for (let index = 0; index < saleCount; index += 1) {
    const request = buildSampleRequest(state, id, index);
    const { sale } = validateSale(state, deviceId, randomUUID(), request);
    const createdAt = new Date(startTimeMs + index * SALE_INTERVAL_MS).toISOString();
    saveSale(state, { ...DEVICE, request, sale: { ...sale, createdAt } });
  }
  closeRegister(state, requireRegister(state, deviceId, id), null);
}
