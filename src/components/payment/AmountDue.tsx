import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import { useMoney } from '../../hooks/app/useMoney';
import type { Payment } from '../../hooks/payment/usePayment';
import { spacing } from '../../theme';
import { AmountDisplay } from '../ui/AmountDisplay';
import { Text } from '../ui/Text';

interface AmountDueProps {
  payment: Payment;
  /** `stacked` and `inline` fit in the header. */
  variant: 'display' | 'stacked' | 'inline';
}

/** The total, or in a split payment what remains of it. */
export function AmountDue({ payment, variant }: AmountDueProps): ReactElement {
  const money = useMoney();
  const { isTablet, isTwoPane } = useLayout();
  const { total, settlement, entry } = payment;
  const splitLabel = isTwoPane ? 'Remaining' : `Remaining of ${money.format(total)}`;
  const label = entry.isSplit ? splitLabel : 'Amount due';
  const amount = money.format(settlement.remaining);
  const color = entry.isSplit ? 'accentText' : 'text';
  const displayProps = { label, amount, color } as const;

  switch (variant) {
    case 'display':
      return (
        <AmountDisplay
          {...displayProps}
          size={isTablet && !isTwoPane ? 'displayLarge' : 'display'}
          style={[styles.display, settlement.remaining === 0 && styles.settled]}
        />
      );
    case 'stacked':
      return <AmountDisplay {...displayProps} size="title" align="left" style={styles.stacked} />;
    case 'inline':
      return (
        <View accessible role="group" aria-label={`${label} ${amount}`} style={styles.inline}>
          <Text color="textSecondary">{label}</Text>
          <Text variant="title" color={color}>
            {amount}
          </Text>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  display: { flexGrow: 1 },
  settled: { maxHeight: 200 },
  stacked: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
