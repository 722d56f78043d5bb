import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { receiptFailureChanged, type ReceiptFailure } from '../../store/slices/cartFeedbackSlice';
import { selectHasFeature } from '../../store/slices/catalogSlice';
import { DismissibleStrip } from '../ui/DismissibleStrip';

/** Reports a print job that failed after the cashier had left Receipt Done. */
export function ReceiptFailureNotice({ receipt }: { receipt: ReceiptFailure }): ReactElement {
  const dispatch = useAppDispatch();
  const hasRecentSales = useAppSelector(state => selectHasFeature(state, 'recent_sales'));
  const sentences = [
    `Sale ${receipt.saleNumber} is saved.`,
    receipt.isDrawerPulseUnsent && 'The cash drawer did not open.',
    hasRecentSales ? 'Check the printer, then print it from Recent sales.' : 'Check the printer.',
  ];
  return (
    <DismissibleStrip
      tone="warning"
      icon={Printer}
      title="Receipt not printed"
      message={sentences.filter(Boolean).join(' ')}
      onDismiss={() => dispatch(receiptFailureChanged(null))}
    />
  );
}
