import fc from 'fast-check';
import { EscPosDecoder, type PrinterEvent } from '../../dev/printer/escPosDecoder';
import { buildPrintedReceipt, type PrintedReceipt } from '../../dev/printer/printedReceipt';
import { buildCashMovement, buildShiftReport } from '../../tests/support/buildShiftReport';
import { buildCartLine, buildSale } from '../../tests/support/builders';
import type { CartLine } from '../domain/cart/cart';
import { buildReceipt, type Receipt } from '../domain/receipt/receipt';
import { buildShiftReportReceipt } from '../domain/receipt/shiftReportReceipt';
import { encodeDrawerPulse, encodeReceipt } from './encodeReceipt';

interface DecodedReceipt extends PrintedReceipt {
  commandTypes: string[];
  maxColumnCount: number;
}

function decodeReceipt(receipt: Receipt, paperWidthMm: 58 | 80 = 58): DecodedReceipt {
  const events: PrinterEvent[] = [];
  new EscPosDecoder(event => events.push(event)).decodeChunk(encodeReceipt(receipt, paperWidthMm));
  const lines = events.flatMap(event => (event.type === 'line' ? [event.line] : []));
  return {
    ...buildPrintedReceipt(lines),
    commandTypes: events.map(event => event.type).filter(type => type !== 'line'),
    maxColumnCount: Math.max(...lines.map(line => (line.kind === 'text' ? line.columnCount : 0))),
  };
}

function buildReceiptWithLines(lines: CartLine[]): Receipt {
  const storeProfile = { name: 'Corner Market', currencySymbol: '€' };
  return buildReceipt({ sale: buildSale({ lines }), storeProfile, isCopy: false });
}

/** Returns a sale receipt and a shift report that have `text` in every text field. */
function buildReceiptsWithText(text: string): Receipt[] {
  const storeProfile = {
    name: text,
    currencySymbol: text.slice(0, 8),
    receiptHeader: text,
    receiptFooter: text,
    features: ['recent_sales'],
  };
  const sale = buildSale({
    number: text,
    cashierName: text,
    customerName: text,
    discountTotal: 100,
    lines: [buildCartLine({ nameSnapshot: text, qty: 999, unitPrice: 99_999_999 })],
    adjustments: [{ id: 'rule', kind: 'discount', name: text, amount: 100 }],
    tenders: [{ method: 'card', amount: 1000, reference: text }],
  });
  const movements = [buildCashMovement({ reason: text, cashierName: text, managerName: text })];
  const report = buildShiftReport({ deviceName: text, cashierName: text, movements });
  return [
    buildReceipt({ sale, storeProfile, isCopy: true }),
    buildShiftReportReceipt({ report, storeProfile }),
  ];
}

const COMMAND_FRAGMENTS = [
  '\x1bp022',
  '←p022',
  '\x1dV\x01',
  '↔V1',
  '\x10\x04\x01',
  '\0',
  '\n',
  '\t',
  ' ',
  '{B',
  '§•►',
];

const arbitraryText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...COMMAND_FRAGMENTS),
    fc.nat(0xff).map(code => String.fromCharCode(code)),
    fc.nat(0x10ffff).map(code => String.fromCodePoint(code)),
  ),
  maxLength: 60,
  size: 'max',
});

test('prints accents and the euro sign, substitutes the rest and keeps prices aligned', () => {
  const receipt = buildReceiptWithLines([
    buildCartLine({ nameSnapshot: 'Jalapeño café 🌶', unitPrice: 350 }),
  ]);

  expect(decodeReceipt(receipt).text.split('\n')).toContain('Jalapeño café ?            €3.50');
});

test('selects the code page when the first line is unstyled', () => {
  expect(decodeReceipt({ rows: [{ kind: 'detail', text: 'é€' }] }).text).toBe('  é€');
});

test.each([
  [58, 32],
  [80, 42],
] as const)('fills %i mm paper with %i columns', (paperWidthMm, columnCount) => {
  expect(decodeReceipt({ rows: [{ kind: 'divider' }] }, paperWidthMm).text).toHaveLength(
    columnCount,
  );
});

test.each([
  ['Corner Market', 2],
  ['Corner Market and Deli', 1],
])('prints the large text "%s" at width scale %i, which fits one line', (text, widthScale) => {
  const { lines } = decodeReceipt({ rows: [{ kind: 'text', text, style: 'large' }] });

  expect(lines).toMatchObject([{ isBold: true, widthScale, heightScale: 2 }]);
});

test('limits a style and an alignment to their own row', () => {
  const { lines } = decodeReceipt({
    rows: [
      { kind: 'text', text: 'Title', style: 'large' },
      { kind: 'barcode', value: '1042' },
      { kind: 'detail', text: 'Tea' },
    ],
  });

  expect(lines.at(-1)).toMatchObject({
    text: '  Tea',
    align: 'left',
    isBold: false,
    heightScale: 1,
  });
});

test('prints a centered barcode', () => {
  const { lines } = decodeReceipt({ rows: [{ kind: 'barcode', value: '1042' }] });

  expect(lines).toEqual([{ kind: 'barcode', value: '1042', align: 'center' }]);
});

test('prints all of a 500-character name', () => {
  const receipt = buildReceiptWithLines([buildCartLine({ nameSnapshot: 'Z'.repeat(500) })]);

  expect(decodeReceipt(receipt).text.match(/Z/g)).toHaveLength(500);
});

test('prints every line of a 1,114-line sale', () => {
  const receipt = buildReceiptWithLines(Array.from({ length: 1114 }, () => buildCartLine()));

  expect(decodeReceipt(receipt).text.match(/^Tea +€10\.00$/gm)).toHaveLength(1114);
});

test('emits no command other than one cut, whatever the text', () => {
  fc.assert(
    fc.property(arbitraryText, text => {
      const commandTypes = buildReceiptsWithText(text).map(
        receipt => decodeReceipt(receipt).commandTypes,
      );

      expect(commandTypes).toEqual([['cut'], ['cut']]);
    }),
    { seed: 1, examples: COMMAND_FRAGMENTS.map(fragment => [`Tea ${fragment}`]) },
  );
});

test.each([
  [58, 32],
  [80, 42],
] as const)(
  'never exceeds the columns of %i mm paper, whatever the text',
  (paperWidthMm, columnCount) => {
    fc.assert(
      fc.property(arbitraryText, text => {
        for (const receipt of buildReceiptsWithText(text)) {
          expect(decodeReceipt(receipt, paperWidthMm).maxColumnCount).toBe(columnCount);
        }
      }),
      { seed: 1, numRuns: 50, examples: [['Z'.repeat(500)], ['\uFDFA™½'.repeat(20)]] },
    );
  },
);

test('encodes a drawer pulse on pin 2 without feeding paper', () => {
  expect([...encodeDrawerPulse()]).toEqual([0x1b, 0x70, 0x00, 50, 250]);
});
