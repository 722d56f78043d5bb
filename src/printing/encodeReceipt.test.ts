import fc from 'fast-check';
import { EscPosDecoder, type PrinterEvent } from '../../dev/printer/escPosDecoder';
import { buildPrintedReceipt, type PrintedReceipt } from '../../dev/printer/printedReceipt';
import { buildCashMovement, buildShiftReport } from '../../tests/support/buildShiftReport';
import { buildCartLine, buildSale } from '../../tests/support/builders';
import type { CartLine } from '../domain/cart/cart';
import { buildReceipt, type Receipt } from '../domain/receipt/receipt';
import { buildShiftReportReceipt } from '../domain/receipt/shiftReportReceipt';
import { PRINTER_MAKES } from '../domain/setup/printerSettings';
import { buildDetailRow, buildValueRow } from '../domain/receipt/receiptRows';
import { encodeReceipt } from './encodeReceipt';

interface DecodedReceipt extends PrintedReceipt {
  commandTypes: string[];
  maxColumnCount: number;
}

const COLUMN_COUNTS = [30, 32, 42, 48];

/** Decodes on paper of unlimited width, so that a line that is too long stays measurable. */
function decodeReceipt(
  receipt: Receipt,
  { make = 'epson', columnCount = 32 } = {},
): DecodedReceipt {
  const events: PrinterEvent[] = [];
  const decoder = new EscPosDecoder(event => events.push(event), { make, columnCount: Infinity });
  decoder.decodeChunk(Uint8Array.from(encodeReceipt(receipt, { make, columnCount })));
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

test.each(COLUMN_COUNTS)('fills %i columns', columnCount => {
  expect(decodeReceipt({ rows: [{ kind: 'divider' }] }, { columnCount }).text).toBe(
    '-'.repeat(columnCount),
  );
});

test('keeps an amount on one line at 30 columns', () => {
  const receipt = { rows: [buildValueRow('Canvas Tote Bag', '$10.00')] };

  expect(decodeReceipt(receipt, { columnCount: 30 }).text).toBe('Canvas Tote Bag         $10.00');
});

test('ends each line with one line feed', () => {
  expect(decodeReceipt({ rows: [buildDetailRow('A'), buildDetailRow('B')] }).text).toBe('  A\n  B');
});

test.each(['epson', 'bixolon', 'generic'])('prints four scripts on one line for %s', make => {
  const receipt = { rows: [buildValueRow('Żółć Ağaç Φέτα Хлеб', 'zł3.50')] };

  expect(decodeReceipt(receipt, { make }).text).toBe('Żółć Ağaç Φέτα Хлеб       zł3.50');
});

test('prints Greek, Ukrainian and Polish on one line for star', () => {
  const receipt = { rows: [buildValueRow('Φέτα Ґудзик Хліб', 'zł3.50')] };

  expect(decodeReceipt(receipt, { make: 'star' }).text).toBe('Φέτα Ґудзик Хліб          zł3.50');
});

test('keeps an amount aligned when its currency sign becomes letters', () => {
  expect(decodeReceipt({ rows: [buildValueRow('Tea', '₹3.50')] }).text).toBe(
    'Tea                       Rs3.50',
  );
});

test.each([
  ['Corner Market', 2],
  ['Corner Market and Deli', 1],
])('prints the large text "%s" at width scale %i, which fits one line', (text, widthScale) => {
  const { lines } = decodeReceipt({ rows: [{ kind: 'text', text, style: 'large' }] });

  expect(lines).toMatchObject([{ isBold: true, widthScale, heightScale: 2 }]);
});

test('limits a style to its own row', () => {
  const { lines } = decodeReceipt({
    rows: [
      { kind: 'text', text: 'Title', style: 'large' },
      { kind: 'barcode', value: '1042' },
      { kind: 'detail', text: 'Tea' },
    ],
  });

  expect(lines.at(-1)).toMatchObject({
    isBold: false,
    heightScale: 1,
  });
});

test('centers full-width text with the barcode, so that they line up on wider paper', () => {
  const { lines } = decodeReceipt(
    { rows: [buildDetailRow('Tea'), { kind: 'barcode', value: '1042' }] },
    { columnCount: 42 },
  );

  expect(lines).toMatchObject([
    { align: 'center', columnCount: 42 },
    { kind: 'barcode', value: '1042', align: 'center' },
  ]);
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

test.each(COLUMN_COUNTS)('never exceeds %i columns, whatever the text', columnCount => {
  fc.assert(
    fc.property(arbitraryText, text => {
      for (const receipt of buildReceiptsWithText(text)) {
        expect(decodeReceipt(receipt, { columnCount }).maxColumnCount).toBe(columnCount);
      }
    }),
    { seed: 1, numRuns: 50, examples: [['Z'.repeat(500)], ['\uFDFA™½'.repeat(20)]] },
  );
});

/** Every assigned code point, in rows of up to 256. Spaces keep neighbors from composing or pairing. */
const UNICODE_ROWS = Array.from({ length: 0x1100 }, (_row, rowIndex) =>
  buildDetailRow(
    Array.from({ length: 0x100 }, (_, index) => String.fromCodePoint(rowIndex * 0x100 + index))
      .filter(character => /\p{Assigned}/u.test(character))
      .join(' '),
  ),
);

test.each(PRINTER_MAKES)('turns no character of Unicode into a command for %s', make => {
  const settings = { make, columnCount: 48 } as const;
  const getControlBytes = (receipt: Receipt) =>
    Buffer.from(encodeReceipt(receipt, settings))
      .toString('latin1')
      .replaceAll('\x1b\x1dt', '\x1bt')
      // The byte after a code page number is 0x80 or more, so "ESC t 16" starts no DLE command.
      .replace(/\p{Cc}t[^][\x80-\xff]/gu, '')
      .replace(/[\n -~\x80-\xff]+/g, '');

  expect(getControlBytes({ rows: UNICODE_ROWS })).toBe(getControlBytes({ rows: [] }));
});
