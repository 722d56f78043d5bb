import { z } from 'zod';
import { customerSchema } from '../../domain/customer/customer';

export const MAX_CUSTOMER_QUERY_LENGTH = 100;

export const customerQuerySchema = z.object({
  query: z.string().max(MAX_CUSTOMER_QUERY_LENGTH).describe('A name, phone or card number.'),
});

export const customerListSchema = z.object({ customers: z.array(customerSchema) });

export type CustomerList = z.infer<typeof customerListSchema>;
