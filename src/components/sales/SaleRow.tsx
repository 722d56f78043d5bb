import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import Split from 'lucide-react-native/icons/split';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, type ReactElement } from 'react';
import type { SaleSummary } from '../../domain/sale/sale';
import { getPaymentKind, type PaymentKind } from '../../domain/sale/saleList';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { selectIsPrintingOnRequest } from '../../store/selectors/printerSelectors';
import { selectIsSaleUnprinted } from '../../store/slices/cartsSlice';
import { selectDeviceId } from '../../store/slices/pairingSlice';
import { RecordRow, type RowPlacement } from './RecordRow';

const PAYMENT_PRESENTATIONS: Record<PaymentKind, { label: string; icon: LucideIcon }> = {
  cash: { label: 'Cash', icon: Banknote },
  card: { label: 'Card', icon: CreditCard },
  other: { label: 'Other', icon: Wallet },
  split: { label: 'Split', icon: Split },
  none: { label: 'No charge', icon: Gift },
};

const REFUND_BADGES = {
  partial: { label: 'Partly refunded', tone: 'info' },
  full: { label: 'Refunded', tone: 'error' },
} as const;

const UNPRINTED_BADGE = { label: 'Not printed', tone: 'warning' } as const;

export const SaleRow = memo(function SaleRowView({
  sale,
  ...placement
}: RowPlacement & { sale: SaleSummary }): ReactElement {
  const isUnprinted = useAppSelector(
    state => !selectIsPrintingOnRequest(state) && selectIsSaleUnprinted(state, sale.id),
  );
  const isFromOtherDevice = useAppSelector(selectDeviceId) !== sale.deviceId;
  const payment = PAYMENT_PRESENTATIONS[getPaymentKind(sale.tenderMethods)];

  return (
    <RecordRow
      {...placement}
      record={sale}
      recordName="Sale"
      icon={payment.icon}
      amount={sale.total}
      methodLabel={payment.label}
      origins={[sale.cashierName, isFromOtherDevice && sale.deviceName]}
      badges={[
        ...(sale.refundStatus ? [REFUND_BADGES[sale.refundStatus]] : []),
        ...(isUnprinted ? [UNPRINTED_BADGE] : []),
      ]}
    />
  );
});
