import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { selectCart } from '../../store/slices/cartsSlice';
import { dismissRejection } from '../../store/thunks/tenderThunks';
import { CartChangedNotice } from '../cart/CartChangedNotice';
import { Notice } from '../ui/Notice';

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
          message={isCancelled ? 'The store server did not record it.' : rejection.message}
          action={{ label: 'Dismiss', onPress: () => dispatch(dismissRejection()) }}
        />
      )}
      <CartChangedNotice />
    </>
  );
}
