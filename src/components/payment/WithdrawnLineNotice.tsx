import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { describeUnavailability } from '../../domain/catalog/describeUnavailability';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { selectWithdrawnLine } from '../../store/selectors/lineSelectors';
import { selectProductById } from '../../store/slices/productsSlice';
import { removeCartLine } from '../../store/thunks/cart/cartThunks';
import { Notice } from '../ui/Notice';
import { showFailure } from '../ui/showFailure';

/** Names a line whose product the store withdrew after it was added. It can still be paid for. */
export function WithdrawnLineNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const line = useAppSelector(selectWithdrawnLine);
  const product = useAppSelector(state => line && selectProductById(state, line.productId));
  if (!line) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Ban}
      title="No longer for sale"
      message={describeUnavailability(line.nameSnapshot, product)}
      action={{ label: 'Remove', onPress: () => showFailure(dispatch(removeCartLine(line.id))) }}
    />
  );
}
