import Printer from 'lucide-react-native/icons/printer';
import PrinterCheck from 'lucide-react-native/icons/printer-check';
import type { ReactElement } from 'react';
import { isDelivered } from '../../domain/receipt/delivery';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { selectFailedPulse, selectReceiptStatus } from '../../store/selectors/receiptSelectors';
import { selectCart, selectReceiptDelivery } from '../../store/slices/cartsSlice';
import { selectReceiptJob } from '../../store/slices/printerSlice';
import { PrintFailureNotice } from '../status/PrintFailureNotice';
import {
  DRAWER_FAILURE_TEXT,
  formatDeliveryTitle,
  PRINT_FAILURE_TEXT,
} from '../status/printFailureText';
import { Notice } from '../ui/Notice';

const DELIVERED_PRESENTATIONS = {
  confirmed: { tone: 'success', icon: PrinterCheck },
  assumed: { tone: 'neutral', icon: Printer },
} as const;

/** What became of the receipt and the drawer pulse of the completed sale. */
export function ReceiptNotice({ saleId }: { saleId: string }): ReactElement {
  const status = useAppSelector(state => selectReceiptStatus(state, saleId));
  const failedPulse = useAppSelector(state => {
    const cart = selectCart(state);
    return cart.status === 'completed' ? selectFailedPulse(state, cart) : null;
  });
  const hasPrintedBefore = useAppSelector(state =>
    isDelivered(selectReceiptDelivery(state, saleId)),
  );
  const jobStatus = useAppSelector(
    state => selectReceiptJob(state, saleId)?.outcome?.printerStatus,
  );
  const drawerText = failedPulse ? DRAWER_FAILURE_TEXT[failedPulse] : undefined;

  switch (status) {
    case 'printing':
      return <Notice tone="info" icon={Printer} title="Printing the receipt" />;
    case 'confirmed':
    case 'assumed': {
      const { tone, icon } = DELIVERED_PRESENTATIONS[status];
      return (
        <Notice
          tone={failedPulse ? 'warning' : tone}
          icon={icon}
          title={formatDeliveryTitle('Receipt', status)}
          message={drawerText}
        />
      );
    }
    case 'not_requested':
      return (
        <Notice
          tone={failedPulse ? 'warning' : 'neutral'}
          icon={Printer}
          title="The sale is saved"
          message={drawerText ?? 'Receipts print on request.'}
        />
      );
    case 'not_set_up':
      return (
        <Notice
          tone="neutral"
          icon={Printer}
          title="The sale is saved"
          message={PRINT_FAILURE_TEXT.not_set_up}
        />
      );
    default:
      return (
        <PrintFailureNotice
          subject={hasPrintedBefore ? 'Copy' : 'Receipt'}
          delivery={status}
          // Jobs are not stored, so after a restart only the printer's current status is known.
          printerStatus={jobStatus ?? 'unreachable'}
          message={['The sale is saved.', drawerText].filter(Boolean).join(' ')}
        />
      );
  }
}
