import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../../hooks/ui/useTheme';
import { radii, sizes, type ColorName } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { foreground: 'text', background: 'transparent', size: sizes.touchTarget },
  tinted: { foreground: 'accentText', background: 'accentSurface', size: sizes.touchTarget },
  solid: { foreground: 'onFill', background: 'accentFill', size: sizes.control },
  camera: { foreground: 'onFill', background: 'cameraControl', size: sizes.control },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  repeatKey?: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  iconSize?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  repeatKey,
  variant = 'plain',
  color,
  iconSize = sizes.icon,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background, size } = VARIANTS[variant];
  const variantStyle = {
    width: size,
    height: size,
    borderRadius: variant === 'camera' ? radii.pill : radii.control,
    backgroundColor: colors[background],
  };
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      repeatKey={repeatKey}
      pressedStyle={styles.dimmed}
      style={[styles.button, variantStyle, disabled && styles.dimmed, style]}
    >
      <Icon icon={icon} size={iconSize} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: 0.4 },
});
