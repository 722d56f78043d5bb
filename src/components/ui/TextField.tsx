import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useInputFocus } from '../../hooks/ui/useInputFocus';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, sizes, spacing, typography } from '../../theme';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { ErrorText } from './ErrorText';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Three lines, or two in a low window, with their padding. */
const MULTILINE_HEIGHT = 96;
const SHORT_MULTILINE_HEIGHT = 72;

export interface TextFieldProps extends BaseInputProps {
  label: string;
  /** Shown under the field. */
  error?: string;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  /** A button at the end of the frame. */
  trailing?: ReactElement;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  isInvalid = false,
  secureTextEntry = false,
  trailing,
  containerStyle,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, focusHandlers] = useInputFocus(inputProps);
  const [isRevealed, setIsRevealed] = useState(false);
  const hasError = isInvalid || Boolean(error);
  // Fixed, so that a dialog's buttons do not move while the text grows.
  const multilineHeight = useLayout().isShort ? SHORT_MULTILINE_HEIGHT : MULTILINE_HEIGHT;
  const validLabelColor = isFocused ? 'accentText' : 'textSecondary';

  return (
    <View style={[styles.container, containerStyle]}>
      <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
        <BaseInput
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[
            styles.input,
            inputProps.multiline && [styles.multilineInput, { height: multilineHeight }],
            style,
          ]}
          {...inputProps}
          {...focusHandlers}
        />
        {trailing}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            iconSize={sizes.iconSmall}
            color="textSecondary"
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <View aria-hidden style={styles.label}>
        <Text variant="caption" color={hasError ? 'error' : validLabelColor} numberOfLines={1}>
          {label}
        </Text>
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: { paddingTop: typography.caption.lineHeight / 2, gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    padding: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.controlSurface,
  },
  // The padding gives way to the thicker border, so that the text does not move.
  focused: { padding: 0, borderWidth: 2, borderColor: colors.accentText },
  invalid: { padding: 0, borderWidth: 2, borderColor: colors.error },
  input: { paddingHorizontal: 15, fontSize: typography.subheading.fontSize },
  multilineInput: {
    paddingVertical: spacing.md,
    lineHeight: typography.subheading.lineHeight,
    textAlignVertical: 'top',
  },
  label: {
    position: 'absolute',
    top: 0,
    left: spacing.md,
    maxWidth: '90%',
    paddingHorizontal: 5,
    borderRadius: spacing.xs,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
