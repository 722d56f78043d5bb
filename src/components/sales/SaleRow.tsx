import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import Split from 'lucide-react-native/icons/split';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SaleSummary } from '../../domain/sale/sale';
import { getPaymentKind, type PaymentKind } from '../../domain/sale/saleList';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { selectIsPrintingOnRequest } from '../../store/selectors/printerSelectors';
import { selectIsSaleUnprinted } from '../../store/slices/cartsSlice';
import { selectDeviceId } from '../../store/slices/pairingSlice';
import { radii, spacing } from '../../theme';
import { formatDayHeading, formatTime } from '../../utils/formatTime';
import { IconTile } from '../ui/IconTile';
import { SectionHeading } from '../ui/SectionHeading';
import { StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PAYMENT_APPEARANCES: Record<PaymentKind, { label: string; icon: LucideIcon }> = {
  cash: { label: 'Cash', icon: Banknote },
  card: { label: 'Card', icon: CreditCard },
  other: { label: 'Other', icon: Wallet },
  split: { label: 'Split', icon: Split },
  none: { label: 'No charge', icon: Gift },
};

interface SaleRowProps {
  sale: SaleSummary;
  /** The sales of one day form one card, under the day's heading. */
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  isSelected: boolean;
  onOpen: (saleId: string) => void;
}

function DetailLine({ text, trailingText }: { text: string; trailingText?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.fill}>
        {text}
      </Text>
      <Text variant="caption" color="textSecondary">
        {trailingText}
      </Text>
    </View>
  );
}

export const SaleRow = memo(function SaleRowView({
  sale,
  isFirstOfDay,
  isLastOfDay,
  isSelected,
  onOpen,
}: SaleRowProps): ReactElement {
  const locale = useLocale();
  const styles = useStyles();
  const isUnprinted = useAppSelector(
    state => !selectIsPrintingOnRequest(state) && selectIsSaleUnprinted(state, sale.id),
  );
  const isFromOtherDevice = useAppSelector(selectDeviceId) !== sale.deviceId;
  const total = useMoney().format(sale.total);
  const payment = PAYMENT_APPEARANCES[getPaymentKind(sale.tenderMethods)];
  const origin = [
    formatTime(sale.createdAt, locale),
    sale.cashierName,
    isFromOtherDevice && sale.deviceName,
  ]
    .filter(Boolean)
    .join(' · ');
  const customer = sale.customerName && `For ${sale.customerName}`;
  const labelParts = [`Sale ${sale.number}`, total, payment.label, origin, customer];

  return (
    <View style={isLastOfDay && styles.dayEnd}>
      {isFirstOfDay && (
        <View style={styles.heading}>
          <SectionHeading title={formatDayHeading(sale.createdAt, locale)} />
        </View>
      )}
      <Touchable
        aria-label={[...labelParts, isUnprinted && 'Not printed'].filter(Boolean).join(', ')}
        onPress={() => onOpen(sale.id)}
        pressedStyle={styles.pressed}
        style={[
          styles.row,
          isFirstOfDay && styles.first,
          isLastOfDay && styles.last,
          isSelected && styles.selected,
        ]}
      >
        <IconTile icon={payment.icon} />
        <View style={styles.fill}>
          <View style={styles.line}>
            <Text weight="semibold" numberOfLines={1} style={styles.number}>
              #{sale.number}
            </Text>
            {isUnprinted && <StatusBadge label="Not printed" tone="warning" size="small" />}
            <Text variant="subheading" weight="semibold" color="accentText" style={styles.total}>
              {total}
            </Text>
          </View>
          <DetailLine text={origin} trailingText={payment.label} />
          {customer ? <DetailLine text={customer} /> : null}
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  heading: { paddingBottom: spacing.xs },
  dayEnd: { paddingBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  selected: { backgroundColor: colors.accentSurface },
  pressed: { backgroundColor: colors.neutralSurface },
  fill: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  number: { flexShrink: 1 },
  total: { marginLeft: 'auto' },
}));
