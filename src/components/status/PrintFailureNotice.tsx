import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import type { FailedDelivery } from '../../domain/receipt/delivery';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { selectFailureCause } from '../../store/selectors/printerSelectors';
import type { PrintOutcome } from '../../store/slices/printerSlice';
import { Notice } from '../ui/Notice';
import { formatDeliveryTitle, PRINT_FAILURE_TEXT } from './printFailureText';

interface PrintFailureNoticeProps {
  /** What did not print, capitalized: "Receipt". */
  subject: string;
  delivery: FailedDelivery;
  /** The status that the job ended with. */
  printerStatus: PrintOutcome['printerStatus'];
  /** Precedes the advice. */
  message?: string;
}

/** A document that did not print, with advice that follows the printer's current status. */
export function PrintFailureNotice({
  subject,
  delivery,
  printerStatus,
  message,
}: PrintFailureNoticeProps): ReactElement {
  const cause = useAppSelector(state => selectFailureCause(state, printerStatus));

  return (
    <Notice
      tone="warning"
      icon={Printer}
      title={formatDeliveryTitle(subject, delivery)}
      message={[message, PRINT_FAILURE_TEXT[cause]].filter(Boolean).join(' ')}
    />
  );
}
