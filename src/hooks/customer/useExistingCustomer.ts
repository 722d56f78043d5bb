import { skipToken } from '@reduxjs/toolkit/query';
import { useSearchCustomersQuery } from '../../api/customersApi';
import { MAX_CUSTOMER_QUERY_LENGTH } from '../../api/schemas/customers';
import type { Customer } from '../../domain/customer/customer';
import { findExistingCustomer } from '../../domain/customer/findExistingCustomer';
import { getPhoneSuffix, isValidPhone, normalizePhone } from '../../domain/customer/phone';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { normalizeTypedCode } from '../../utils/normalizeTypedCode';
import { useAppSelector } from '../app/reduxHooks';
import { useConfig } from '../app/useConfig';
import { useDebouncedValue } from '../app/useDebouncedValue';

function useCustomerCandidates(query: string): Customer[] {
  const sentQuery = useDebouncedValue(query, useConfig().searchDebounceMs);
  const isSkipped =
    useAppSelector(selectIsOffline) ||
    sentQuery === '' ||
    sentQuery.length > MAX_CUSTOMER_QUERY_LENGTH;
  const { currentData } = useSearchCustomersQuery(isSkipped ? skipToken : sentQuery, {
    refetchOnMountOrArgChange: true,
  });
  return currentData?.customers ?? [];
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
