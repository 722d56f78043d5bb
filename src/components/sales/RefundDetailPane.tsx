import type { ReactElement } from 'react';
import { useGetRefundQuery } from '../../api/refundsApi';
import { getPaidOutAmount } from '../../domain/refund/calculateRefund';
import type { Refund } from '../../domain/refund/refund';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useRefundSlip } from '../../hooks/refund/useRefundSlip';
import { printRefundCopy } from '../../store/thunks/refund/recordedRefundThunks';
import { PrintButton } from '../receipt/PrintButton';
import { DocumentPane, DocumentPlaceholder } from './DocumentPane';

function RefundSlip({ refund }: { refund: Refund }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <DocumentPane document={useRefundSlip(refund)} total={-getPaidOutAmount(refund)}>
      <PrintButton
        label="Print copy"
        subject="Refund slip"
        onPrint={() => dispatch(printRefundCopy(refund))}
      />
    </DocumentPane>
  );
}

/** Loads a refund and shows its slip. */
export function RefundDetailPane({ refundId }: { refundId: string }): ReactElement {
  const query = useGetRefundQuery(refundId);
  const refund = query.currentData;
  return refund ? (
    <RefundSlip key={refund.id} refund={refund} />
  ) : (
    <DocumentPlaceholder subject="The refund" query={query} />
  );
}
