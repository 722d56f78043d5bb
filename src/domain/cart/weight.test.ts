import { DEFAULT_LOCALE } from '../../utils/locale';
import type { KeypadKey } from '../money/amountEntry';
import { applyWeightKey, formatWeight, parseWeight } from './weight';

function typeWeight(keys: string): string {
  return ([...keys] as KeypadKey[]).reduce(applyWeightKey, '');
}

test.each([
  ['2.34', '2.34'],
  ['.5', '0.5'],
  ['007', '7'],
  ['1.2.3', '1.23'],
  ['1.2345', '1.234'],
])('the keys %s type %s', (keys, expectedText) => {
  expect(typeWeight(keys)).toBe(expectedText);
});

test.each([
  ['', 0],
  ['2.', 2_000],
  ['1.005', 1_005],
  ['999.999', 999_999],
])('parses "%s" as %i thousandths', (text, expectedThousandths) => {
  expect(parseWeight(text)).toBe(expectedThousandths);
});

test.each([
  [2_340, 'lb', '2.34 lb'],
  [2_345, 'lb', '2.345 lb'],
  [2_750, 'kg', '2.750 kg'],
] as const)('formats %i thousandths of a %s as %s', (thousandths, unit, expectedText) => {
  expect(formatWeight({ thousandths, unit }, DEFAULT_LOCALE)).toBe(expectedText);
});

test("formats a weight with the store's decimal separator", () => {
  const locale = { ...DEFAULT_LOCALE, decimalSeparator: ',' } as const;

  expect(formatWeight({ thousandths: 2_750, unit: 'kg' }, locale)).toBe('2,750 kg');
});
