import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMoney, type MoneyFormatter } from '../../hooks/app/useMoney';
import type { Payment } from '../../hooks/payment/usePayment';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing } from '../../theme';
import { AmountDisplay } from '../ui/AmountDisplay';
import { Text } from '../ui/Text';

interface AmountDueProps {
  payment: Payment;
  /** `stacked` and `inline` fit in the header. */
  variant: 'display' | 'stacked' | 'inline';
}

/** Returns "$27.43, rounded for cash", or undefined when the amount shown is not rounded. */
function describeRounding(
  { amountDue, entry, settlement }: Payment,
  money: MoneyFormatter,
): string | undefined {
  return entry.method === 'cash' && amountDue > 0 && settlement.cashRounding !== 0
    ? `${money.format(amountDue - settlement.cashRounding)}, rounded for cash`
    : undefined;
}

/** The total, or in a split payment what remains of it. */
export function AmountDue({ payment, variant }: AmountDueProps): ReactElement {
  const money = useMoney();
  const { isTablet, isTwoPane } = useLayout();
  const { total, settlement, amountDue, entry } = payment;
  const splitLabel = isTwoPane || total === 0 ? 'Remaining' : `Remaining of ${money.format(total)}`;

  const amount = money.format(amountDue);
  const roundingText = describeRounding(payment, money);
  // The header has no room for a caption.
  const dueLabel = roundingText && variant !== 'display' ? 'Rounded for cash' : 'Amount due';
  const label = entry.isSplit ? splitLabel : dueLabel;
  const color = entry.isSplit ? 'accentText' : 'text';
  const displayProps = { label, amount, color } as const;

  switch (variant) {
    case 'display':
      return (
        <AmountDisplay
          {...displayProps}
          caption={roundingText}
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
