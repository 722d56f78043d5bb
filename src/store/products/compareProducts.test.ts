import { buildProduct } from '../../../tests/support/builders';
import { areProductsEqual } from './compareProducts';

test('products with equal fields and barcode lists are equal', () => {
  expect(areProductsEqual(buildProduct({ barcode: ['1'] }), buildProduct({ barcode: ['1'] }))).toBe(
    true,
  );
});

test('a field that only one product has makes them differ', () => {
  expect(areProductsEqual(buildProduct(), buildProduct({ category: 'Tea' }))).toBe(false);
});
