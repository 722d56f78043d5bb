import { useReducer, useState } from 'react';
import type { Cents } from '../../domain/money/money';
import { settleTenders, type Settlement, type Tender } from '../../domain/payment/tender';
import {
  getPaymentStep,
  INITIAL_TENDER_ENTRY,
  reduceTenderEntry,
  type PaymentStep,
  type TenderEntry,
  type TenderEntryAction,
} from '../../domain/payment/tenderEntry';
import { selectCartTotals } from '../../store/selectors/cartSelectors';
import { selectCart } from '../../store/slices/cartsSlice';
import { submitSale } from '../../store/thunks/saleThunks';
import { addTender } from '../../store/thunks/tenderThunks';
import type { AppThunk } from '../../store/types';
import { SUCCESS, type Result } from '../../utils/result';
import { useAppDispatch, useAppSelector } from '../app/reduxHooks';

export interface Payment {
  total: Cents;
  /** The recorded tenders, applied to `total`. */
  settlement: Settlement;
  entry: TenderEntry;
  updateEntry(action: TenderEntryAction): void;
  step: PaymentStep;
  /** Fails only if nothing was submitted. After that, the cart holds the outcome. */
  performStep(): Promise<Result>;
  isSending: boolean;
}

/** Resolves as soon as the cart is submitting, so that only a failure before that is returned. */
function confirmPayment(total: Cents, finalTender: Tender | null): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const submission = dispatch(submitSale(total, finalTender));
    return selectCart(getState()).status === 'active' ? submission : SUCCESS;
  };
}

/** The state of the Payment form. */
export function usePayment(): Payment {
  const dispatch = useAppDispatch();
  const total = useAppSelector(state => selectCartTotals(state).total);
  const cartTenders = useAppSelector(state => selectCart(state).tenders);
  const isSending = useAppSelector(state => selectCart(state).status === 'submitting');
  const [draft, updateEntry] = useReducer(reduceTenderEntry, INITIAL_TENDER_ENTRY);

  // A submitting cart includes the final tender, which the form keeps showing as its entry.
  const [tenders, setTenders] = useState(cartTenders);
  if (!isSending && tenders !== cartTenders) {
    setTenders(cartTenders);
    updateEntry({ type: 'reset' });
  }

  const settlement = settleTenders(total, tenders);
  const entry = { ...draft, isSplit: draft.isSplit || tenders.length > 0 };
  const step = getPaymentStep(entry, settlement);

  async function performStep(): Promise<Result> {
    switch (step.type) {
      case 'confirm':
        return dispatch(confirmPayment(total, step.tender));
      case 'add':
        return dispatch(addTender(step.tender));
      case 'blocked':
        return SUCCESS;
    }
  }

  return { total, settlement, entry, updateEntry, step, performStep, isSending };
}
