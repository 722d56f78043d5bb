import type { Customer } from './customer';
import { tokenize } from '../search/tokenize';

function normalizeCardNumber(cardNumber: string): string {
  return tokenize(cardNumber).join('');
}

/** Returns the customers whose whole card number is `cardNumber`, ignoring case and separators. */
export function filterByCardNumber(customers: readonly Customer[], cardNumber: string): Customer[] {
  const expected = normalizeCardNumber(cardNumber);
  return customers.filter(
    customer => expected !== '' && normalizeCardNumber(customer.cardNumber ?? '') === expected,
  );
}
