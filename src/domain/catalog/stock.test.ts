import { buildProduct } from '../../../tests/support/builders';
import { getLowStockQty } from './stock';

test.each([
  [{ stockQty: 6 }, null],
  [{ stockQty: 5 }, 5],
  [{ stockQty: -2 }, 0],
  [{ stockQty: 0, trackStock: false }, null],
])('the low stock of a product with %j is %s', (fields, expectedQty) => {
  expect(getLowStockQty(buildProduct(fields))).toBe(expectedQty);
});
