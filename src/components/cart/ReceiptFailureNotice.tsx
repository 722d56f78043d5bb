import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { receiptFailureChanged, type ReceiptFailure } from '../../store/slices/cartFeedbackSlice';
import { selectReceiptDelivery } from '../../store/slices/cartsSlice';
import { selectHasFeature } from '../../store/slices/catalogSlice';
import { DRAWER_FAILURE_TEXT, formatDeliveryTitle } from '../status/printFailureText';
import { DismissibleStrip } from '../ui/DismissibleStrip';

interface ReceiptFailureNoticeProps {
  receipt: ReceiptFailure;
  isCollapsed: boolean;
}

/** Reports a print job that failed after the cashier had left Receipt Done. */
export function ReceiptFailureNotice({
  receipt,
  isCollapsed,
}: ReceiptFailureNoticeProps): ReactElement {
  const dispatch = useAppDispatch();
  const hasRecentSales = useAppSelector(state => selectHasFeature(state, 'recent_sales'));
  const delivery = useAppSelector(state => selectReceiptDelivery(state, receipt.saleId));
  const receiptAdvice = hasRecentSales
    ? 'Check the printer, then print it from Recent sales.'
    : 'Check the printer.';
  const sentences = [
    `Sale ${receipt.saleNumber} is saved.`,
    receipt.failedPulse && DRAWER_FAILURE_TEXT[receipt.failedPulse],
    receipt.isReceiptMissing ? receiptAdvice : 'Use its key.',
  ];
  return (
    <DismissibleStrip
      tone="warning"
      icon={Printer}
      title={
        receipt.isReceiptMissing
          ? formatDeliveryTitle('Receipt', delivery)
          : 'Check the cash drawer'
      }
      message={sentences.filter(Boolean).join(' ')}
      isCollapsed={isCollapsed}
      onDismiss={() => dispatch(receiptFailureChanged(null))}
    />
  );
}
