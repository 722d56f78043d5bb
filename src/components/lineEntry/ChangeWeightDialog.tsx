import type { ReactElement } from 'react';
import type { CartLine } from '../../domain/cart/cart';
import type { Weight } from '../../domain/cart/lineDetails';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { changeLineWeight } from '../../store/thunks/cart/lineEntryThunks';
import { SUCCESS, type Result } from '../../utils/result';
import { useLineActions } from '../cart/useLineActions';
import { WeightDialog } from './WeightDialog';

interface ChangeWeightDialogProps {
  line: CartLine;
  weight: Weight;
  onClose: () => void;
}

export function ChangeWeightDialog({
  line,
  weight,
  onClose,
}: ChangeWeightDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const { removeWithUndo } = useLineActions(line.id);

  function changeWeight(newWeight: Weight): Result {
    const isChanged = newWeight.thousandths !== weight.thousandths;
    const result = isChanged ? dispatch(changeLineWeight(line.id, newWeight)) : SUCCESS;
    if (result.ok) {
      onClose();
    }
    return result;
  }

  function removeLine(): void {
    onClose();
    removeWithUndo();
  }

  return (
    <WeightDialog
      productName={line.nameSnapshot}
      weight={weight}
      note={line.details?.priceChange ? 'A new weight undoes the price change' : undefined}
      onConfirm={changeWeight}
      onCancel={onClose}
      onRemove={removeLine}
    />
  );
}
