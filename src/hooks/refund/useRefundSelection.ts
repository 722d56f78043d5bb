import { useState } from 'react';
import type { RefundSelection } from '../../domain/refund/refund';
import type { RefundBasis } from '../../domain/refund/refundBasis';
import { EMPTY_SELECTION } from '../../domain/refund/refundSelection';

interface RefundSelectionState {
  selection: RefundSelection;
  changeSelection(selection: RefundSelection): void;
  /** Whether the sale got another refund since the cashier last chose anything. */
  wasRefundedMeanwhile: boolean;
}

/** What the cashier has chosen. It empties when `basis` gets a refund, which may be of the same units. */
export function useRefundSelection(basis: RefundBasis): RefundSelectionState {
  const refundCount = basis.refunds.length;
  const [choice, setChoice] = useState({ selection: EMPTY_SELECTION, refundCount });
  const wasRefundedMeanwhile = choice.refundCount !== refundCount;
  return {
    selection: wasRefundedMeanwhile ? EMPTY_SELECTION : choice.selection,
    changeSelection: selection => setChoice({ selection, refundCount }),
    wasRefundedMeanwhile,
  };
}
