import { formatDate, formatDayAndTime } from '../../utils/formatTime';
import { formatMoney, formatRate, formatShortMoney } from '../money/money';
import { getLocale } from './storeProfile';

const TIMESTAMP = '2020-01-06T14:41:00';
const EUROPEAN = getLocale({
  currencySymbol: '€',
  symbolPosition: 'after',
  decimalSeparator: ',',
  dateOrder: 'dmy',
  uses24HourClock: true,
});

test.each([
  [123_456, '1.234,56\u00a0€'],
  [-2, '-0,02\u00a0€'],
])('formats %d cents as %s', (amount, expected) => {
  expect(formatMoney(amount, EUROPEAN)).toBe(expected);
});

test("groups thousands with the profile's own separator", () => {
  const locale = getLocale({ currencySymbol: 'CHF ', groupSeparator: "'" });

  expect(formatMoney(123_456, locale)).toBe("CHF 1'234.56");
});

test('keeps the symbol of a whole amount in the short form', () => {
  expect(formatShortMoney(2_000, EUROPEAN)).toBe('20\u00a0€');
});

test('formats a rate with the decimal separator', () => {
  expect(formatRate(0.055, EUROPEAN)).toBe('5,5%');
});

test('formats an earlier day with the date order and the 24-hour clock', () => {
  expect(formatDayAndTime(TIMESTAMP, EUROPEAN)).toBe('6 Jan, 14:41');
});

test.each([
  ['mdy', 'Jan 6, 2020'],
  ['dmy', '6 Jan 2020'],
  ['ymd', '2020-01-06'],
] as const)('formats a date in %s order as %s', (dateOrder, expected) => {
  expect(formatDate(TIMESTAMP, getLocale({ dateOrder }))).toBe(expected);
});
