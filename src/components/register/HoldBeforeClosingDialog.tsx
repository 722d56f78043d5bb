import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { describeCartContent } from '../cart/describeCartContent';
import { hasContent } from '../../domain/cart/localCart';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { selectCart } from '../../store/slices/cartsSlice';
import { holdCart } from '../../store/thunks/heldOrders/holdThunks';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { showFailure } from '../ui/showFailure';

/** Open for as long as the cart has content. */
export function HoldBeforeClosingDialog({
  onCancel,
}: {
  onCancel: () => void;
}): ReactElement | null {
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const cart = useAppSelector(selectCart);

  if (!hasContent(cart)) {
    return null;
  }
  return (
    <ConfirmDialog
      icon={CirclePause}
      title="Hold the current cart?"
      message={`It has ${describeCartContent(cart, locale)}. Hold it to close the register; it stays in Held Orders.`}
      confirmLabel="Hold and continue"
      onConfirm={async () => showFailure(await dispatch(holdCart()))}
      onCancel={onCancel}
    />
  );
}
