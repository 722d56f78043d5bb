import Banknote from 'lucide-react-native/icons/banknote';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import type { CloseBlocker } from '../../store/selectors/registerSelectors';
import { EmptyState } from '../ui/EmptyState';

/** `route` is where the cashier can resolve the blocker. */
const PRESENTATIONS = {
  unfinished_payment: {
    icon: CreditCard,
    title: 'A payment is not finished',
    actionLabel: 'Go to payment',
    route: 'Checkout',
  },
  set_aside_payment: {
    icon: CirclePause,
    title: 'A payment is waiting',
    actionLabel: 'Go to Held Orders',
    route: 'HeldOrders',
  },
  unfinished_refund: {
    icon: Undo2,
    title: 'A refund is not finished',
    actionLabel: 'Go to refund',
    route: 'Refund',
  },
  unconfirmed_movement: {
    icon: Banknote,
    title: 'The drawer total is not final',
    actionLabel: 'Go to Cash drawer',
    route: 'CashDrawer',
  },
  offline: {
    icon: WifiOff,
    title: 'The register is offline',
    actionLabel: 'Back to selling',
    route: null,
  },
} as const;

export function CloseBlockerState({ blocker }: { blocker: CloseBlocker }): ReactElement {
  const navigation = useAppNavigation();
  const { icon, title, actionLabel, route } = PRESENTATIONS[blocker.code];
  useAnnouncement(title);

  return (
    <EmptyState
      icon={icon}
      tone={blocker.code === 'offline' ? 'error' : 'warning'}
      title={title}
      message={blocker.message}
      action={{
        label: actionLabel,
        onPress: () => (route === null ? navigation.goBack() : navigation.replace(route)),
      }}
    />
  );
}
