import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Cents } from '../../domain/money/money';
import { useMoney } from '../../hooks/app/useMoney';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** In a narrower window the amount goes above the stepper, which leaves the name its room. */
const INLINE_STEPPER_MIN_WIDTH = 410;

interface RefundItemRowProps {
  name: string;
  detail: string;
  /** Absent once nothing is left to refund. */
  amount?: Cents;
  isSelected: boolean;
  onToggle: () => void;
  stepper?: ReactNode;
}

/** A line or a fee that the cashier can choose. */
export function RefundItemRow({
  name,
  detail,
  amount,
  isSelected,
  onToggle,
  stepper,
}: RefundItemRowProps): ReactElement {
  const styles = useStyles();
  const money = useMoney();
  const { width, isPhoneLandscape } = useLayout();
  const isStepperInline = width >= INLINE_STEPPER_MIN_WIDTH && !isPhoneLandscape;
  const amountText = amount !== undefined && (
    <Text weight="semibold" align="right" style={styles.amount}>
      {money.format(amount)}
    </Text>
  );

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${name}, ${detail}`}
        disabled={amount === undefined}
        onPress={onToggle}
        style={[styles.choice, Boolean(stepper) && styles.besideStepper]}
      >
        <View
          style={[styles.box, isSelected && styles.checkedBox, !amountText && styles.disabledBox]}
        >
          {isSelected && <Icon icon={Check} size={16} color="onFill" />}
        </View>
        <View style={styles.text}>
          <Text weight="medium" color={amountText ? 'text' : 'textSecondary'} numberOfLines={3}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
        {!stepper && amountText}
      </Touchable>
      {stepper ? (
        <View style={[styles.quantity, isStepperInline ? styles.inline : styles.stacked]}>
          {stepper}
          {amountText}
        </View>
      ) : null}
    </View>
  );
}

const BOX_SIZE = 24;

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row' },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  besideStepper: { paddingRight: spacing.sm },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.textSecondary,
    borderRadius: 6,
  },
  checkedBox: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  disabledBox: { borderColor: colors.inputBorder },
  text: { flex: 1 },
  amount: { minWidth: 52 },
  quantity: { paddingRight: spacing.lg, paddingVertical: spacing.sm },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { flexDirection: 'column-reverse', justifyContent: 'center', gap: spacing.xs },
}));
