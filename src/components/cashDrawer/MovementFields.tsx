import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { hasAmount, type CashMovementType } from '../../domain/register/cashMovement';
import { useMoney } from '../../hooks/app/useMoney';
import type { CashMovementFields } from '../../hooks/register/cashMovementFormSchema';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing } from '../../theme';
import { AmountDisplay } from '../ui/AmountDisplay';
import { Card } from '../ui/Card';
import { CenteredHeading } from '../ui/CenteredHeading';
import { ChoiceButtons } from '../ui/ChoiceButtons';
import { ControlledTextField } from '../ui/ControlledTextField';
import { ErrorText } from '../ui/ErrorText';
import { IconTile } from '../ui/IconTile';
import { MOVEMENT_PRESENTATIONS } from './movementPresentations';

const QUICK_REASONS: Record<CashMovementType, readonly string[]> = {
  cash_in: ['Change', 'From safe', 'Correction'],
  cash_out: ['Safe drop', 'Supplier', 'Expense'],
  drawer_open: ['Swap bills', 'Check cash', 'Correction'],
};

const PROMPTS: Record<CashMovementType, { title: string; message: string }> = {
  cash_in: { title: 'Put cash in', message: 'Enter what you add to the drawer.' },
  cash_out: { title: 'Take cash out', message: 'Enter what you take from the drawer.' },
  drawer_open: { title: 'Open without a sale', message: 'The opening is recorded with your name.' },
};

interface MovementFieldsProps {
  type: CashMovementType;
  control: Control<CashMovementFields>;
  disabled: boolean;
}

export function MovementFields({ type, control, disabled }: MovementFieldsProps): ReactElement {
  const money = useMoney();
  const { isShortPhone, isPhoneLandscape, isTablet, isLandscape, isVeryShort } = useLayout();
  const isTabletPortrait = isTablet && !isLandscape;
  const displaySize = isTabletPortrait ? 'displayLarge' : 'display';
  const amount = useController({ control, name: 'amount' });
  const reason = useController({ control, name: 'reason' });
  const { icon, tone } = MOVEMENT_PRESENTATIONS[type];
  const reasonCard = (
    <Card style={[styles.card, isShortPhone && styles.lowCard]}>
      <ChoiceButtons
        label="Common reasons"
        options={QUICK_REASONS[type].map(text => ({ value: text, label: text }))}
        value={reason.field.value}
        onChange={reason.field.onChange}
        disabled={disabled}
      />
      <ControlledTextField
        control={control}
        name="reason"
        label="Reason"
        autoCapitalize="sentences"
        returnKeyType="done"
        editable={!disabled}
      />
    </Card>
  );

  if (!hasAmount(type)) {
    return (
      <View style={[styles.summary, !isPhoneLandscape && styles.spacious]}>
        {!isPhoneLandscape && <IconTile icon={icon} tone={tone} size="large" />}
        <CenteredHeading {...PROMPTS[type]} />
        {reasonCard}
      </View>
    );
  }
  return (
    <>
      <View style={styles.summary}>
        {!isShortPhone && (
          <IconTile icon={icon} tone={tone} size={isTabletPortrait ? 'large' : 'small'} />
        )}
        {!isShortPhone && <CenteredHeading {...PROMPTS[type]} />}
        <View style={styles.amount}>
          <AmountDisplay
            aria-label="Amount"
            amount={money.format(amount.field.value)}
            size={isVeryShort ? 'title' : displaySize}
            color="accentText"
          />
          <ErrorText message={amount.fieldState.error?.message} align="center" />
        </View>
      </View>
      {reasonCard}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  spacious: { gap: spacing.lg },
  amount: { alignSelf: 'stretch' },
  card: { alignSelf: 'stretch', padding: spacing.md },
  lowCard: { padding: spacing.sm },
});
