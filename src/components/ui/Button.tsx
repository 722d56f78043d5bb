import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../../hooks/ui/useTheme';
import { radii, sizes, spacing, type ColorName } from '../../theme';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { foreground: 'onFill', background: 'action' },
  secondary: { foreground: 'onFill', background: 'accentFill' },
  tinted: { foreground: 'accentText', background: 'accentSurface' },
  outline: { foreground: 'text', background: 'surface', border: 'inputBorder' },
  destructive: { foreground: 'error', background: 'surface', border: 'inputBorder' },
  plain: { foreground: 'text', background: 'surface' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = {
  foreground: 'textSecondary',
  background: 'disabledSurface',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** 56 high; 48 high; or 48 high with smaller text, for use inside a card or row. */
  size?: 'large' | 'medium' | 'small';
  icon?: LucideIcon;
  /** A formatted amount at the trailing edge. */
  amount?: string;
  /** A second, smaller line under the label. */
  caption?: string;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  amount,
  caption,
  disabled = false,
  busy = false,
  'aria-label': ariaLabel = [amount ? `${label} ${amount}` : label, caption]
    .filter(Boolean)
    .join(', '),
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const hasDisabledColors = disabled && !busy;
  const { foreground, background, border }: ButtonColors = hasDisabledColors
    ? DISABLED_COLORS
    : VARIANTS[variant];
  const textAlign = amount ? undefined : 'center';
  // A spinner takes its room from the padding, so that the label does not wrap and resize the button.
  const centeredPadding = busy && !icon ? 0 : 14;
  const variantStyle = {
    minHeight: size === 'large' ? sizes.button : sizes.control,
    paddingHorizontal: amount ? 20 : centeredPadding,
    backgroundColor: colors[background],
    ...(border && { borderWidth: 1, borderColor: colors[border] }),
  };

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, variantStyle, style]}
    >
      {variant === 'primary' && !hasDisabledColors && (
        <GradientFill from="action" to="actionDark" />
      )}
      {busy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !busy && <Icon icon={icon} color={foreground} />}
      <View style={amount ? styles.leadingText : styles.centeredText}>
        <Text
          variant={size === 'small' ? 'body' : 'subheading'}
          weight={size === 'small' ? 'medium' : 'semibold'}
          color={foreground}
          align={textAlign}
        >
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" weight="medium" color={foreground} align={textAlign}>
            {caption}
          </Text>
        )}
      </View>
      {amount !== undefined && (
        <Text variant="amount" color={foreground}>
          {amount}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  centeredText: { flexShrink: 1 },
  leadingText: { flexGrow: 1, flexShrink: 1 },
});
