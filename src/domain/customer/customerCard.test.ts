import { filterByCardNumber } from './customerCard';

const CARDHOLDER = { id: 'a', name: 'Maya', cardNumber: 'AB-20041', loyaltyPoints: 0 };
const CUSTOMER_WITHOUT_CARD = { id: 'b', name: 'Marcus', phone: '20041', loyaltyPoints: 0 };
const CUSTOMERS = [CARDHOLDER, CUSTOMER_WITHOUT_CARD];

test.each(['AB-20041', 'ab20041', ' AB 200 41 '])('matches the card typed as "%s"', text => {
  expect(filterByCardNumber(CUSTOMERS, text)).toEqual([CARDHOLDER]);
});

test.each(['20041', 'AB-2004', '--', ''])('matches no card for "%s"', text => {
  expect(filterByCardNumber(CUSTOMERS, text)).toEqual([]);
});
