import { formatPhoneAndCard } from './formatPhoneAndCard';

test.each([
  [{ phone: '555', cardNumber: '7' }, '555 · Card\u00A07'],
  [{ phone: null, cardNumber: '7' }, 'Card\u00A07'],
  [{ phone: '555', cardNumber: null }, '555'],
])('formats %j as "%s"', (fields, expected) => {
  expect(formatPhoneAndCard(fields)).toBe(expected);
});
