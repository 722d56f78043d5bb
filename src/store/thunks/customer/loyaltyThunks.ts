import { customersApi } from '../../../api/customersApi';
import {
  canAffordReward,
  type Customer,
  type LoyaltyReward,
} from '../../../domain/customer/customer';
import { createFailure, type Result } from '../../../utils/result';
import { selectRedeemedReward } from '../../selectors/cartSelectors';
import { selectCart } from '../../slices/cartsSlice';
import type { AppThunk } from '../../types';
import { editCart, forceCartChange } from '../cart/editCart';

/** Attaches `customer`. A different customer's reward is removed. */
export function attachCustomer(customer: Customer): AppThunk<Result> {
  return (dispatch, getState) => {
    const { customerId, redeemedRewardId } = selectCart(getState());
    dispatch(
      customersApi.util.upsertQueryEntries([
        { endpointName: 'getCustomer', arg: customer.id, value: customer },
      ]),
    );
    return dispatch(
      editCart({
        customerId: customer.id,
        customerName: customer.name,
        redeemedRewardId: customerId === customer.id ? redeemedRewardId : null,
      }),
    );
  };
}

export function detachCustomer(): AppThunk<Result> {
  return editCart({ customerId: null, customerName: null, redeemedRewardId: null });
}

/** Redeems `reward` for the attached `customer`, in place of any other reward. */
export function redeemReward(customer: Customer, reward: LoyaltyReward): AppThunk<Result> {
  return (dispatch, getState) => {
    if (selectCart(getState()).customerId !== customer.id || !canAffordReward(customer, reward)) {
      return createFailure('insufficient_points', `Not enough points for ${reward.name}.`);
    }
    return dispatch(editCart({ redeemedRewardId: reward.id }));
  };
}

export function removeReward(): AppThunk<Result> {
  return editCart({ redeemedRewardId: null });
}

function withdrawReward(message: string): AppThunk {
  return forceCartChange({ redeemedRewardId: null }, message);
}

/** Removes the active cart's reward if the catalog no longer has it. */
export function removeWithdrawnReward(): AppThunk {
  return (dispatch, getState) => {
    if (selectCart(getState()).redeemedRewardId && selectRedeemedReward(getState()) === null) {
      dispatch(withdrawReward('The reward is no longer offered and was removed.'));
    }
  };
}

/** Removes the reward if `customer`, fresh from the server, is attached and cannot afford it. */
export function removeUnaffordableReward(customer: Customer): AppThunk {
  return (dispatch, getState) => {
    const { status, customerId } = selectCart(getState());
    const reward = selectRedeemedReward(getState());
    if (
      status === 'active' &&
      customerId === customer.id &&
      reward &&
      !canAffordReward(customer, reward)
    ) {
      dispatch(
        withdrawReward(
          `${customer.name} no longer has enough points, so ${reward.name} was removed.`,
        ),
      );
    }
  };
}

export function applyCustomerChange(customer: Customer): AppThunk {
  return (dispatch, getState) => {
    dispatch(customersApi.util.updateQueryData('getCustomer', customer.id, () => customer));
    for (const query of customersApi.util.selectCachedArgsForQuery(getState(), 'searchCustomers')) {
      dispatch(
        customersApi.util.updateQueryData('searchCustomers', query, ({ customers }) => ({
          customers: customers.map(other => (other.id === customer.id ? customer : other)),
        })),
      );
    }
    dispatch(removeUnaffordableReward(customer));
  };
}
