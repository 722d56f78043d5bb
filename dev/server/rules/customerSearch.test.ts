import { CUSTOMERS } from '../../fixtures';
import { searchCustomers } from './customerSearch';

test.each([
  ['OKAFOR maya', 'Maya Okafor'],
  ['zoe belanger', 'Zoë Bélanger'],
  ['5550104477', 'Maya Okafor'],
  ['15550104477', 'Maya Okafor'],
  ['555.010 4477', 'Maya Okafor'],
  ["o'connell", 'Grace O’Connell'],
])('finds only one customer for "%s"', (query, expectedName) => {
  expect(searchCustomers(CUSTOMERS, query)).toMatchObject([{ name: expectedName }]);
});

test('ranks an exact card number first', () => {
  const customers = [
    { id: 'partial', name: 'A', cardNumber: '12345', loyaltyPoints: 0 },
    { id: 'exact', name: 'B', cardNumber: '1234', loyaltyPoints: 0 },
  ];

  expect(searchCustomers(customers, '1234')).toMatchObject([{ id: 'exact' }, { id: 'partial' }]);
});

test('returns the first 50 customers for an empty query', () => {
  expect(searchCustomers(Array(60).fill(CUSTOMERS[0]), '')).toHaveLength(50);
});
