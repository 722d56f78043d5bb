import type { Customer } from '../../../src/domain/customer';

const MAX_RESULT_COUNT = 50;

/** Returns the lower-case words of `text`, without accents or punctuation. */
function splitTerms(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '');
  return plainText.split(/[^\p{L}\p{N}]+/u).filter(term => term !== '');
}

function compactText(text: string | null | undefined): string {
  return splitTerms(text ?? '').join('');
}

export function searchCustomers(customers: readonly Customer[], query: string): Customer[] {
  const terms = splitTerms(query);
  const compactQuery = compactText(query);
  const hasExactCard = (customer: Customer): boolean =>
    compactQuery !== '' && compactText(customer.cardNumber) === compactQuery;

  return customers
    .filter(({ name, phone, cardNumber }) => {
      const fields = [name, phone, cardNumber].map(compactText);
      return terms.every(term => fields.some(field => field.includes(term)));
    })
    .sort((a, b) => Number(hasExactCard(b)) - Number(hasExactCard(a)))
    .slice(0, MAX_RESULT_COUNT);
}
