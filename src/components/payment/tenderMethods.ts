import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';

export const TENDER_METHODS = {
  cash: { value: 'cash', label: 'Cash', icon: Banknote },
  card: { value: 'card', label: 'Card', icon: CreditCard },
} as const;

export const TENDER_METHOD_OPTIONS = [TENDER_METHODS.cash, TENDER_METHODS.card];
