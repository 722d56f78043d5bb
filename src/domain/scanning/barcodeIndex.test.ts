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

test('does not find a removed product', () => {
  const index = buildIndex({ barcode: ['77'] });

  index.remove(buildProduct({ barcode: ['77'] }));

  expect(index.findProductIds('77')).toEqual([]);
});

describe('a code that a scanner or a catalog altered', () => {
  test.each([
    ['a 5-digit add-on', '9781873671009', '978187367100954499'],
    ['a 2-digit add-on', '761941349190', '76194134919003'],
    ['a 2-digit add-on on an EAN-13', '9771234567003', '977123456700305'],
    ['a 5-digit add-on on a UPC-A', '0761941349190', '76194134919000311'],
    ['Caps Lock', 'HA112', 'ha112'],
    ['Caps Lock in mixed case', 'Ha112', 'HA112'],
    ['hyphens in the catalog', '978-0-306-40615-7', '9780306406157'],
    ['hyphens in the catalog and an add-on', '978-0-306-40615-7', '978030640615754499'],
    ['spaces around the catalog code', ' 4006381333931 ', '4006381333931'],
    ['spaces inside the catalog code', '0 36000 29145 2', '0036000291452'],
    ['a dropped leading zero', '36000291452', '036000291452'],
    ['two dropped leading zeros', '1234567895', '001234567895'],
    ['a French PC layout', '5449000138514', `(''çààà&"_(&'`],
    ['a French Apple layout', '5449000138514', `(''çààà&"!(&'`],
  ])('is found despite %s', (_description, barcode, scan) => {
    expect(buildIndex({ barcode: [barcode] }).findProductIds(scan)).toEqual(['a']);
  });

  test('is found as a SKU despite Caps Lock', () => {
    expect(buildIndex({ sku: 'AA-100MM' }).findProductIds('aa-100mm')).toEqual(['a']);
  });

  test.each([
    ['761941349190', '76194134919003'],
    ['HA112', 'ha112'],
    ['978-0-306-40615-7', '9780306406157'],
    ['36000291452', '036000291452'],
    ['5449000138514', `(''çààà&"_(&'`],
  ])('%s loses to the exact barcode or SKU %s', (barcode, scan) => {
    const altered = { id: 'altered', barcode: [barcode] };

    const byBarcode = buildIndex(altered, { id: 'exact', barcode: [scan] }).findProductIds(scan);
    const bySku = buildIndex(altered, { id: 'exact', sku: scan }).findProductIds(scan);

    expect([byBarcode, bySku]).toEqual([['exact'], ['exact']]);
  });

  test.each([
    ['a valid GTIN-14 as a code with an add-on', '761941349190', '76194134919000'],
    ['an invalid code with an add-on', '761941349191', '76194134919104'],
    ['three extra digits as an add-on', '9781873671009', '9781873671009123'],
    ['an extra leading digit', '412700112097', '9412700112097'],
    ['hyphens in a code that is no GTIN', '12-34', '1234'],
    ['hyphens in a code with letters', 'AA-100', 'AA100'],
    ['a short code as a GTIN without its zeros', '123457', '00123457'],
    ['a leading zero on an invalid code', '36000291453', '036000291453'],
    ['French keys that spell no GTIN', '1234', `&é"'`],
  ])('does not accept %s', (_description, barcode, scan) => {
    expect(buildIndex({ barcode: [barcode] }).findProductIds(scan)).toEqual([]);
  });

  test('returns both products whose codes differ only in case', () => {
    const index = buildIndex({ id: 'a', barcode: ['HA112'] }, { id: 'b', barcode: ['Ha112'] });

    expect(index.findProductIds('ha112')).toEqual(['a', 'b']);
  });

  test('is not found after its product is removed', () => {
    const index = buildIndex({ barcode: ['978-0-306-40615-7'] });

    index.remove(buildProduct({ barcode: ['978-0-306-40615-7'] }));

    expect(index.findProductIds('9780306406157')).toEqual([]);
  });

  test('is found before its deferred list is indexed', () => {
    const index = new BarcodeIndex();

    index.addWithDeferredSkus([buildProduct({ barcode: ['978-0-306-40615-7'] })]);

    expect(index.findProductIds('9780306406157')).toEqual(['a']);
  });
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
