import fc from 'fast-check';
import { createScanBuffer } from './scanBuffer';

/** Types each scan key by key into one input, and returns what the buffer makes of it. */
function typeScans(scans: { code: string; isClearIgnored: boolean }[]): string[] {
  const buffer = createScanBuffer();
  let text = '';
  return scans.map(({ code, isClearIgnored }) => {
    for (const character of code) {
      text += character;
      buffer.noteChange(text);
    }
    const scan = buffer.consumeScan(text);
    text = isClearIgnored ? text : '';
    return scan;
  });
}

test('returns every scan unchanged, whichever clear() calls are ignored', () => {
  const scan = fc.record({ code: fc.stringMatching(/^[01]{1,4}$/), isClearIgnored: fc.boolean() });

  fc.assert(
    fc.property(fc.array(scan), scans => {
      expect(typeScans(scans)).toEqual(scans.map(({ code }) => code));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('returns an empty scan for a second submit of the same text', () => {
  const buffer = createScanBuffer();
  buffer.consumeScan('123');

  expect(buffer.consumeScan('123')).toBe('');
});

test('reads the remainder without consuming it', () => {
  const buffer = createScanBuffer();
  buffer.consumeScan('123');

  expect(buffer.getRemainder('123milk')).toBe('milk');
  expect(buffer.consumeScan('123milk')).toBe('milk');
});
