import fc from 'fast-check';
import { buildProduct } from '../../../tests/support/builders';
import type { Product } from '../catalog/product';
import { SearchIndex } from './SearchIndex';

function buildIndex(products: Partial<Product>[]): SearchIndex {
  const index = new SearchIndex();
  products.forEach(product => index.set(buildProduct({ sku: '', ...product })));
  return index;
}

function searchNames(names: string[], query: string): string[] {
  return buildIndex(names.map(name => ({ id: name, name }))).search({ query, limit: 60 });
}

describe('matching', () => {
  test.each([
    ['Crème brûlée', 'creme'],
    ['Crème brûlée', 'CRÈME'],
    ['Crème brûlée', 'brulee creme'],
    ['Crème brûlée', 'cre\u0300me'],
    ['Blueberry', 'berry'],
    ["Ben & Jerry's", 'jerrys'],
    ['Ben & Jerrys', 'jerry’s'],
    ["Thon à l'huile", 'hu'],
    ["M&M's", 'mms'],
    ['Coca-Cola', 'cocacola'],
    ['Coca Cola', 'coca-cola'],
    ['Milk ½ gal', '1/2'],
    ['Eau 1,5L', '1.5l'],
    ['Cola 12 oz', '12oz'],
    ['Cola 12oz', '12 oz'],
    ['Cola 12oz 6 pk', '6pk 12 oz'],
    ['Blueberry jam 1,5 l', 'berry 1.5l'],
    ['Сыр 500 г', '500г'],
    ['Weißbier', 'weissbier'],
    ['Smørbrød', 'smorbrod'],
    ['Masło', 'maslo'],
    ['Cola 330', '３３０'],
    ['Печенье', 'ЧЕ'],
    ['ΚΑΦΕΣ', 'καφές'],
    ['ソルトクラッカー', 'ｸﾗｯｶｰ'],
    ['乌龙茶', '茶'],
    ['신라면', '라면'],
    ['حَلِيب', 'حليب'],
  ])('finds %s by %s', (name, query) => {
    expect(searchNames([name, 'Other'], query)).toEqual([name]);
  });

  test.each([
    ['two Latin letters inside a word', 'Blueberry', 'be'],
    ['a fraction as a whole number', 'Eggs 12', '1/2'],
    ['a number and a unit that are apart', 'Cola 12 pack 16 oz', '12oz'],
    ['only some of the terms', 'Green tea', 'green coffee'],
    ['punctuation alone', 'Tea', '?('],
  ])('does not match %s', (_description, name, query) => {
    expect(searchNames([name], query)).toEqual([]);
  });

  test.each(['tea-104', 'TEA104', '104', '0029145', 'green 1452'])('finds a code by %s', query => {
    const index = buildIndex([{ name: 'Green', sku: 'TEA-1042', barcode: ['036000291452'] }]);

    expect(index.search({ query, limit: 60 })).toEqual(['a']);
  });
});

describe('a change between two keystrokes', () => {
  test('finds a product that was added', () => {
    const index = buildIndex([{ id: 'old', sku: '91234' }]);
    index.search({ query: '123', limit: 60 });

    index.set(buildProduct({ id: 'new', sku: '81234' }));

    expect(index.search({ query: '1234', limit: 60 })).toEqual(['old', 'new']);
  });

  test('omits a product that was removed', () => {
    const index = buildIndex([{ id: 'old', sku: '91234' }]);
    index.search({ query: '123', limit: 60 });

    index.delete('old');

    expect(index.search({ query: '1234', limit: 60 })).toEqual([]);
  });
});

describe('order', () => {
  test('ranks an exact code, then name starts, then word starts, then substrings', () => {
    const index = buildIndex([
      { id: 'substring', name: 'Blueberry' },
      { id: 'word start', name: 'Mixed berry' },
      { id: 'name start', name: 'Berry jam' },
      { id: 'code', name: 'Smoothie', sku: 'BERRY' },
    ]);

    const ids = index.search({ query: 'berry', limit: 60 });

    expect(ids).toEqual(['code', 'name start', 'word start', 'substring']);
  });

  test.each(['1', '12', '123'])('ranks the codes that start with %s first', query => {
    const index = buildIndex([
      { id: 'substring', sku: '91234' },
      { id: 'start', sku: '12345' },
    ]);

    expect(index.search({ query, limit: 60 })).toEqual(['start', 'substring']);
  });

  test('lists a blank query by name, ignoring case and accents', () => {
    expect(searchNames(['Fig', 'éclair', 'Date'], ' ')).toEqual(['Date', 'éclair', 'Fig']);
  });

  test('keeps a large catalog in name order through insertions and removals', () => {
    const names = Array.from({ length: 3_000 }, (_, index) => String((index * 7_919) % 3_000));
    const index = buildIndex(names.map(name => ({ id: name, name })));

    names.slice(1_000).forEach(name => index.delete(name));

    expect(index.search({ query: '', limit: 3_000 })).toEqual(names.slice(0, 1_000).sort());
  });
});

describe('against a plain filter', () => {
  const options = { seed: 20_270_110, numRuns: 400 };
  // A number with a unit, such as "1a", has other spellings, which the plain filter does not model.
  const word = fc
    .string({ unit: fc.constantFrom(...'abя1'), minLength: 1, maxLength: 5 })
    .filter(text => !/^1+[^1]/.test(text));
  const category = fc.constantFrom('Drinks', 'Food', null);
  const productVersions = fc.array(
    fc.record({
      id: fc.nat(15).map(String),
      name: fc.array(word, { minLength: 1, maxLength: 3 }).map(words => words.join(' ')),
      sku: fc.array(word, { maxLength: 2 }).map(parts => parts.join('-')),
      barcode: fc.array(word, { maxLength: 2 }),
      active: fc.nat(5).map(Boolean),
      category,
    }),
    { maxLength: 40, size: 'max' },
  );
  const queryTerms = fc.array(word, { maxLength: 3 });

  function matchesTerms(product: Pick<Product, 'name' | 'sku' | 'barcode'>, terms: string[]) {
    const codes = [product.sku.replace('-', ''), ...product.barcode];
    const words = [...product.name.split(' '), ...product.sku.split('-'), ...codes];
    const matchesTerm = (term: string) =>
      words.some(text => (/^[ab]{1,2}$/.test(term) ? text.startsWith(term) : text.includes(term)));
    return terms.every(matchesTerm) || codes.includes(terms.join(''));
  }

  function filterProductIds(
    versions: Partial<Product>[],
    terms: string[],
    categoryFilter: string | null,
  ) {
    return [...new Map(versions.map(product => [product.id, buildProduct(product)])).values()]
      .filter(product => product.active && matchesTerms(product, terms))
      .filter(product => categoryFilter === null || product.category === categoryFilter)
      .map(product => product.id)
      .sort();
  }

  test('returns the same products after any sequence of updates', () => {
    fc.assert(
      fc.property(productVersions, queryTerms, category, (versions, terms, categoryFilter) => {
        const query = terms.join(' ');

        const ids = buildIndex(versions).search({ query, category: categoryFilter, limit: 100 });

        expect(ids.sort()).toEqual(filterProductIds(versions, terms, categoryFilter));
      }),
      options,
    );
  });

  test('returns the same products after each keystroke of a typed word', () => {
    fc.assert(
      fc.property(productVersions, word, (versions, typedWord) => {
        const index = buildIndex(versions);
        const queries = [...typedWord].map((_, length) => typedWord.slice(0, length + 1));

        const results = queries.map(query => index.search({ query, limit: 100 }).sort());

        expect(results).toEqual(queries.map(query => filterProductIds(versions, [query], null)));
      }),
      options,
    );
  });

  test('returns a prefix of the whole result for a lower limit', () => {
    fc.assert(
      fc.property(
        productVersions,
        word,
        fc.integer({ min: 1, max: 8 }),
        (versions, query, limit) => {
          const index = buildIndex(versions);

          const ids = index.search({ query, limit });

          expect(ids).toEqual(index.search({ query, limit: 100 }).slice(0, limit));
        },
      ),
      options,
    );
  });
});
