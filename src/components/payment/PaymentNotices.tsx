import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { selectCart } from '../../store/slices/cartsSlice';
import { dismissRejection } from '../../store/thunks/sale/tenderThunks';
import type { ErrorCode } from '../../utils/errorCodes';
import { CartChangedNotice } from '../cart/CartChangedNotice';
import { Notice } from '../ui/Notice';
import { UnusedRewardNotice } from './UnusedRewardNotice';
import { WithdrawnLineNotice } from './WithdrawnLineNotice';

/** Replaces a message that is untrue by now: Payment exists only while the register is open. */
const REJECTION_MESSAGES: Partial<Record<ErrorCode, string>> = {
  attempt_cancelled: 'The store server did not record it.',
  register_closed: 'The register had been closed. It is open again, so confirm the payment.',
};

/** Why the last attempt was not recorded, and what changed in the order. */
export function PaymentNotices(): ReactElement {
  const dispatch = useAppDispatch();
  const rejection = useAppSelector(state => {
    const cart = selectCart(state);
    return cart.status === 'active' ? cart.rejection : null;
  });
  const isCancelled = rejection?.code === 'attempt_cancelled';

  return (
    <>
      {rejection && (
        <Notice
          tone={isCancelled ? 'info' : 'error'}
          title={isCancelled ? 'Sale cancelled' : 'Sale not recorded'}
          message={REJECTION_MESSAGES[rejection.code] ?? rejection.message}
          action={{ label: 'Dismiss', onPress: () => dispatch(dismissRejection()) }}
        />
      )}
      <WithdrawnLineNotice />
      <CartChangedNotice />
      <UnusedRewardNotice />
    </>
  );
}
