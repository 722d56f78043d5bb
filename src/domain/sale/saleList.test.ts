import dayjs from 'dayjs';
import { areOnSameDay, getPaymentKind, normalizeSaleNumber } from './saleList';

test.each(['1042', '#1042', ' # 10 42 ', '＃１０４２', ']C01042\r'])(
  'reads %j as sale number 1042',
  text => {
    expect(normalizeSaleNumber(text)).toBe('1042');
  },
);

test.each([
  [['cash'], 'cash'],
  [['card'], 'card'],
  [['card', 'cash'], 'split'],
  [[], 'none'],
])('classifies the tender methods %j as %s', (tenderMethods, expected) => {
  expect(getPaymentKind(tenderMethods)).toBe(expected);
});

test.each([
  ['2020-01-06T00:00:00', true],
  ['2020-01-07T00:00:00', false],
])('compares %s with the last minute of January 6 as %s', (createdAt, expected) => {
  expect(areOnSameDay({ createdAt }, { createdAt: '2020-01-06T23:59:00' })).toBe(expected);
});

test('treats the end of the list as another day', () => {
  expect(areOnSameDay({ createdAt: dayjs().toISOString() }, undefined)).toBe(false);
});
