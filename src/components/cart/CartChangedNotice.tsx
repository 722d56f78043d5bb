import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { cartMessagesDismissed, selectCartMessages } from '../../store/slices/cartFeedbackSlice';
import { DismissibleStrip } from '../ui/DismissibleStrip';
import { Notice } from '../ui/Notice';

interface CartChangedNoticeProps {
  isStrip?: boolean;
  /** Applies to the strip. */
  isCollapsed?: boolean;
}

/** Lists the changes that the cashier did not make, such as a withdrawn discount. */
export function CartChangedNotice({
  isStrip = false,
  isCollapsed,
}: CartChangedNoticeProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const messages = useAppSelector(selectCartMessages);
  if (messages.length === 0) {
    return null;
  }
  const content = {
    tone: 'warning',
    icon: TriangleAlert,
    title: 'The cart changed',
    message: messages.join('\n'),
  } as const;

  function dismissMessages(): void {
    dispatch(cartMessagesDismissed());
  }

  return isStrip ? (
    <DismissibleStrip
      {...content}
      summary={messages.length === 1 ? messages[0] : undefined}
      isCollapsed={isCollapsed}
      onDismiss={dismissMessages}
    />
  ) : (
    <Notice {...content} action={{ label: 'OK', onPress: dismissMessages }} />
  );
}
