import Printer from 'lucide-react-native/icons/printer';
import PrinterCheck from 'lucide-react-native/icons/printer-check';
import type { ReactElement } from 'react';
import type { ReceiptStatus } from '../../store/selectors/receiptSelectors';
import { PRINT_FAILURE_TEXT } from '../status/printFailureText';
import { Notice } from '../ui/Notice';

interface ReceiptNoticeProps {
  status: ReceiptStatus;
  /** Whether the sale took cash and its drawer pulse never went out. */
  isDrawerPulseUnsent: boolean;
}

export function ReceiptNotice({ status, isDrawerPulseUnsent }: ReceiptNoticeProps): ReactElement {
  const drawerText = isDrawerPulseUnsent ? ' The cash drawer did not open.' : '';

  switch (status) {
    case 'printing':
      return <Notice tone="info" icon={Printer} title="Printing the receipt" />;
    case 'printed':
      return (
        <Notice
          tone={isDrawerPulseUnsent ? 'warning' : 'success'}
          icon={PrinterCheck}
          title="Receipt printed"
          message={drawerText.trim()}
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
        <Notice
          tone="warning"
          icon={Printer}
          title="Receipt not printed"
          message={`The sale is saved.${drawerText} ${PRINT_FAILURE_TEXT[status]}`}
        />
      );
  }
}
