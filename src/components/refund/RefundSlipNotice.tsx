import Printer from 'lucide-react-native/icons/printer';
import PrinterCheck from 'lucide-react-native/icons/printer-check';
import type { ReactElement } from 'react';
import { isDelivered } from '../../domain/receipt/delivery';
import type { RecordedRefund } from '../../domain/refund/localRefund';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { selectHasPrinter } from '../../store/selectors/printerSelectors';
import { selectIsRefundPulseDue } from '../../store/selectors/refundSelectors';
import { selectSlipJob } from '../../store/slices/refundActivitySlice';
import { printRecordedRefund } from '../../store/thunks/refund/recordedRefundThunks';
import { PrintFailureNotice } from '../status/PrintFailureNotice';
import {
  DRAWER_FAILURE_TEXT,
  formatDeliveryTitle,
  PRINT_FAILURE_TEXT,
} from '../status/printFailureText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const SUBJECT = 'Refund slip';

/** What became of the slip and the drawer pulse of `recorded`, with a way to send them again. */
export function RefundSlipNotice({ recorded }: { recorded: RecordedRefund }): ReactElement {
  const dispatch = useAppDispatch();
  const hasPrinter = useAppSelector(selectHasPrinter);
  const job = useAppSelector(state => selectSlipJob(state, recorded.refund.id));
  const isPulseDue = useAppSelector(state => selectIsRefundPulseDue(state, recorded));
  const { slip, drawerPulse } = recorded;
  const hasPulseFailed = isPulseDue || drawerPulse === 'unconfirmed';
  const drawerText =
    hasPulseFailed && !isDelivered(drawerPulse) ? DRAWER_FAILURE_TEXT[drawerPulse] : undefined;

  if (!hasPrinter) {
    return (
      <Notice
        tone="neutral"
        icon={Printer}
        title="The refund is saved"
        message={PRINT_FAILURE_TEXT.not_set_up}
      />
    );
  }
  if (job?.outcome === null) {
    return <Notice tone="info" icon={Printer} title="Printing the refund slip" />;
  }
  if (isDelivered(slip)) {
    return (
      <Notice
        tone={drawerText ? 'warning' : 'success'}
        icon={slip === 'confirmed' ? PrinterCheck : Printer}
        title={formatDeliveryTitle(SUBJECT, slip)}
        message={drawerText}
      />
    );
  }
  return (
    <>
      <PrintFailureNotice
        subject={SUBJECT}
        delivery={slip}
        // Jobs are not stored, so after a restart only the printer's current status is known.
        printerStatus={job?.outcome.printerStatus ?? 'unreachable'}
        message={['The refund is saved.', drawerText].filter(Boolean).join(' ')}
      />
      <Button
        variant="tinted"
        size="medium"
        icon={Printer}
        label="Print slip"
        onPress={() => dispatch(printRecordedRefund())}
      />
    </>
  );
}
