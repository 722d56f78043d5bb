import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { CashMovement } from '../../domain/register/cashMovement';
import type { Tone } from '../../theme';

export const MOVEMENT_PRESENTATIONS: Record<
  CashMovement['type'],
  { icon: LucideIcon; tone: Tone; submitLabel: string; recordedMessage: string }
> = {
  cash_in: {
    icon: ArrowDownToLine,
    tone: 'success',
    submitLabel: 'Record cash in',
    recordedMessage: 'Cash in recorded',
  },
  cash_out: {
    icon: ArrowUpFromLine,
    tone: 'error',
    submitLabel: 'Record cash out',
    recordedMessage: 'Cash out recorded',
  },
  drawer_open: {
    icon: LockOpen,
    tone: 'info',
    submitLabel: 'Open the drawer',
    recordedMessage: 'Drawer opening recorded',
  },
  other: {
    icon: ArrowUpDown,
    tone: 'neutral',
    submitLabel: 'Record movement',
    recordedMessage: 'Movement recorded',
  },
};
