import { buildCartLine } from '../../../tests/support/builders';
import { listLineChanges } from './lineChanges';

const LINE = buildCartLine({ id: 'first', unitPrice: 300, qty: 3 });

test('reports the units and amount that a reduction takes away', () => {
  expect(listLineChanges([LINE], [{ ...LINE, qty: 1 }])).toMatchObject([
    { qty: -2, amount: -600, hasLine: true },
  ]);
});

test('reports no change when one unit moves to its own line at another price', () => {
  const lines = [
    { ...LINE, qty: 2 },
    { ...LINE, id: 'second', qty: 1, unitPrice: 100 },
  ];

  expect(listLineChanges([LINE], lines)).toEqual([]);
});
