import Printer from 'lucide-react-native/icons/printer';
import PrinterCheck from 'lucide-react-native/icons/printer-check';
import type { ReactElement } from 'react';
import type { FailedDelivery } from '../../domain/receipt/delivery';
import type { ReceiptStatus } from '../../store/selectors/receiptSelectors';
import type { PrintOutcome } from '../../store/slices/printerSlice';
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

interface DeliveryNoticeProps {
  recordName: 'sale' | 'refund';
  /** What prints, capitalized: "Receipt". */
  subject: string;
  /** Replaces `subject` when the document did not print. */
  failedSubject?: string;
  status: ReceiptStatus;
  failedPulse: FailedDelivery | null;
  /** The status that the last job ended with. */
  jobStatus: PrintOutcome['printerStatus'] | undefined;
}

/** What became of the document and the drawer pulse of a sale or a refund. */
export function DeliveryNotice({
  recordName,
  subject,
  failedSubject = subject,
  status,
  failedPulse,
  jobStatus,
}: DeliveryNoticeProps): ReactElement {
  const savedText = `The ${recordName} is saved`;
  const drawerText = failedPulse ? DRAWER_FAILURE_TEXT[failedPulse] : undefined;

  switch (status) {
    case 'printing':
      return <Notice tone="info" icon={Printer} title={`Printing the ${subject.toLowerCase()}`} />;
    case 'confirmed':
    case 'assumed': {
      const { tone, icon } = DELIVERED_PRESENTATIONS[status];
      return (
        <Notice
          tone={failedPulse ? 'warning' : tone}
          icon={icon}
          title={formatDeliveryTitle(subject, status)}
          message={drawerText}
        />
      );
    }
    case 'not_requested':
      return (
        <Notice
          tone={failedPulse ? 'warning' : 'neutral'}
          icon={Printer}
          title={savedText}
          message={drawerText ?? 'Receipts print on request.'}
        />
      );
    case 'not_set_up':
      return (
        <Notice
          tone="neutral"
          icon={Printer}
          title={savedText}
          message={PRINT_FAILURE_TEXT.not_set_up}
        />
      );
    default:
      return (
        <PrintFailureNotice
          subject={failedSubject}
          delivery={status}
          // Jobs are not stored, so after a restart only the printer's current status is known.
          printerStatus={jobStatus ?? 'unreachable'}
          message={[`${savedText}.`, drawerText].filter(Boolean).join(' ')}
        />
      );
  }
}
