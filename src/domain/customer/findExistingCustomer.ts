import type { Customer, CustomerEnrollment } from './customer';
import { filterByCardNumber } from './customerCard';
import { isSamePhone } from './phone';

/** Returns the customer who has the card of `enrollment`, or else one who has its phone number. */
export function findExistingCustomer(
  customers: readonly Customer[],
  { phone, cardNumber = '' }: Omit<CustomerEnrollment, 'name'>,
): Customer | undefined {
  return (
    filterByCardNumber(customers, cardNumber)[0] ??
    customers.find(customer => isSamePhone(customer.phone ?? '', phone))
  );
}
