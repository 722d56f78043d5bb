import { buildCartLine, buildSale } from '../../../tests/support/builders';
import { buildReceipt, type ReceiptRow } from './receipt';
import type { Sale } from '../sale/sale';
import type { StoreProfile } from '../setup/storeProfile';

function buildRows(
  sale: Partial<Sale>,
  profile: Partial<StoreProfile> = {},
  isCopy = false,
): ReceiptRow[] {
  const storeProfile = { name: 'Corner Market', ...profile };
  return buildReceipt({ sale: buildSale(sale), storeProfile, isCopy }).rows;
}

function getValues(rows: ReceiptRow[]): Record<string, string> {
  return Object.fromEntries(
    rows.flatMap(row => (row.kind === 'value' ? [[row.label, row.value]] : [])),
  );
}

function getTexts(rows: ReceiptRow[]): string[] {
  return rows.flatMap(row => ('text' in row ? [row.text] : []));
}

test('identifies the sale by number, time, cashier and customer', () => {
  const rows = buildRows({
    createdAt: new Date(2027, 0, 4, 14, 41).toISOString(),
    customerName: 'Ana',
  });

  expect(getValues(rows)).toMatchObject({
    Sale: '#1042',
    Date: 'Jan 4, 2027 2:41 PM',
    Cashier: 'Sam Rivera',
    Customer: 'Ana',
  });
});

test('keeps the line breaks of the header and footer', () => {
  const rows = buildRows(
    {},
    { receiptHeader: '12 Main St\r\n555-0100', receiptFooter: 'Thanks!\n' },
  );

  expect(getTexts(rows)).toEqual(['Corner Market', '12 Main St', '555-0100', 'Thanks!']);
});

test('shows the quantity and unit price of a line with several units', () => {
  const rows = buildRows(
    { lines: [buildCartLine({ qty: 3, unitPrice: 350 })] },
    { currencySymbol: '€' },
  );

  expect(getValues(rows).Tea).toBe('€10.50');
  expect(getTexts(rows)).toContain('3 x €3.50');
});

test('lists each adjustment with its sign and each tax with its rate', () => {
  const rows = buildRows({
    adjustments: [
      { id: 'a', kind: 'discount', name: 'Staff', amount: 100 },
      { id: 'b', kind: 'reward', name: '$5 off', amount: 500 },
      { id: 'c', kind: 'fee', name: 'Delivery', amount: 300 },
    ],
    taxes: [{ rate: 0.0725, amount: 29 }],
  });

  expect(getValues(rows)).toMatchObject({
    Staff: '-$1.00',
    'Reward: $5 off': '-$5.00',
    Delivery: '$3.00',
    'Tax 7.25%': '$0.29',
  });
});

test('shows the card reference, the cash handed over and the change of a split payment', () => {
  const rows = buildRows({
    tenders: [
      { method: 'card', amount: 1000, reference: 'A17' },
      { method: 'cash', amount: 980, tendered: 2000 },
    ],
    changeDue: 1020,
  });

  expect(getValues(rows)).toMatchObject({ Card: '$10.00', Cash: '$20.00', Change: '$10.20' });
  expect(getTexts(rows)).toContain('Ref A17');
});

test('omits the change of a card payment', () => {
  const rows = buildRows({ tenders: [{ method: 'card', amount: 1000 }] });

  expect(getValues(rows)).not.toHaveProperty('Change');
});

test('shows the savings and the points earned', () => {
  const rows = buildRows({ discountTotal: 200, pointsEarned: 19 });

  expect(getTexts(rows)).toEqual(['Corner Market', 'You saved $2.00', 'Points earned: 19']);
});

describe('the savings of a sale with a price change', () => {
  const details = { priceChange: { listPrice: 429, reason: 'Shelf price' } };

  test('add the reduction of each unit to the discounts', () => {
    const lines = [buildCartLine({ unitPrice: 343, qty: 2, details })];

    const rows = buildRows({ lines, discountTotal: 200 });

    expect(getTexts(rows)).toContain('You saved $3.72');
  });

  test('are omitted when the price was raised', () => {
    const lines = [buildCartLine({ unitPrice: 500, details })];

    const rows = buildRows({ lines, discountTotal: 0 });

    expect(getTexts(rows).join()).not.toContain('You saved');
  });
});

test('marks a copy', () => {
  expect(getTexts(buildRows({}, {}, true))).toContain('*** COPY ***');
});

test('ends with a barcode of the sale number when the server lists recent_sales', () => {
  const rows = buildRows({}, { features: ['recent_sales'] });

  expect(rows.at(-1)).toEqual({ kind: 'barcode', value: '1042' });
});

test.each([
  ['the server does not list recent_sales', '1042', []],
  ['the number exceeds 14 characters', '123456789012345', ['recent_sales']],
  ['the number contains a barcode control code', '{C12', ['recent_sales']],
  ['the number ends with a line feed', '1042\n', ['recent_sales']],
])('omits the barcode when %s', (_condition, number, features) => {
  const rows = buildRows({ number }, { features });

  expect(rows.map(row => row.kind)).not.toContain('barcode');
});

describe('with tax-inclusive prices', () => {
  const totals = { subtotal: 3_115, discountTotal: 0, feeTotal: 0, taxTotal: 532, total: 3_115 };

  test('shows the net and the tax at each rate', () => {
    const taxes = [
      { rate: 0.1, amount: 11, net: 114 },
      { rate: 0.22, amount: 521, net: 2_369 },
    ];

    const rows = buildRows({ ...totals, taxes });

    expect(getValues(rows)).toMatchObject({
      'Net 0%': '$1.00',
      'Net 10%': '$1.14',
      'Tax 10%': '$0.11',
      'Net 22%': '$23.69',
      'Tax 22%': '$5.21',
    });
  });

  test('shows no net that the server did not state', () => {
    const rows = buildRows({ ...totals, taxes: [{ rate: 0.22, amount: 532 }] });

    expect(Object.keys(getValues(rows)).filter(label => label.includes('%'))).toEqual(['Tax 22%']);
  });
});
