import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { formatCount } from '../../utils/formatCount';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { selectItemCount } from '../../store/selectors/cartSelectors';
import { holdCart } from '../../store/thunks/holdThunks';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { showFailure } from '../ui/showFailure';

/** Open for as long as the cart has items. */
export function HoldBeforeClosingDialog({
  onCancel,
}: {
  onCancel: () => void;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const itemCount = useAppSelector(selectItemCount);

  if (itemCount === 0) {
    return null;
  }
  return (
    <ConfirmDialog
      icon={CirclePause}
      title="Hold the current cart?"
      message={`It has ${formatCount(itemCount, 'item')}. Hold it to close the register; it stays in Held Orders.`}
      confirmLabel="Hold and continue"
      onConfirm={async () => showFailure(await dispatch(holdCart()))}
      onCancel={onCancel}
    />
  );
}
