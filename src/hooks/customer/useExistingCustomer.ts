import type { Customer } from '../../domain/customer/customer';
import { findExistingCustomer } from '../../domain/customer/findExistingCustomer';
import { getPhoneSuffix, isValidPhone, normalizePhone } from '../../domain/customer/phone';
import { normalizeTypedCode } from '../../utils/normalizeTypedCode';
import { useCustomerSearch } from './useCustomerSearch';

function useCustomerCandidates(query: string): Customer[] {
  const search = useCustomerSearch(query);
  return 'customers' in search ? search.customers : [];
}

/** Searches for a customer who has the typed phone number or card. A failed search finds nobody. */
export function useExistingCustomer(
  typedPhone: string,
  typedCardNumber: string,
): Customer | undefined {
  const phone = normalizePhone(typedPhone);
  const cardNumber = normalizeTypedCode(typedCardNumber);
  const phoneCandidates = useCustomerCandidates(isValidPhone(phone) ? getPhoneSuffix(phone) : '');
  const cardCandidates = useCustomerCandidates(cardNumber);
  return findExistingCustomer([...phoneCandidates, ...cardCandidates], { phone, cardNumber });
}
