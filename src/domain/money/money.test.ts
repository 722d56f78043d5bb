import fc from 'fast-check';
import { DEFAULT_LOCALE } from '../../utils/locale';
import {
  allocateAmount,
  applyRate,
  formatMoney,
  formatRate,
  formatShortMoney,
  MAX_AMOUNT,
  sumAmounts,
} from './money';

test('rounds half a cent up where floating point would round it down', () => {
  expect(applyRate(200, 0.0725)).toBe(15);
});

describe('allocateAmount', () => {
  const amountArbitrary = fc.nat(MAX_AMOUNT);
  const weightsArbitrary = fc.array(fc.integer({ min: 1, max: MAX_AMOUNT }), { minLength: 1 });

  test('gives a tied cent to the lower index', () => {
    expect(allocateAmount(32, [105, 105, 105])).toEqual([11, 11, 10]);
  });

  test('returns shares that sum to the amount', () => {
    fc.assert(
      fc.property(amountArbitrary, weightsArbitrary, (amount, weights) => {
        expect(sumAmounts(allocateAmount(amount, weights))).toBe(amount);
      }),
      { seed: 1 },
    );
  });

  test('keeps each share within a cent of its exact proportion', () => {
    fc.assert(
      fc.property(amountArbitrary, weightsArbitrary, (amount, weights) => {
        const shares = allocateAmount(amount, weights);

        const errors = shares.map((share, index) =>
          Math.abs(share - (amount * weights[index]) / sumAmounts(weights)),
        );
        expect(Math.max(...errors)).toBeLessThanOrEqual(1);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [0, '$0.00'],
  [5, '$0.05'],
  [120418, '$1,204.18'],
  [-348, '-$3.48'],
])('formats %d cents as %s', (amount, expected) => {
  expect(formatMoney(amount, DEFAULT_LOCALE)).toBe(expected);
});

test('omits the decimals of a whole amount in the short form', () => {
  expect(formatShortMoney(2000, DEFAULT_LOCALE)).toBe('$20');
});

test('formats a rate without floating-point noise', () => {
  expect(formatRate(0.0725, DEFAULT_LOCALE)).toBe('7.25%');
});
