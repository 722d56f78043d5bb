import { getResult } from '../../../api/apiError';
import { UNCACHED } from '../../../api/baseApi';
import { customersApi } from '../../../api/customersApi';
import { MAX_CUSTOMER_QUERY_LENGTH } from '../../../api/schemas/customers';
import type { Customer } from '../../../domain/customer/customer';
import { filterByCardNumber } from '../../../domain/customer/customerCard';
import { normalizeScan } from '../../../domain/scanning/barcode';
import { createFailure, createSuccess, type Result } from '../../../utils/result';
import { selectCart } from '../../slices/cartsSlice';
import { selectIsOffline } from '../../slices/connectionSlice';
import type { AppThunk } from '../../types';
import { OFFLINE } from '../failures';
import { attachCustomer } from './loyaltyThunks';

/** Finds the one customer whose card number is `scan`. */
export function findCustomerByCard(scan: string): AppThunk<Promise<Result<Customer>>> {
  return async (dispatch, getState) => {
    const cardNumber = normalizeScan(scan);
    if (cardNumber.length > MAX_CUSTOMER_QUERY_LENGTH) {
      return createFailure('scan_too_long', 'That code is too long to be a customer card.');
    }
    if (selectIsOffline(getState())) {
      return OFFLINE;
    }

    const search = await getResult(
      dispatch(customersApi.endpoints.searchCustomers.initiate(cardNumber, UNCACHED)),
    );
    if (!search.ok) {
      return search;
    }

    const { customers } = search.value;
    const [cardholder, ...otherCardholders] = filterByCardNumber(customers, cardNumber);
    return cardholder && otherCardholders.length === 0
      ? createSuccess(cardholder)
      : createFailure('unknown_card', `No customer for card ${cardNumber}`);
  };
}

/** Attaches the customer whose card number the cashier typed. */
export function attachCustomerByCard(text: string): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const cartId = selectCart(getState()).id;
    const result = await dispatch(findCustomerByCard(text));
    if (selectCart(getState()).id !== cartId) {
      return createFailure('cart_changed', 'The card was entered for another cart.');
    }
    return result.ok ? dispatch(attachCustomer(result.value)) : result;
  };
}
