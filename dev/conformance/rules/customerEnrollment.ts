import { randomInt, randomUUID } from 'node:crypto';
import { expect } from 'expect';
import { customerSchema } from '../../../src/api/schemas/customers';
import type { Customer, CustomerEnrollment } from '../../../src/domain/customer/customer';
import { readCustomer } from '../client/customers';
import type { Register } from '../client/register';
import { readBody, sendConcurrently } from '../client/responses';
import type { RuleGroup } from '../rule';

const DUPLICATE_QUOTE = 'Otherwise the one who has that card, or else that phone number.';

/** The numbers are random, so that another run on the same server finds no duplicate. */
function buildEnrollment(): Required<CustomerEnrollment> {
  return {
    name: 'Conformance Test',
    phone: `0170 ${randomInt(10_000_000, 100_000_000)}`,
    cardNumber: String(randomInt(1e11, 1e12)),
  };
}

async function enrollCustomer(
  register: Register,
  enrollment: CustomerEnrollment,
  id: string = randomUUID(),
): Promise<Customer> {
  return readBody(
    await register.sendRequest('PUT', `/customers/${id}`, enrollment),
    customerSchema,
  );
}

export const customerEnrollmentRules: RuleGroup = {
  name: 'customer_enrollment',
  feature: 'customer_enrollment',
  rules: [
    {
      name: 'creates a customer without points',
      quote: 'Otherwise a new one with that `id` and 0 points.',
      async check({ register, otherRegister }) {
        const [id, enrollment] = [randomUUID(), buildEnrollment()];
        await enrollCustomer(register, enrollment, id);
        expect(await readCustomer(otherRegister, id)).toEqual({
          ...enrollment,
          id,
          loyaltyPoints: 0,
        });
      },
    },
    {
      name: 'a known id changes nothing',
      quote: 'The one who has that `id`, unchanged, so that a repeated request creates nothing.',
      async check({ register }) {
        const customer = await enrollCustomer(register, buildEnrollment());
        expect(await enrollCustomer(register, buildEnrollment(), customer.id)).toEqual(customer);
      },
    },
    {
      name: 'returns the customer who has the card',
      quote: DUPLICATE_QUOTE,
      async check({ register }) {
        const enrollment = buildEnrollment();
        const customer = await enrollCustomer(register, enrollment);
        const duplicate = { ...buildEnrollment(), cardNumber: enrollment.cardNumber };
        expect(await enrollCustomer(register, duplicate)).toEqual(customer);
      },
    },
    {
      name: 'returns the customer who has the phone number without its country code',
      quote:
        'Compare numbers without punctuation, leading zeros, or a country code that only one of them has',
      async check({ register }) {
        const enrollment = buildEnrollment();
        const customer = await enrollCustomer(register, enrollment);
        const duplicate = { ...buildEnrollment(), phone: enrollment.phone.replace(/^0/, '+49 ') };
        expect(await enrollCustomer(register, duplicate)).toEqual(customer);
      },
    },
    {
      name: 'concurrent enrollments of one person create one customer',
      quote: DUPLICATE_QUOTE,
      async check({ register }) {
        const enrollment = buildEnrollment();
        const customers = await sendConcurrently(() => enrollCustomer(register, enrollment));
        expect(new Set(customers.map(({ id }) => id)).size).toBe(1);
      },
    },
  ],
};
