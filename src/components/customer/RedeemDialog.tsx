import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useLocale } from '../../hooks/app/useLocale';
import { useAttachedCustomer } from '../../hooks/customer/useAttachedCustomer';
import { formatCount } from '../../utils/formatCount';
import { truncateText } from '../../utils/truncateText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { RewardList } from './RewardList';

/** The attached customer's rewards. Renders nothing when the cart has no customer. */
export function RedeemDialog({ onClose }: { onClose: () => void }): ReactElement | null {
  const locale = useLocale();
  const attached = useAttachedCustomer();
  if (!attached) {
    return null;
  }
  const { customer } = attached;
  const name = truncateText(attached.name);
  return (
    <Dialog
      icon={Gift}
      title="Redeem a reward"
      message={
        customer ? `${name} has ${formatCount(customer.loyaltyPoints, 'point', locale)}.` : name
      }
      dismissOnBackdropPress
      onDismiss={onClose}
      actions={<Button label="Done" onPress={onClose} />}
    >
      <RewardList attached={attached} />
    </Dialog>
  );
}
