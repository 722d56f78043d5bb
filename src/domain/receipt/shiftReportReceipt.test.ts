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
