import { useMemo } from 'react';
import type { Receipt } from '../../domain/receipt/receipt';
import { buildRefundSlip } from '../../domain/receipt/refundSlip';
import type { Refund } from '../../domain/refund/refund';
import { selectReceiptProfile } from '../../store/selectors/storeSelectors';
import { useAppSelector } from '../app/reduxHooks';

/** The slip of `refund` for the screen, which never carries the COPY mark. */
export function useRefundSlip(refund: Refund): Receipt {
  const storeProfile = useAppSelector(selectReceiptProfile);
  return useMemo(
    () => buildRefundSlip({ refund, storeProfile, isCopy: false }),
    [refund, storeProfile],
  );
}
