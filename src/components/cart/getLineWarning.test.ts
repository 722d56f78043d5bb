import { buildCartLine, buildProduct } from '../../../tests/support/builders';
import { getLineWarning } from './getLineWarning';

test.each([
  [{ stockQty: 3 }, null],
  [{ stockQty: 2 }, 'Only 2 in stock'],
  [{ stockQty: -1 }, 'Out of stock'],
  [{ stockQty: 0, trackStock: false }, null],
])('the warning for 3 units of a product with %j is %s', (fields, expectedWarning) => {
  expect(getLineWarning(buildCartLine({ qty: 3 }), buildProduct(fields), true)).toBe(
    expectedWarning,
  );
});

test('a line whose product is not cached has no warning', () => {
  expect(getLineWarning(buildCartLine(), undefined, true)).toBeNull();
});

test('a withdrawn product is reported before its stock', () => {
  expect(getLineWarning(buildCartLine(), buildProduct({ stockQty: 0 }), false)).toBe(
    'No longer for sale',
  );
});
