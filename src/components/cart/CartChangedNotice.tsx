import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { cartMessagesDismissed, selectCartMessages } from '../../store/slices/cartFeedbackSlice';
import { Notice } from '../ui/Notice';

/** Lists the changes that the cashier did not make, such as a withdrawn discount. */
export function CartChangedNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const messages = useAppSelector(selectCartMessages);
  if (messages.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title="The cart changed"
      message={messages.join('\n')}
      action={{ label: 'OK', onPress: () => dispatch(cartMessagesDismissed()) }}
    />
  );
}
