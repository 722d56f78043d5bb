import { buildCashMovement, buildShiftReport } from '../../../tests/support/buildShiftReport';
import type { ShiftReport } from '../register/shiftReport';
import { buildShiftReportReceipt } from './shiftReportReceipt';

function buildLines(overrides: Partial<ShiftReport> = {}): string[] {
  const { rows } = buildShiftReportReceipt({
    report: buildShiftReport(overrides),
    storeProfile: { name: 'Corner Market' },
  });
  return rows.flatMap(row => {
    if (row.kind === 'value') {
      return `${row.label}: ${row.value}`;
    }
    return 'text' in row ? row.text : [];
  });
}

test('lists the sales and payment totals', () => {
  expect(buildLines()).toEqual(
    expect.arrayContaining([
      'Gross sales: $20.00',
      'Discounts: -$2.00',
      'Fees: $0.00',
      'Tax 10%: $1.80',
      'Total sales: $19.80',
      'Cash: $19.80',
      'Card: $0.00',
    ]),
  );
});

test('labels the tax of tax-inclusive sales as included, although the store now adds tax', () => {
  expect(buildLines({ total: 1800 })).toContain('Included tax 10%: $1.80');
});

test('deducts the included tax of a shift with both tax modes, so that the rows add up', () => {
  expect(buildLines({ total: 1900 })).toEqual(
    expect.arrayContaining([
      'Tax 10%: $1.80',
      'Tax already in prices: -$0.80',
      'Total sales: $19.00',
    ]),
  );
});

test('ends with the reconciliation of the drawer', () => {
  expect(buildLines().slice(-7)).toEqual([
    'Opening float: $100.00',
    'Cash sales: $19.80',
    'Cash in: $20.00',
    'Cash out: -$50.00',
    'Expected cash: $89.80',
    'Counted cash: $89.80',
    'Difference: $0.00',
  ]);
});

test.each([
  [9000, 'Difference (over): $0.20'],
  [0, 'Difference (short): -$89.80'],
])('reports a count of %i cents as "%s"', (countedCash, expectedLine) => {
  expect(buildLines({ countedCash }).at(-1)).toBe(expectedLine);
});

test('lists a movement with its reason and approver', () => {
  const movement = buildCashMovement({
    type: 'drawer_open',
    amount: 0,
    reason: 'Jam',
    managerName: 'Lee',
  });

  expect(buildLines({ movements: [movement] })).toEqual(
    expect.arrayContaining(['Open drawer: No sale', 'Jam', 'By Sam Rivera', 'Approved by Lee']),
  );
});

test('omits the movements section when there are none', () => {
  expect(buildLines({ movements: [] })).not.toContain('CASH MOVEMENTS');
});

test('marks an open session as mid-shift and shows no count', () => {
  const lines = buildLines({ status: 'open', closedAt: null, countedCash: null });

  expect(lines).toContain('Mid-shift: register still open');
  expect(lines.at(-1)).toBe('Expected cash: $89.80');
});

test('takes refunds out of the net sales, the payments and the drawer', () => {
  const lines = buildLines({ refundCount: 1, refundTotal: 990, cashRefunded: 990 });

  expect(lines).toEqual(
    expect.arrayContaining([
      'Refunds: -$9.90',
      'Net sales: $9.90',
      'Cash: $9.90',
      'Cash refunds: -$9.90',
    ]),
  );
});

test('lists the average sale, the price changes and the rounding', () => {
  const lines = buildLines({
    saleCount: 4,
    priceChanges: { count: 1, amount: 50 },
    cashRounding: 2,
  });

  expect(lines).toEqual(
    expect.arrayContaining([
      'Average sale: $4.95',
      'Price changes: -$0.50',
      'Cash rounding: $0.02',
    ]),
  );
});

test('lists the rounding of refunds, so that the payments add up to the net sales', () => {
  const lines = buildLines({ refundTotal: 982, cashRefunded: 980, cardRefunded: 0 });

  expect(lines).toContain('Refund rounding: $0.02');
});

test('lists the sales of each hour', () => {
  const salesByHour = [{ startsAt: new Date(2027, 0, 4, 14).toISOString(), total: 1980 }];

  expect(buildLines({ salesByHour })).toContain('2 PM: $19.80');
});

test('lists the figures of each cashier', () => {
  const cashiers = [
    { cashierId: 'priya', cashierName: 'Priya Nair', clearedCarts: { count: 1, amount: 2500 } },
  ];

  expect(buildLines({ cashiers })).toEqual(
    expect.arrayContaining(['Priya Nair: ', 'Cleared carts: 1 · $25.00']),
  );
});

test('lists an earlier count with its cashier', () => {
  const createdAt = new Date(2027, 0, 4, 16, 55).toISOString();

  const lines = buildLines({
    earlierCounts: [{ amount: 1, cashierName: 'Priya Nair', createdAt }],
  });

  expect(lines).toEqual(expect.arrayContaining(['Jan 4, 2027 4:55 PM: $0.01', 'By Priya Nair']));
});

test.each(['SALES BY HOUR', 'BY CASHIER', 'EARLIER COUNTS'])(
  'omits %s when the server does not send it',
  title => {
    expect(buildLines()).not.toContain(title);
  },
);

test('names who closed the register', () => {
  expect(buildLines({ closedByName: 'Priya Nair' })).toContain('Closed by: Priya Nair');
});

test('follows the difference with its note and its manager', () => {
  const lines = buildLines({
    countedCash: 0,
    differenceNote: 'Bank run',
    differenceManagerName: 'Lee',
  });

  expect(lines.slice(-3)).toEqual(['Difference (short): -$89.80', 'Bank run', 'Approved by Lee']);
});
