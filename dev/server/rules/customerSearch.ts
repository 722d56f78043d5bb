import type { Customer } from '../../../src/domain/customer/customer';
import { isSamePhone, isValidPhone, normalizePhone } from '../../../src/domain/customer/phone';
import { tokenize } from '../../../src/domain/search/tokenize';

const MAX_RESULT_COUNT = 50;

/** `tokenize` keeps "555.010" whole as a decimal, but in a phone number it is two groups. */
function splitTerms(text: string): string[] {
  return tokenize(text.replace(/[./,]/g, ' '));
}

function compactText(text: string | null | undefined): string {
  return splitTerms(text ?? '').join('');
}

export function searchCustomers(customers: readonly Customer[], query: string): Customer[] {
  const terms = splitTerms(query);
  const compactQuery = compactText(query);
  const typedPhone = normalizePhone(query);
  const hasExactCard = (customer: Customer): boolean =>
    compactQuery !== '' && compactText(customer.cardNumber) === compactQuery;

  return customers
    .filter(({ name, phone, cardNumber }) => {
      const fields = [name, phone, cardNumber].map(compactText);
      return (
        (isValidPhone(typedPhone) && isSamePhone(phone ?? '', typedPhone)) ||
        terms.every(term => fields.some(field => field.includes(term)))
      );
    })
    .sort((a, b) => Number(hasExactCard(b)) - Number(hasExactCard(a)))
    .slice(0, MAX_RESULT_COUNT);
}
