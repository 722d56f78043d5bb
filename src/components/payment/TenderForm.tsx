import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import type { Payment } from '../../hooks/payment/usePayment';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectWithdrawnLine } from '../../store/selectors/lineSelectors';
import { spacing } from '../../theme';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CardChargePanel } from './CardChargePanel';
import { CardReferenceField } from './CardReferenceField';
import { EntryAmounts } from './EntryAmounts';
import { QuickAmounts } from './QuickAmounts';
import { SplitToggle } from './SplitToggle';
import { TENDER_METHOD_OPTIONS } from './tenderMethods';

/** In a low window, a notice or the offline banner takes the height of the quick amounts. */
function useHasRoomForQuickAmounts({ isOffline }: Payment): boolean {
  const { isShortPhone, isVeryShort } = useLayout();
  const hasWithdrawnLine = useAppSelector(state => Boolean(selectWithdrawnLine(state)));
  return !(isShortPhone && hasWithdrawnLine) && !(isVeryShort && isOffline);
}

function MethodFields({ payment }: { payment: Payment }): ReactElement {
  const hasRoomForQuickAmounts = useHasRoomForQuickAmounts(payment);
  const { method, isSplit } = payment.entry;
  if (method === 'cash') {
    return (
      <>
        {hasRoomForQuickAmounts && <QuickAmounts payment={payment} />}
        <EntryAmounts payment={payment} />
      </>
    );
  }
  if (!isSplit) {
    return <CardChargePanel payment={payment} />;
  }
  return (
    <>
      <EntryAmounts payment={payment} />
      <CardReferenceField payment={payment} isInline />
    </>
  );
}

/** The payment method and its fields, without the keypad. */
export function TenderForm({ payment }: { payment: Payment }): ReactElement {
  const { entry, updateEntry, isSending } = payment;
  return (
    <>
      <View style={styles.methodRow}>
        <View style={styles.methods}>
          <SegmentedControl
            label="Payment method"
            options={TENDER_METHOD_OPTIONS}
            value={entry.method}
            disabled={isSending}
            onChange={method => updateEntry({ type: 'methodSelected', method })}
          />
        </View>
        <SplitToggle payment={payment} />
      </View>
      <MethodFields payment={payment} />
    </>
  );
}

const styles = StyleSheet.create({
  methodRow: { flexDirection: 'row', gap: spacing.sm },
  methods: { flex: 2 },
});
