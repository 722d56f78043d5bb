import { getResult } from '../../api/apiError';
import { UNCACHED } from '../../api/baseApi';
import { customersApi } from '../../api/customersApi';
import { MAX_CUSTOMER_QUERY_LENGTH } from '../../api/schemas/customers';
import { normalizeScan } from '../../domain/scanning/barcode';
import { filterByCardNumber } from '../../domain/customer/customerCard';
import { createFailure, type Result } from '../../utils/result';
import { selectCart } from '../slices/cartsSlice';
import { selectIsOffline } from '../slices/connectionSlice';
import type { AppThunk } from '../types';
import { OFFLINE } from './failures';
import { attachCustomer } from './loyaltyThunks';

/**
 * Attaches the one customer whose card number is `scan`. The failure code is `ambiguous_card`
 * when `scan` has search results but identifies none of them.
 */
export function attachCustomerByCard(scan: string): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const cardNumber = normalizeScan(scan);
    if (cardNumber.length > MAX_CUSTOMER_QUERY_LENGTH) {
      return createFailure('scan_too_long', 'That code is too long to be a customer card.');
    }
    if (selectIsOffline(getState())) {
      return OFFLINE;
    }
    const cartId = selectCart(getState()).id;
    const search = await getResult(
      dispatch(customersApi.endpoints.searchCustomers.initiate(cardNumber, UNCACHED)),
    );
    if (!search.ok) {
      return search;
    }
    if (selectCart(getState()).id !== cartId) {
      return createFailure('cart_changed', 'The card was scanned for another cart.');
    }
    const { customers } = search.value;
    const [cardholder, ...otherCardholders] = filterByCardNumber(customers, cardNumber);
    if (!cardholder) {
      const code = customers.length > 0 ? 'ambiguous_card' : 'unknown_card';
      return createFailure(code, `No customer for card ${cardNumber}`);
    }
    return otherCardholders.length > 0
      ? createFailure(
          'ambiguous_card',
          `Several customers have card ${cardNumber}. Search by name.`,
        )
      : dispatch(attachCustomer(cardholder));
  };
}
