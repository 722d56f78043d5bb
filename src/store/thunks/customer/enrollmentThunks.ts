import { UNTRACKED } from '../../../api/baseApi';
import { customersApi } from '../../../api/customersApi';
import type { Customer, CustomerEnrollment } from '../../../domain/customer/customer';
import { createFailure, createSuccess, type Result } from '../../../utils/result';
import { selectCart } from '../../slices/cartsSlice';
import { selectIsOffline } from '../../slices/connectionSlice';
import type { AppThunk } from '../../types';
import { OFFLINE } from '../failures';
import { sendWrite } from '../storeThenSend';
import { attachCustomer } from './loyaltyThunks';

export interface EnrollmentOutcome {
  customer: Customer;
  /** The server created nothing, because `customer` already has the phone number or the card. */
  isExisting: boolean;
}

/**
 * Creates a customer under `id`, and attaches them. Nothing is stored first: after a restart the
 * same phone number finds the customer, whatever the id.
 */
export function enrollCustomer(
  id: string,
  enrollment: CustomerEnrollment,
): AppThunk<Promise<Result<EnrollmentOutcome>>> {
  return async (dispatch, getState) => {
    if (selectIsOffline(getState())) {
      return OFFLINE;
    }
    const cartId = selectCart(getState()).id;
    const request = customersApi.endpoints.enrollCustomer.initiate({ id, enrollment }, UNTRACKED);
    const result = await dispatch(sendWrite({ request }));
    if (!result.ok) {
      return result;
    }
    const customer = result.value;
    if (customer.id !== id) {
      return createSuccess({ customer, isExisting: true });
    }
    if (selectCart(getState()).id !== cartId) {
      return createFailure('cart_changed', `${customer.name} was added, but not to this cart.`);
    }
    const attachment = dispatch(attachCustomer(customer));
    return attachment.ok ? createSuccess({ customer, isExisting: false }) : attachment;
  };
}
