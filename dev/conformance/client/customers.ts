import { customerListSchema, customerSchema } from '../../../src/api/schemas/customers';
import type { Customer } from '../../../src/domain/customer/customer';
import { requirePrecondition } from '../rule';
import type { Register } from './register';
import { readBody } from './responses';

export async function searchCustomers(register: Register, query: string): Promise<Customer[]> {
  const path = `/customers?query=${encodeURIComponent(query)}`;
  return readBody(await register.sendRequest('GET', path), customerListSchema).customers;
}

export async function readCustomer(register: Register, id: string): Promise<Customer> {
  const response = await register.sendRequest('GET', `/customers/${encodeURIComponent(id)}`);
  return readBody(response, customerSchema);
}

/** Returns the match with the most points, so that test sales leave the low balances low. */
export async function findCustomer(
  register: Register,
  description = 'a customer',
  isMatch: (customer: Customer) => boolean = () => true,
): Promise<Customer> {
  const customers = await searchCustomers(register, '');
  customers.sort((a, b) => b.loyaltyPoints - a.loyaltyPoints);
  return requirePrecondition(customers.find(isMatch), description);
}
