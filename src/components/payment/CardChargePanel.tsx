import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useMoney } from '../../hooks/useMoney';
import type { Payment } from '../../hooks/usePayment';
import { spacing } from '../../theme';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { LinkButton } from '../ui/LinkButton';
import { CardReferenceField } from './CardReferenceField';
import { TENDER_METHODS } from './tenderMethods';

/** A card payment of the whole amount. */
export function CardChargePanel({ payment }: { payment: Payment }): ReactElement {
  const money = useMoney();
  const { isPhoneLandscape, isShort } = useLayout();
  const { settlement, updateEntry, isSending } = payment;

  return (
    <View style={!isShort && styles.keypadSpace}>
      <Card style={[styles.card, isPhoneLandscape && styles.row]}>
        <EmptyState
          icon={TENDER_METHODS.card.icon}
          title={`Charge ${money.format(settlement.remaining)} on the terminal`}
          message="Confirm here once it is approved."
          style={[styles.instructions, isPhoneLandscape && styles.column]}
        />
        <View style={isPhoneLandscape && styles.column}>
          <CardReferenceField payment={payment} />
          <LinkButton
            label="Change amount"
            disabled={isSending}
            onPress={() => updateEntry({ type: 'splitStarted' })}
          />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as the cash fields and keypad, so that the method selector stays under the thumb.
  keypadSpace: { flexGrow: 100, maxHeight: 408 },
  card: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.lg },
  instructions: { paddingHorizontal: 0, paddingBottom: 0 },
  column: { flex: 1 },
});
