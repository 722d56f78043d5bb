import { buildCartLine } from '../../../tests/support/builders';
import { applyPercentOff, needsPriceApproval, removePriceChange } from './priceChange';

const PRICE_CHANGE = { listPrice: 1000, reason: 'Damaged' };
const CHANGED_LINE = buildCartLine({
  id: 'changed',
  unitPrice: 800,
  details: { priceChange: PRICE_CHANGE },
});

test.each([
  [429, 20, 343],
  [429, 50, 214],
  [429, 100, 0],
])('%i less %i percent is %i', (listPrice, percent, expected) => {
  expect(applyPercentOff(listPrice, percent)).toBe(expected);
});

test.each([
  { limitPercent: 20, unitPrice: 343, expected: false },
  { limitPercent: 20, unitPrice: 342, expected: true },
  { limitPercent: undefined, unitPrice: 428, expected: true },
  { limitPercent: undefined, unitPrice: 500, expected: false },
])(
  'with limit $limitPercent, 429 to $unitPrice needs approval: $expected',
  ({ limitPercent, unitPrice, expected }) => {
    const storeProfile = { name: 'Store', priceChangeLimitPercent: limitPercent };

    expect(needsPriceApproval(429, unitPrice, storeProfile)).toBe(expected);
  },
);

test.each([
  { name: 'another price', plainLine: buildCartLine({ unitPrice: 1200 }) },
  { name: 'the maximum quantity', plainLine: buildCartLine({ qty: 999 }) },
])('a restored line does not merge into a line with $name', ({ plainLine }) => {
  const lines = removePriceChange([plainLine, CHANGED_LINE], CHANGED_LINE);

  expect(lines).toEqual([plainLine, buildCartLine({ id: 'changed' })]);
});

test('a restored line keeps its other details', () => {
  const line = {
    ...CHANGED_LINE,
    details: { labelCode: '201234008422', priceChange: PRICE_CHANGE },
  };

  expect(removePriceChange([line], line)).toEqual([
    buildCartLine({ id: 'changed', details: { labelCode: '201234008422' } }),
  ]);
});
