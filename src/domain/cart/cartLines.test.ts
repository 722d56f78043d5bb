import { buildCartLine, buildProduct } from '../../../tests/support/builders';
import {
  acceptPrice,
  addLine,
  canMergeLines,
  declinePrice,
  hasPriceUpdate,
  removeLine,
  setLineQty,
} from './cartLines';

const TEA = buildCartLine({ id: 'tea', productId: 'a', unitPrice: 1000, qty: 2 });
const MILK = buildCartLine({ id: 'milk', productId: 'b' });

test('lines of different products cannot merge', () => {
  expect(canMergeLines(TEA, MILK)).toBe(false);
});

test('a merged line keeps its id and price', () => {
  const addedLine = buildCartLine({ id: 'new', productId: 'a', unitPrice: 1200 });

  expect(addLine([TEA], addedLine)).toMatchObject([{ id: 'tea', unitPrice: 1000, qty: 3 }]);
});

test('inserts a line at the given index', () => {
  expect(addLine([TEA], MILK, 0)).toEqual([MILK, TEA]);
});

test('changes the quantity of one of two lines of a product', () => {
  const lines = setLineQty([TEA, { ...TEA, id: 'second' }], 'second', 5);

  expect(lines.map(line => line.qty)).toEqual([2, 5]);
});

test('removes one of two lines of a product', () => {
  expect(removeLine([TEA, { ...TEA, id: 'second' }], 'second')).toEqual([TEA]);
});

test('a declined price is not a price update', () => {
  const product = buildProduct({ price: 1200 });

  expect(hasPriceUpdate(declinePrice(TEA, product), product)).toBe(false);
});

test('a price that was declined before an update is a price update again', () => {
  const keptLine = declinePrice(TEA, buildProduct({ price: 1200 }));

  const updatedLine = acceptPrice(keptLine, buildProduct({ price: 1500 }));

  expect(hasPriceUpdate(updatedLine, buildProduct({ price: 1200 }))).toBe(true);
});
