import { useCallback, useState } from 'react';
import type { Cents } from '../../domain/money/money';
import {
  getRemaining,
  settleTenders,
  type Settlement,
  type Tender,
} from '../../domain/payment/tender';
import {
  getPaymentAction,
  INITIAL_TENDER_ENTRY,
  reduceTenderEntry,
  type PaymentAction,
  type TenderEntry,
  type TenderEntryAction,
} from '../../domain/payment/tenderEntry';
import {
  selectAcknowledgedTotal,
  selectCartLines,
  selectCartTotals,
  selectPricingMode,
} from '../../store/selectors/cartSelectors';
import { selectCart } from '../../store/slices/cartsSlice';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { selectDefaultPaymentMethod } from '../../store/slices/displaySettingsSlice';
import { submitSale } from '../../store/thunks/sale/saleThunks';
import { addTender } from '../../store/thunks/sale/tenderThunks';
import { SUCCESS, type Result } from '../../utils/result';
import { useAppDispatch, useAppSelector } from '../app/reduxHooks';

export interface Payment {
  total: Cents;
  /** The recorded tenders, applied to `total`. */
  settlement: Settlement;
  /** What the method of `entry` must pay to finish the sale. */
  amountDue: Cents;
  entry: TenderEntry;
  updateEntry(action: TenderEntryAction): void;
  mainAction: PaymentAction;
  /** The entry as a tender, or null if it is not a valid one or nothing remains. */
  entryTender: Tender | null;
  /** The change after `entryTender`. */
  changeDue: Cents;
  /** Fails only if nothing was submitted. After that, the cart holds the outcome. */
  performAction(): Promise<Result>;
  isSending: boolean;
  isOffline: boolean;
  hasLines: boolean;
}

/** An entry belongs to the recorded `tenders` that it follows, so other tenders reset it. */
function getDraftEntry(
  draft: { tenders: Tender[]; entry: TenderEntry },
  tenders: Tender[],
  method: Tender['method'],
): TenderEntry {
  return draft.tenders === tenders ? draft.entry : { ...INITIAL_TENDER_ENTRY, method };
}

/** The state of the Payment form. */
export function usePayment(): Payment {
  const dispatch = useAppDispatch();
  const total = useAppSelector(state => selectCartTotals(state).total);
  const acknowledgedTotal = useAppSelector(selectAcknowledgedTotal);
  const hasLines = useAppSelector(state => selectCartLines(state).length > 0);
  const isOffline = useAppSelector(selectIsOffline);
  const cartTenders = useAppSelector(state => selectCart(state).tenders);
  const isSending = useAppSelector(state => selectCart(state).status === 'submitting');
  const increment = useAppSelector(state => selectPricingMode(state).cashRoundingIncrement);
  const defaultMethod = useAppSelector(selectDefaultPaymentMethod);
  const [draft, setDraft] = useState({
    tenders: cartTenders,
    entry: { ...INITIAL_TENDER_ENTRY, method: defaultMethod },
  });
  // A submitting cart includes the final tender, which the form keeps showing as its entry.
  const tenders = isSending ? draft.tenders : cartTenders;
  const draftEntry = getDraftEntry(draft, tenders, defaultMethod);
  const updateEntry = useCallback(
    (action: TenderEntryAction) =>
      setDraft(current => ({
        tenders,
        entry: reduceTenderEntry(getDraftEntry(current, tenders, defaultMethod), action),
      })),
    [tenders, defaultMethod],
  );

  const settlement = settleTenders(total, tenders, increment);
  const entry = { ...draftEntry, isSplit: draftEntry.isSplit || tenders.length > 0 };
  const mainAction: PaymentAction = hasLines
    ? getPaymentAction(entry, settlement)
    : { type: 'blocked' };
  const entryTender = mainAction.type === 'blocked' ? null : mainAction.tender;
  const { changeDue } = settleTenders(total, tenders.concat(entryTender ?? []), increment);

  async function performAction(): Promise<Result> {
    switch (mainAction.type) {
      case 'confirm': {
        setDraft({ tenders, entry: draftEntry });
        const result = await dispatch(submitSale(acknowledgedTotal, mainAction.tender));
        return 'status' in result ? SUCCESS : result;
      }
      case 'add':
        return dispatch(addTender(mainAction.tender));
      case 'blocked':
        return SUCCESS;
    }
  }

  return {
    total,
    settlement,
    amountDue: getRemaining(settlement, entry.method),
    entry,
    updateEntry,
    mainAction,
    entryTender,
    changeDue,
    performAction,
    isSending,
    isOffline,
    hasLines,
  };
}
