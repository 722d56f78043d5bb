import type { CashMovement } from '../../src/domain/register/cashMovement';
import type { ShiftReport } from '../../src/domain/register/shiftReport';

export function buildCashMovement(overrides: Partial<CashMovement> = {}): CashMovement {
  return {
    id: 'movement',
    registerSessionId: 'register-session',
    type: 'cash_out',
    amount: 5000,
    reason: 'Safe drop',
    cashierId: 'cashier',
    cashierName: 'Sam Rivera',
    createdAt: '2027-01-04T15:00:00.000Z',
    ...overrides,
  };
}

/** A closed session: a float of 100.00, a cash sale of 19.80, 20.00 in and 50.00 out. */
export function buildShiftReport(overrides: Partial<ShiftReport> = {}): ShiftReport {
  return {
    id: 'register-session',
    cashierId: 'cashier',
    cashierName: 'Sam Rivera',
    deviceId: 'device',
    deviceName: 'Front',
    status: 'closed',
    openedAt: '2027-01-04T09:00:00.000Z',
    closedAt: '2027-01-04T17:00:00.000Z',
    generatedAt: '2027-01-04T17:00:00.000Z',
    openingFloat: 10_000,
    saleCount: 1,
    subtotal: 2000,
    discountTotal: 200,
    feeTotal: 0,
    taxTotal: 180,
    taxes: [{ rate: 0.1, amount: 180 }],
    total: 1980,
    cashReceived: 2000,
    changeGiven: 20,
    cardTotal: 0,
    cashInTotal: 2000,
    cashOutTotal: 5000,
    movements: [
      buildCashMovement({ id: 'in', type: 'cash_in', amount: 2000, reason: 'Coins' }),
      buildCashMovement(),
    ],
    expectedCash: 8980,
    countedCash: 8980,
    ...overrides,
  };
}
