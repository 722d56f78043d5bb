import { z } from 'zod';
import { MAX_CARD_NUMBER_LENGTH, MAX_CUSTOMER_NAME_LENGTH } from '../../api/schemas/customers';
import type { CustomerEnrollment } from '../../domain/customer/customer';
import { isValidPhone, normalizePhone } from '../../domain/customer/phone';
import { normalizeTypedCode } from '../../utils/normalizeTypedCode';
import { normalizeTypedText } from '../../utils/normalizeTypedText';

const LETTER = /\p{L}/u;

export const newCustomerFormSchema = z.object({
  name: z
    .string()
    .overwrite(normalizeTypedText)
    .normalize('NFC')
    .regex(LETTER, 'Enter the customer’s name.')
    .max(MAX_CUSTOMER_NAME_LENGTH, `Use at most ${MAX_CUSTOMER_NAME_LENGTH} characters.`),
  phone: z
    .string()
    .overwrite(normalizePhone)
    .refine(isValidPhone, 'Enter the whole phone number, with its area code.'),
  cardNumber: z
    .string()
    .overwrite(normalizeTypedCode)
    .max(MAX_CARD_NUMBER_LENGTH, 'That is too long to be a card number.')
    .transform(cardNumber => cardNumber || undefined),
}) satisfies z.ZodType<CustomerEnrollment>;

export type NewCustomerFields = z.input<typeof newCustomerFormSchema>;

/** Fills the field that a customer search for `query` most likely was about. */
export function getInitialFields(query: string): NewCustomerFields {
  const phone = normalizePhone(query);
  return {
    name: /\d/.test(phone) ? '' : query,
    phone: isValidPhone(phone) ? phone : '',
    cardNumber: '',
  };
}
