import { z } from 'zod';
import type { Customer } from '../../domain/customer/customer';
import { idSchema } from './primitives';

export const MAX_CUSTOMER_QUERY_LENGTH = 100;

export const customerSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string().nullish(),
  cardNumber: z.string().nullish(),
  loyaltyPoints: z.int(),
}) satisfies z.ZodType<Customer>;

export const customerQuerySchema = z.object({
  query: z.string().max(MAX_CUSTOMER_QUERY_LENGTH).describe('A name, phone or card number.'),
});

export const customerListSchema = z.object({ customers: z.array(customerSchema) });

export type CustomerList = z.infer<typeof customerListSchema>;
