import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getEntryAmount, type TenderEntry } from '../../domain/payment/tenderEntry';
import { useMoney } from '../../hooks/app/useMoney';
import type { Payment } from '../../hooks/payment/usePayment';
import { useLayout } from '../../hooks/ui/useLayout';
import type { ColorName } from '../../theme';
import { AmountPair } from '../ui/AmountPair';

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
  const { isPhoneLandscape } = useLayout();
  const { entry, amountDue } = payment;
  const amount = getEntryAmount(entry, amountDue);
  const difference = amount - amountDue;

  return (
    <AmountPair
      entered={{
        label: entry.method === 'cash' ? 'Cash received' : 'Card amount',
        amount: money.format(amount),
      }}
      derived={{
        amount: money.format(Math.abs(difference)),
        ...describeDifference(entry, difference),
      }}
      style={isPhoneLandscape && styles.growing}
    />
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
