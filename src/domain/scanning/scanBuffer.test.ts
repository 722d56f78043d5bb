import fc from 'fast-check';
import { createScanBuffer } from './scanBuffer';

/** Types each scan key by key into one input, and returns what the buffer makes of it. */
function typeScans(scans: { code: string; isClearIgnored: boolean }[]): string[] {
  const buffer = createScanBuffer();
  let text = '';
  return scans.map(({ code, isClearIgnored }) => {
    for (const character of code) {
      text += character;
      buffer.noteChange(text, '', 0);
    }
    const scan = buffer.getText(text);
    buffer.consumeText(text, '');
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

test('has no text for a second submit of the same text', () => {
  const buffer = createScanBuffer();

  buffer.consumeText('123', '');

  expect(buffer.getText('123')).toBe('');
});

test('keeps the typed text before a scan that the input still holds', () => {
  const buffer = createScanBuffer();
  buffer.consumeText('Ann123', 'Ann');

  buffer.noteChange('Ann1234', 'Ann', 0);

  expect(buffer.getText('Ann1234')).toBe('Ann4');
});

test('starts a burst at the first key after a pause', () => {
  const buffer = createScanBuffer();
  buffer.noteChange('A', '', 0);
  buffer.endBurst();

  buffer.noteChange('A1', 'A', 500);
  buffer.noteChange('A12', 'A1', 510);

  expect(buffer.getBurst()).toEqual({ previousText: 'A', startedAtMs: 500 });
});
