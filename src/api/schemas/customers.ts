import { z } from 'zod';
import type { Customer, CustomerEnrollment } from '../../domain/customer/customer';
import { isValidPhone, MAX_PHONE_LENGTH } from '../../domain/customer/phone';
import { idSchema } from './primitives';

export const MAX_CUSTOMER_QUERY_LENGTH = 100;
export const MAX_CUSTOMER_NAME_LENGTH = 100;
export const MAX_CARD_NUMBER_LENGTH = 64;

export const customerSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string().nullish(),
  cardNumber: z.string().nullish(),
  loyaltyPoints: z.int(),
}) satisfies z.ZodType<Customer>;

export const customerEnrollmentSchema = z.object({
  name: z.string().min(1).max(MAX_CUSTOMER_NAME_LENGTH),
  phone: z
    .string()
    .max(MAX_PHONE_LENGTH)
    .refine(isValidPhone)
    .describe('7 to 15 digits, with any leading +, spaces, brackets, hyphens, dots and slashes.'),
  cardNumber: z.string().min(1).max(MAX_CARD_NUMBER_LENGTH).optional(),
}) satisfies z.ZodType<CustomerEnrollment>;

export const customerQuerySchema = z.object({
  query: z.string().max(MAX_CUSTOMER_QUERY_LENGTH).describe('A name, phone or card number.'),
});

export const customerListSchema = z.object({ customers: z.array(customerSchema) });

export type CustomerList = z.infer<typeof customerListSchema>;
