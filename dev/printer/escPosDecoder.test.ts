import { EscPosDecoder, type PrinterEvent, type PrinterModel } from './escPosDecoder';

function decodeByteByByte(stream: string, model?: PrinterModel): PrinterEvent[] {
  const events: PrinterEvent[] = [];
  const decoder = new EscPosDecoder(event => events.push(event), model);
  Buffer.from(stream, 'latin1').forEach(byte => decoder.decodeChunk(Uint8Array.of(byte)));
  return events;
}

test('decodes a styled line across chunk boundaries', () => {
  const events = decodeByteByByte('\x1bt\x10\x1ba\x01\x1bE\x01\x1d!\x11\x805\n');

  expect(events).toEqual([
    {
      type: 'line',
      line: {
        kind: 'text',
        text: '€5',
        align: 'center',
        columnCount: 4,
        isBold: true,
        widthScale: 2,
        heightScale: 2,
      },
    },
  ]);
});

test('executes a command in the middle of a line', () => {
  const events = decodeByteByByte('Tea \x1bp022\x1dV1\x10\x04\x02');

  expect(events).toEqual([
    { type: 'drawer_pulse' },
    { type: 'cut' },
    { type: 'status_query', statusType: 2 },
  ]);
});

test('reads a barcode length of 10 as a parameter and not as a line feed', () => {
  const events = decodeByteByByte('\x1dkI\x0a{B12345678');

  expect(events).toEqual([
    { type: 'line', line: { kind: 'barcode', value: '12345678', align: 'left' } },
  ]);
});

test('reports unknown commands and control bytes', () => {
  expect(decodeByteByByte('\x1bz\0')).toEqual([
    { type: 'unknown_command', bytes: [0x1b, 0x7a] },
    { type: 'unknown_command', bytes: [0x00] },
  ]);
});

test.each([
  ['epson', 'Я'],
  ['citizen', '\uFFFD'],
])('decodes code page 17 as the make %s does', (make, text) => {
  expect(decodeByteByByte('\x1bt\x11\x9f\n', { make, columnCount: 48 })).toMatchObject([
    { line: { text } },
  ]);
});

test('wraps a line that is longer than the paper', () => {
  const events = decodeByteByByte('$10.00\n', { make: 'epson', columnCount: 4 });

  expect(events).toMatchObject([{ line: { text: '$10.' } }, { line: { text: '00' } }]);
});

test('feeds twice for LF CR', () => {
  expect(decodeByteByByte('A\n\r')).toMatchObject([
    { line: { text: 'A' } },
    { line: { text: '' } },
  ]);
});
