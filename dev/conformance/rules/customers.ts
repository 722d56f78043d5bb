import { expect } from 'expect';
import { findCustomer, searchCustomers } from '../client/customers';
import type { RuleGroup } from '../rule';

const SEARCH_QUOTE =
  'Search covers name, phone and card number, and ignores case, accents, word order and punctuation.';

function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

export const customerRules: RuleGroup = {
  name: 'Customers',
  rules: [
    {
      name: 'an empty query returns at most 50',
      quote: 'Return at most 50; an empty query returns the first 50.',
      async check({ register }) {
        expect((await searchCustomers(register, '')).length).toBeLessThanOrEqual(50);
      },
    },
    {
      name: 'finds a name in upper case and reverse word order',
      quote: SEARCH_QUOTE,
      async check({ register }) {
        const customer = await findCustomer(register);
        const query = customer.name.toUpperCase().split(' ').reverse().join(', ');
        expect(await searchCustomers(register, query)).toContainEqual(customer);
      },
    },
    {
      name: 'finds a name without its accents',
      quote: SEARCH_QUOTE,
      async check({ register }) {
        const customer = await findCustomer(
          register,
          'a customer with an accent in the name',
          ({ name }) => removeAccents(name) !== name,
        );
        const customers = await searchCustomers(register, removeAccents(customer.name));
        expect(customers).toContainEqual(customer);
      },
    },
    {
      name: 'finds a phone number by its digits',
      quote: SEARCH_QUOTE,
      async check({ register }) {
        const customer = await findCustomer(register, 'a customer with a phone', ({ phone }) =>
          Boolean(phone),
        );
        const digits = String(customer.phone).replace(/\D/g, '');
        expect(await searchCustomers(register, digits)).toContainEqual(customer);
      },
    },
    {
      name: 'ranks an exact card number first',
      quote: 'An exact card number ranks first.',
      async check({ register }) {
        const customer = await findCustomer(register, 'a customer with a card', ({ cardNumber }) =>
          Boolean(cardNumber),
        );
        const [firstCustomer] = await searchCustomers(register, String(customer.cardNumber));
        expect(firstCustomer).toEqual(customer);
      },
    },
  ],
};
