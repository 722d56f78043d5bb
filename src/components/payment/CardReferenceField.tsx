import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_REFERENCE_LENGTH } from '../../domain/payment/tender';
import type { Payment } from '../../hooks/payment/usePayment';
import { useInputFocus } from '../../hooks/ui/useInputFocus';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, sizes, spacing, typography } from '../../theme';
import { BaseInput, type BaseInputProps } from '../ui/BaseInput';
import { TextField } from '../ui/TextField';

const LABEL = 'Reference (optional)';

/** One row high and white, to fit above the keypad on the grey background. */
function InlineField(inputProps: BaseInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, focusHandlers] = useInputFocus(inputProps);
  return (
    <View style={[styles.frame, isFocused && styles.focused]}>
      <BaseInput
        aria-label={LABEL}
        placeholder={LABEL}
        style={styles.input}
        {...inputProps}
        {...focusHandlers}
      />
    </View>
  );
}

interface CardReferenceFieldProps {
  payment: Payment;
  isInline?: boolean;
}

export function CardReferenceField({ payment, isInline }: CardReferenceFieldProps): ReactElement {
  const inputProps: BaseInputProps = {
    value: payment.entry.reference,
    onChangeText: reference => payment.updateEntry({ type: 'referenceChanged', reference }),
    editable: !payment.isSending,
    maxLength: MAX_REFERENCE_LENGTH,
    autoCapitalize: 'characters',
    autoComplete: 'off',
    returnKeyType: 'done',
  };
  return isInline ? <InlineField {...inputProps} /> : <TextField label={LABEL} {...inputProps} />;
}

const useStyles = createStyleHook(colors => ({
  frame: {
    flexDirection: 'row',
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentText },
  input: { paddingHorizontal: spacing.lg, fontSize: typography.body.fontSize },
}));
