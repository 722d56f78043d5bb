import { layOutColumns, wrapText } from './textLayout';

test('wraps at spaces', () => {
  expect(wrapText(' green  tea with mint', 9)).toEqual(['green tea', 'with mint']);
});

test('splits a word that is longer than a line', () => {
  expect(wrapText('abcdefghij', 4)).toEqual(['abcd', 'efgh', 'ij']);
});

test('wraps a label beside its value', () => {
  expect(layOutColumns('Green tea with mint', '$3.50', 16)).toEqual([
    'Green tea  $3.50',
    'with mint',
  ]);
});

test('moves a long value below its label', () => {
  expect(layOutColumns('Cashier', 'Alexandria Montgomery', 16)).toEqual([
    'Cashier',
    '      Alexandria',
    '      Montgomery',
  ]);
});
