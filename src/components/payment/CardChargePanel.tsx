import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Payment } from '../../hooks/payment/usePayment';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LinkButton } from '../ui/LinkButton';
import { CardInstructions } from './CardInstructions';
import { CardReferenceField } from './CardReferenceField';

/** A card payment of the whole amount. A low landscape window shows the instructions beside it. */
export function CardChargePanel({ payment }: { payment: Payment }): ReactElement {
  const { isPhoneLandscape, isShortLandscape } = useLayout();
  const { updateEntry, isSending } = payment;
  const changeAmountProps = {
    label: 'Change amount',
    disabled: isSending,
    onPress: () => updateEntry({ type: 'splitStarted' }),
  };

  // On a low tablet these two take the height of the cash fields, so the selector stays under the thumb.
  if (isShortLandscape && !isPhoneLandscape) {
    return (
      <>
        <CardReferenceField payment={payment} isInline />
        <Button variant="tinted" {...changeAmountProps} />
      </>
    );
  }
  return (
    <View style={styles.keypadSpace}>
      <Card style={[styles.card, isPhoneLandscape && styles.growing]}>
        {!isPhoneLandscape && <CardInstructions payment={payment} />}
        <View>
          <CardReferenceField payment={payment} />
          <LinkButton {...changeAmountProps} />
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
