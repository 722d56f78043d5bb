import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook, useColors } from '../../hooks/ui/useTheme';
import { radii, sizes, spacing, type ColorPair } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** Colors a dot before the label. */
  dotTone?: ColorPair;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  icon,
  dotTone,
  isSelected,
  onPress,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const contentColor = isSelected ? 'surface' : 'text';
  const dotColor = isSelected ? dotTone?.background : dotTone?.foreground;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon icon={icon} size={16} color={contentColor} />}
      {dotColor && <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />}
      <Text weight="medium" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  chip: {
    maxWidth: 240,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  selected: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
}));
