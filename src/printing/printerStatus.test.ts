import fc from 'fast-check';
import { parsePrinterStatus } from './printerStatus';

test.each([
  ['no fault', [0x12, 0x12], 'ready'],
  ['low paper', [0x12, 0x1e], 'ready'],
  ['paper out as the offline cause', [0x32, 0x12], 'paper_out'],
  ['paper out at the sensor', [0x12, 0x72], 'paper_out'],
  ['an open cover together with paper out', [0x36, 0x72], 'cover_open'],
  ['an error state', [0x52, 0x12], 'unreachable'],
  ['half an answer', [0x12], null],
])('parses %s', (_condition, bytes, expectedStatus) => {
  expect(parsePrinterStatus(bytes, 0)).toBe(expectedStatus);
});

test('reads the answer to the query at queryIndex', () => {
  expect(parsePrinterStatus([0x12, 0x12, 0x32, 0x72], 1)).toBe('paper_out');
});

test('ignores any bytes that are not status bytes', () => {
  const noise = fc.array(fc.nat(255).filter(byte => (byte & 0x93) !== 0x12));

  fc.assert(
    fc.property(noise, noise, noise, (prefix, infix, suffix) => {
      expect(parsePrinterStatus([...prefix, ...infix, ...suffix], 0)).toBeNull();
      expect(parsePrinterStatus([...prefix, 0x12, ...infix, 0x72, ...suffix], 0)).toBe('paper_out');
    }),
    { seed: 1 },
  );
});
