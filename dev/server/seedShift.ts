import dayjs from 'dayjs';
import { randomUUID } from 'node:crypto';
import type { AuditDetails } from '../../src/domain/audit/auditEvent';
import type { Cashier } from '../../src/domain/auth/cashier';
import { calculateRefund, getPaidOutAmount } from '../../src/domain/refund/calculateRefund';
import { getRefundBasis, getUnrefunded } from '../../src/domain/refund/refundBasis';
import type { Sale } from '../../src/domain/sale/sale';
import { CASHIER, MANAGER, SECOND_CASHIER } from '../fixtures';
import { requireRow } from './errors';
import { grantApproval } from './rules/approvals';
import { recordRefund } from './rules/refunds';
import { saveSale } from './rules/sales';
import { validateSale } from './rules/saleValidation';
import { buildSampleRequest } from './seedSales';
import type { RegisterRecord, SaleRecord } from './state/records';
import type { ServerState } from './state/serverState';

/** The last is the hour before the current one. */
const SALE_COUNTS_BY_HOUR = [3, 6, 9, 7, 11, 17, 15, 9, 8, 11];
const PRICE_CHANGE_INTERVAL = 31;
const PRICE_REDUCTION = 50;
/** These sample sales have no customer, so their refunds move no points. */
const REFUNDED_SALE_INDEXES = [10, 44, 73];

const EVENTS: (AuditDetails & { cashier: Cashier; wasLocked?: boolean })[] = [
  { cashier: CASHIER, type: 'line_removed', amount: 1000, description: 'Canvas Tote Bag' },
  {
    cashier: SECOND_CASHIER,
    type: 'qty_reduced',
    amount: 698,
    qty: 2,
    description: 'Lemon Dish Soap',
  },
  { cashier: CASHIER, type: 'cart_cleared', amount: 650, description: '2 × Birthday Card' },
  { cashier: SECOND_CASHIER, type: 'tender_removed', amount: 2500, description: 'Cash' },
  {
    cashier: SECOND_CASHIER,
    type: 'cart_cleared',
    amount: 2500,
    description: '2 × Canvas Tote Bag, Lemon Dish Soap',
  },
  { cashier: CASHIER, type: 'scan_skipped', amount: 0, description: 'Code ending in 1452' },
  { cashier: SECOND_CASHIER, type: 'hold_deleted', amount: 1275, description: 'Pumpkin Pie' },
  {
    cashier: SECOND_CASHIER,
    type: 'cart_cleared',
    amount: 1100,
    description: 'Canvas Tote Bag',
    wasLocked: true,
  },
  { cashier: SECOND_CASHIER, type: 'cash_counted', amount: 1, description: '' },
];

/** Marks the first line as sold below a higher list price, which leaves the totals as they are. */
function addPriceChange(sale: Sale): Sale {
  const lines = sale.lines.map((line, index) => {
    const priceChange = { listPrice: line.unitPrice + PRICE_REDUCTION, reason: 'Damaged' };
    return index === 0 ? { ...line, details: { priceChange } } : line;
  });
  return { ...sale, lines };
}

function refundSale(state: ServerState, { sale, request, deviceId }: SaleRecord): void {
  const basis = requireRow(getRefundBasis(sale) ?? undefined);
  const selection = getUnrefunded(basis);
  const amounts = calculateRefund(basis, selection);
  const attemptId = randomUUID();
  const subject = { approvalType: 'refund', attemptId, amount: getPaidOutAmount(amounts) } as const;
  recordRefund(state, deviceId, {
    attemptId,
    cashierId: request.cashierId,
    registerSessionId: sale.registerSessionId,
    approvalId: grantApproval(state, subject, MANAGER),
    reason: 'Changed mind',
    isRestocked: false,
    source: { type: 'sale', saleId: sale.id, previousRefundCount: 0, ...selection },
    amounts,
  });
}

/** Backdates the open register session `register`, and gives it a day of sales and audit events. */
export function seedShift(state: ServerState, register: RegisterRecord): void {
  const { id: registerSessionId, deviceId } = register;
  const deviceName = state.devices.get(deviceId)?.name ?? '';
  const start = dayjs().startOf('hour').subtract(SALE_COUNTS_BY_HOUR.length, 'hour');
  const getTime = (hours: number): string => start.add(hours * 3600, 'second').toISOString();
  state.registers.set(registerSessionId, { ...register, openedAt: start.toISOString() });

  const saleTimes = SALE_COUNTS_BY_HOUR.flatMap((length, hour) =>
    Array.from({ length }, (_, index) => getTime(hour + (index + 0.5) / length)),
  );
  saleTimes.forEach((createdAt, index) => {
    const request = buildSampleRequest(state, registerSessionId, index);
    const sale = { ...validateSale(state, deviceId, randomUUID(), request).sale, createdAt };
    const hasPriceChange = index % PRICE_CHANGE_INTERVAL === 2;
    const record = {
      deviceId,
      deviceName,
      request,
      sale: hasPriceChange ? addPriceChange(sale) : sale,
    };
    saveSale(state, record);
    if (REFUNDED_SALE_INDEXES.includes(index)) {
      refundSale(state, record);
    }
  });

  EVENTS.forEach(({ cashier, wasLocked = false, ...details }, index) => {
    const id = randomUUID();
    const origin = {
      registerSessionId,
      cashierId: cashier.id,
      cashierName: cashier.name,
      wasLocked,
    };
    state.auditEvents.set(id, {
      ...details,
      ...origin,
      id,
      createdAt: getTime(index * 1.07 + 0.7),
    });
  });
}
