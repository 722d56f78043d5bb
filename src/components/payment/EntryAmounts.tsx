import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getEntryAmount, type TenderEntry } from '../../domain/payment/tenderEntry';
import { useLayout } from '../../hooks/ui/useLayout';
import { useMoney } from '../../hooks/app/useMoney';
import type { Payment } from '../../hooks/payment/usePayment';
import { spacing, type ColorName } from '../../theme';
import { AmountDisplay } from '../ui/AmountDisplay';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';

/** `difference` is the entered amount minus the remaining amount. */
function describeDifference(
  { method, isSplit }: TenderEntry,
  difference: number,
): { label: string; color: ColorName } {
  if (method === 'cash' && difference >= 0) {
    return { label: 'Change', color: difference > 0 ? 'success' : 'text' };
  }
  if (difference > 0) {
    return { label: 'Too much by', color: 'error' };
  }
  return isSplit
    ? { label: 'Left after this', color: 'text' }
    : { label: 'Short by', color: 'error' };
}

/** The entered amount, beside the change or shortfall that it leaves. */
export function EntryAmounts({ payment }: { payment: Payment }): ReactElement {
  const money = useMoney();
  const { isPhoneLandscape, isShort } = useLayout();
  const cellStyle = [styles.cell, isShort && styles.shortCell];
  const { entry, amountDue } = payment;
  const amount = getEntryAmount(entry, amountDue);
  const difference = amount - amountDue;

  return (
    <Card style={[styles.card, isPhoneLandscape && styles.growing]}>
      <AmountDisplay
        size="title"
        align="left"
        label={entry.method === 'cash' ? 'Cash received' : 'Card amount'}
        amount={money.format(amount)}
        style={cellStyle}
      />
      <Divider isVertical />
      <AmountDisplay
        size="title"
        align="left"
        amount={money.format(Math.abs(difference))}
        style={cellStyle}
        {...describeDifference(entry, difference)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.lg, paddingVertical: 0 },
  growing: { flexGrow: 1 },
  cell: { flex: 1, paddingVertical: 10 },
  shortCell: { paddingVertical: spacing.xs },
});
