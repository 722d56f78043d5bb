import type { ReactElement } from 'react';
import { isDelivered } from '../../domain/receipt/delivery';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { selectFailedPulse, selectReceiptStatus } from '../../store/selectors/receiptSelectors';
import { selectCart, selectReceiptDelivery } from '../../store/slices/cartsSlice';
import { selectReceiptJob } from '../../store/slices/printerSlice';
import { DeliveryNotice } from '../receipt/DeliveryNotice';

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

  return (
    <DeliveryNotice
      recordName="sale"
      subject="Receipt"
      failedSubject={hasPrintedBefore ? 'Copy' : 'Receipt'}
      status={status}
      failedPulse={failedPulse}
      jobStatus={jobStatus}
    />
  );
}
