import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import type { RecordedRefund } from '../../domain/refund/localRefund';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { selectFailedRefundPulse, selectSlipStatus } from '../../store/selectors/refundSelectors';
import { selectSlipJob } from '../../store/slices/refundActivitySlice';
import { printRecordedRefund } from '../../store/thunks/refund/recordedRefundThunks';
import { DeliveryNotice } from '../receipt/DeliveryNotice';
import { Button } from '../ui/Button';

/** What became of the slip and the drawer pulse of `recorded`, with a way to send them again. */
export function RefundSlipNotice({ recorded }: { recorded: RecordedRefund }): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectSlipStatus(state, recorded));
  const failedPulse = useAppSelector(state => selectFailedRefundPulse(state, recorded));
  const jobStatus = useAppSelector(
    state => selectSlipJob(state, recorded.refund.id)?.outcome?.printerStatus,
  );

  return (
    <>
      <DeliveryNotice
        recordName="refund"
        subject="Refund slip"
        status={status}
        failedPulse={failedPulse}
        jobStatus={jobStatus}
      />
      {(status === 'not_sent' || status === 'unconfirmed') && (
        <Button
          variant="tinted"
          size="medium"
          icon={Printer}
          label="Print slip"
          onPress={() => dispatch(printRecordedRefund())}
        />
      )}
    </>
  );
}
