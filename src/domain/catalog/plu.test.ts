import { buildProduct } from '../../../tests/support/builders';
import { BarcodeIndex } from '../scanning/barcodeIndex';
import { SearchIndex } from '../search/SearchIndex';

const BANANAS = buildProduct({ id: 'bananas', name: 'Bananas', sku: '77', plu: '04011' });

function searchIds(query: string): string[] {
  const index = new SearchIndex();
  index.set(BANANAS);
  return index.search({ query, limit: 10 });
}

function buildBarcodeIndex(): BarcodeIndex {
  const index = new BarcodeIndex();
  index.addWithDeferredSkus([BANANAS]);
  return index;
}

test.each(['4011', '04011', '004011', '401'])('a search for %s finds PLU 04011', query => {
  expect(searchIds(query)).toEqual(['bananas']);
});

test('a search does not ignore leading zeros before a SKU', () => {
  expect(searchIds('0077')).toEqual([]);
});

test.each(['4011', '004011'])('the code %s finds PLU 04011', code => {
  expect(buildBarcodeIndex().findProductIdsByPlu(code)).toEqual(['bananas']);
});

test('a scan is not read as a PLU', () => {
  expect(buildBarcodeIndex().findProductIds('4011')).toEqual([]);
});

test('a removed product has no PLU', () => {
  const index = buildBarcodeIndex();

  index.remove(BANANAS);

  expect(index.findProductIdsByPlu('4011')).toEqual([]);
});
