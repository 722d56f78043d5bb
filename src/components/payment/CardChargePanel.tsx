import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import type { Payment } from '../../hooks/payment/usePayment';
import { spacing } from '../../theme';
import { Card } from '../ui/Card';
import { LinkButton } from '../ui/LinkButton';
import { CardInstructions } from './CardInstructions';
import { CardReferenceField } from './CardReferenceField';

/** A card payment of the whole amount. A phone in landscape shows the instructions beside it. */
export function CardChargePanel({ payment }: { payment: Payment }): ReactElement {
  const { isPhoneLandscape } = useLayout();
  const { updateEntry, isSending } = payment;

  return (
    <View style={styles.keypadSpace}>
      <Card style={[styles.card, isPhoneLandscape && styles.growing]}>
        {!isPhoneLandscape && <CardInstructions payment={payment} />}
        <View>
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
  growing: { flexGrow: 1, justifyContent: 'center' },
});
