import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { MAX_HOLD_LABEL_LENGTH } from '../../domain/cart/cart';
import { hasPayment } from '../../domain/cart/localCart';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { selectCart } from '../../store/slices/cartsSlice';
import { holdCart } from '../../store/thunks/heldOrders/holdThunks';
import { truncateText } from '../../utils/truncateText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ControlledTextField } from '../ui/ControlledTextField';
import { showFailure } from '../ui/showFailure';
import { showToast } from '../ui/showToast';

const HOLD_TEXT = {
  title: 'Hold this order?',
  message: 'Recall it from Held Orders, here or on another register.',
  confirmLabel: 'Hold order',
};

const SET_ASIDE_TEXT = {
  title: 'Set this order aside?',
  message: 'It has a payment, so it stays in Held Orders on this register only.',
  confirmLabel: 'Set aside',
};

export function HoldDialog({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const label = useAppSelector(state => selectCart(state).label ?? '');
  const isSetAside = useAppSelector(state => hasPayment(selectCart(state)));
  const { control, getValues } = useForm({ defaultValues: { label } });

  async function holdOrder(): Promise<void> {
    onClose();
    const result = await dispatch(holdCart(getValues('label')));
    if (result.ok) {
      showToast({
        message: `Order ${isSetAside ? 'set aside' : 'held'} as “${truncateText(result.value)}”`,
      });
    }
    showFailure(result);
  }

  return (
    <ConfirmDialog
      icon={CirclePause}
      {...(isSetAside ? SET_ASIDE_TEXT : HOLD_TEXT)}
      onConfirm={holdOrder}
      onCancel={onClose}
    >
      <ControlledTextField
        control={control}
        name="label"
        label="Label (optional)"
        autoCapitalize="sentences"
        maxLength={MAX_HOLD_LABEL_LENGTH}
        returnKeyType="done"
        onSubmitEditing={holdOrder}
      />
    </ConfirmDialog>
  );
}
