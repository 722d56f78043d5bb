import CirclePause from 'lucide-react-native/icons/circle-pause';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { countItems, type HeldCart } from '../../domain/cart/cart';
import { describeCartContent } from '../cart/describeCartContent';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { selectCart } from '../../store/slices/cartsSlice';
import { formatCount } from '../../utils/formatCount';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { quoteHeldCartTitle } from './heldCartSummary';

interface HeldOrderDialogProps {
  cart: HeldCart;
  busy: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function HoldAndRecallDialog({ cart, ...dialogProps }: HeldOrderDialogProps): ReactElement {
  const locale = useLocale();
  const content = useAppSelector(state => describeCartContent(selectCart(state), locale));
  return (
    <ConfirmDialog
      icon={CirclePause}
      title="Hold the current cart?"
      message={`It has ${content}. Hold it to recall ${quoteHeldCartTitle(cart, locale)}.`}
      confirmLabel="Hold and recall"
      {...dialogProps}
    />
  );
}

export function DeleteOrderDialog({ cart, ...dialogProps }: HeldOrderDialogProps): ReactElement {
  const locale = useLocale();
  const total = useMoney().format(cart.total);
  return (
    <ConfirmDialog
      icon={Trash2}
      tone="error"
      title={`Delete ${quoteHeldCartTitle(cart, locale)}?`}
      message={`It has ${formatCount(countItems(cart.lines), 'item', locale)} for ${total}. This cannot be undone.`}
      confirmLabel="Delete order"
      {...dialogProps}
    />
  );
}
