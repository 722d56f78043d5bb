import type { ReactElement } from 'react';
import { DeleteOrderDialog, HoldAndRecallDialog } from '../components/heldOrders/HeldOrderDialogs';
import { HeldOrderList } from '../components/heldOrders/HeldOrderList';
import { useHeldOrderActions } from '../components/heldOrders/useHeldOrderActions';
import { OrderScreen } from '../components/order/OrderScreen';
import { useScanBesideCart } from '../components/scanner/useScanBesideCart';

export function HeldOrdersScreen(): ReactElement {
  const { request, isBusy, ...actions } = useHeldOrderActions();
  useScanBesideCart();
  const dialogProps = {
    busy: isBusy,
    onConfirm: actions.confirmRequest,
    onCancel: actions.cancelRequest,
  };

  return (
    <OrderScreen title="Held Orders">
      <HeldOrderList
        recallingCartId={request?.type === 'recall' ? request.cart.id : null}
        onRecall={actions.requestRecall}
        onDelete={actions.requestDeletion}
      />
      {request?.type === 'hold_and_recall' && (
        <HoldAndRecallDialog cart={request.cart} {...dialogProps} />
      )}
      {request?.type === 'delete' && <DeleteOrderDialog cart={request.cart} {...dialogProps} />}
    </OrderScreen>
  );
}
