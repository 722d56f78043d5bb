import fc from 'fast-check';
import { buildProduct } from '../../../tests/support/builders';
import { findMatches, type Matches } from './findMatches';
import { SearchIndex } from './SearchIndex';

function searchNames(names: string[], query: string): Matches {
  const index = new SearchIndex();
  names.forEach(name => index.set(buildProduct({ id: name, name, sku: '', barcode: [] })));
  return findMatches(options => index.search(options), { query, limit: 60 });
}

test.each([
  ['a missing letter', 'Dark chocolate', 'choclate'],
  ['a missing letter in a word of five', 'Brass hinge', 'hnge'],
  ['an extra letter', 'Banana', 'bannana'],
  ['a wrong letter', 'Yogurt', 'yogert'],
  ['a wrong first letter', 'Ketchup', 'cetchup'],
  ['swapped letters', 'Brass hinge', 'hnige'],
  ['a misspelled plural', 'Tomatoes', 'tomatos'],
  ['an error in an unfinished word', 'Dark chocolate', 'chocla'],
  ['an error in each of two words', 'Dark chocolate cookies', 'cokies choclate'],
  ['an error beside a quantity', 'Chocolate 12 oz', 'choclate 12oz'],
  ['an error in Cyrillic', 'Печенье', 'печнье'],
])('finds the nearest match despite %s', (_description, name, query) => {
  expect(searchNames([name, 'Other'], query)).toEqual({ ids: [name], isNearest: true });
});

test('corrects an error that spells another word of the catalog', () => {
  const matches = searchNames(['Peanut butter', 'Pancake batter'], 'peanut batter');

  expect(matches.ids).toEqual(['Peanut butter']);
});

test('omits the nearest matches when a product matches as typed', () => {
  expect(searchNames(['Butter', 'Batter'], 'batter')).toEqual({
    ids: ['Batter'],
    isNearest: false,
  });
});

test('ranks the whole names of every correction first', () => {
  const matches = searchNames(['Tomato paste', 'Tomato soup', 'Tomatoes'], 'tomatos');

  expect(matches.ids).toEqual(['Tomatoes', 'Tomato paste', 'Tomato soup']);
});

test('ranks the more frequent correction first', () => {
  const matches = searchNames(['Batter mix', 'Butter cake', 'Butter roll'], 'bxtter');

  expect(matches.ids).toEqual(['Butter cake', 'Butter roll', 'Batter mix']);
});

test.each([
  ['a word of four letters', 'Milk', 'mlik'],
  ['two errors in a word', 'Chocolate', 'choclatte'],
  ['a wrong digit', 'Bolt 12345', '12346'],
  ['a wrong digit beside a word', 'Chocolate 500g', 'chocolate 600g'],
  ['a digit in place of a letter', 'Chocolate', 'ch0colate'],
  ['a letter in place of a digit', 'Omega3', 'omegaa'],
])('does not guess for %s', (_description, name, query) => {
  expect(searchNames([name], query)).toEqual({ ids: [], isNearest: false });
});

test('finds a word of five or more letters after any one edit', () => {
  const letter = fc.constantFrom(...'abcde');
  const word = fc.string({ unit: letter, minLength: 5, maxLength: 12 });

  fc.assert(
    fc.property(word, fc.nat(), letter, (name, position, newLetter) => {
      const index = position % name.length;
      const [head, tail] = [name.slice(0, index), name.slice(index)];
      const queries = [
        head + tail.slice(1),
        head + newLetter + tail,
        head + newLetter + tail.slice(1),
        head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ];

      const results = queries.map(query => searchNames([name], query).ids);

      expect(results).toEqual([[name], [name], [name], [name]]);
    }),
    { seed: 20_270_110, numRuns: 400 },
  );
});
