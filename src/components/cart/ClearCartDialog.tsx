import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { selectCart } from '../../store/slices/cartsSlice';
import { clearCart } from '../../store/thunks/cart/cartThunks';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ErrorText } from '../ui/ErrorText';

const CLEAR_TEXT = {
  title: 'Clear the cart?',
  message: 'Its items, customer and discounts will be removed.',
  confirmLabel: 'Clear cart',
};

const RECALLED_TEXT = {
  title: 'Delete this order?',
  message:
    'It was recalled from Held Orders, so clearing it deletes it. To keep it, hold it again.',
  confirmLabel: 'Delete order',
};

export function ClearCartDialog({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const wasHeld = useAppSelector(state => selectCart(state).revision > 0);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  // A new cart closes the dialog.
  function confirmClear(): void {
    const result = dispatch(clearCart());
    setFailureMessage(result.ok ? null : result.error.message);
  }

  return (
    <ConfirmDialog
      icon={Trash2}
      tone="error"
      {...(wasHeld ? RECALLED_TEXT : CLEAR_TEXT)}
      onConfirm={confirmClear}
      onCancel={onClose}
    >
      <ErrorText message={failureMessage} align="center" />
    </ConfirmDialog>
  );
}
