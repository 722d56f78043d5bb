import { buildProduct } from '../../../tests/support/builders';
import { BarcodeIndex } from './barcodeIndex';
import type { Product } from '../catalog/product';

function buildIndex(...products: Partial<Product>[]): BarcodeIndex {
  const index = new BarcodeIndex();
  products.forEach(product => index.add(buildProduct(product)));
  return index;
}

test.each([
  ['036000291452', '0036000291452'],
  ['0036000291452', '036000291452'],
  ['042100005264', '04252614'],
  ['04252614', '0042100005264'],
  ['96385074', ']d20100000096385074'],
])('finds the barcode %s by the scan %s', (barcode, scan) => {
  expect(buildIndex({ barcode: [barcode] }).findProductIds(scan)).toEqual(['a']);
});

test('prefers the exact barcode to another form of its GTIN', () => {
  const index = buildIndex(
    { id: 'padded', barcode: ['0036000291452'] },
    { id: 'exact', barcode: ['036000291452'] },
  );

  expect(index.findProductIds('036000291452')).toEqual(['exact']);
});

test('prefers another form of the GTIN to an exact SKU', () => {
  const index = buildIndex(
    { id: 'sku', sku: '036000291452' },
    { id: 'gtin', barcode: ['0036000291452'] },
  );

  expect(index.findProductIds('036000291452')).toEqual(['gtin']);
});

test('falls back to the exact SKU', () => {
  expect(buildIndex({ sku: 'TEA-1' }).findProductIds('TEA-1')).toEqual(['a']);
});

test('keeps 0042 and 42 distinct', () => {
  expect(buildIndex({ barcode: ['0042'] }).findProductIds('42')).toEqual([]);
});

test('returns every product that shares a barcode', () => {
  const index = buildIndex({ id: 'b', barcode: ['77'] }, { id: 'a', barcode: ['77', '77'] });

  expect(index.findProductIds('77')).toEqual(['a', 'b']);
});

test('finds an inactive product', () => {
  expect(buildIndex({ barcode: ['77'], active: false }).findProductIds('77')).toEqual(['a']);
});

test('does not match a blank scan to a blank SKU', () => {
  expect(buildIndex({ sku: '' }).findProductIds(' ')).toEqual([]);
});

test('forgets a removed product', () => {
  const index = buildIndex({ barcode: ['77'] });

  index.remove(buildProduct({ barcode: ['77'] }));

  expect(index.findProductIds('77')).toEqual([]);
});

describe('a deferred SKU', () => {
  const product = buildProduct({ id: 'tea', sku: 'TEA-1' });

  test('is found before it is indexed', () => {
    const index = new BarcodeIndex();

    index.addWithDeferredSkus([product]);

    expect(index.findProductIds('TEA-1')).toEqual(['tea']);
  });

  test('is not found after its product is removed', () => {
    const index = new BarcodeIndex();
    index.addWithDeferredSkus([product]);

    index.remove(product);

    expect(index.findProductIds('TEA-1')).toEqual([]);
  });
});
