import vectors from '../../../docs/vectors/labels.json';
import { readScaleLabel } from './scaleLabel';

test.each(vectors.labels)(
  'reads $scan by $pattern',
  ({ pattern, scan, plu, price, thousandths }) => {
    expect(readScaleLabel(scan, [pattern])).toEqual({
      ok: true,
      value: { code: scan, plu, price, thousandths },
    });
  },
);

test.each(vectors.notLabels)('$scan is not a label of $pattern', ({ pattern, scan }) => {
  expect(readScaleLabel(scan, [pattern])).toBeNull();
});

test.each(vectors.wrongCheckDigits)('rejects the check digit of $scan', ({ pattern, scan }) => {
  expect(readScaleLabel(scan, [pattern])).toMatchObject({
    error: { message: `Label ${scan} has a wrong check digit` },
  });
});

test.each(vectors.malformedPatterns)(
  'names the malformed pattern "$pattern"',
  ({ pattern, scan }) => {
    expect(readScaleLabel(scan, [pattern])).toMatchObject({
      error: { message: `The store's label pattern “${pattern}” is not valid` },
    });
  },
);

test('a malformed pattern does not hide a valid one', () => {
  expect(readScaleLabel('2100401027502', ['21III', '21IIIIIWWWWWC'])).toMatchObject({
    value: { plu: '401' },
  });
});
