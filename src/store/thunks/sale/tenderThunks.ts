import { getReceivedAmount, isValidTender, type Tender } from '../../../domain/payment/tender';
import { createFailure, type Result } from '../../../utils/result';
import { selectSettlement } from '../../selectors/cartSelectors';
import { selectCart } from '../../slices/cartsSlice';
import type { AppThunk } from '../../types';
import { editCart } from '../cart/editCart';
import { CARD_EXCEEDS_REMAINING } from '../failures';

/** Records one part of a split payment. It stays with the cart until it is removed. */
export function addTender(tender: Tender): AppThunk<Result> {
  return (dispatch, getState) => {
    if (!isValidTender(tender) || getReceivedAmount(tender) === 0) {
      return createFailure('invalid_tender', 'Enter an amount above zero.');
    }
    if (tender.method === 'card' && tender.amount > selectSettlement(getState()).remaining) {
      return CARD_EXCEEDS_REMAINING;
    }
    const tenders = [...selectCart(getState()).tenders, tender];
    return dispatch(editCart({ tenders, rejection: null }));
  };
}

export function removeTender(tenderIndex: number): AppThunk<Result> {
  return (dispatch, getState) => {
    const tenders = selectCart(getState()).tenders.filter((_, index) => index !== tenderIndex);
    return dispatch(editCart({ tenders, rejection: null }));
  };
}

/** Clears the reason that the last sale attempt was not recorded. */
export function dismissRejection(): AppThunk<Result> {
  return editCart({ rejection: null });
}
