import { useMemo } from 'react';
import { buildReceipt, type Receipt } from '../../domain/receipt/receipt';
import type { Sale } from '../../domain/sale/sale';
import { selectReceiptProfile } from '../../store/selectors/storeSelectors';
import { useAppSelector } from '../app/reduxHooks';

/** The receipt of `sale` for the screen, which never carries the COPY mark. */
export function useSaleReceipt(sale: Sale): Receipt {
  const storeProfile = useAppSelector(selectReceiptProfile);
  return useMemo(() => buildReceipt({ sale, storeProfile, isCopy: false }), [sale, storeProfile]);
}
