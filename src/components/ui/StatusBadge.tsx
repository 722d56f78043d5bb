import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/ui/useTheme';
import { radii, spacing, tones, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface StatusBadgeProps {
  /** Without it the badge is its icon, and needs `aria-label`. */
  label?: string;
  tone?: Tone;
  icon?: LucideIcon;
  hasDot?: boolean;
  size?: 'regular' | 'small';
  'aria-label'?: string;
}

export function StatusBadge({
  label,
  tone = 'neutral',
  icon,
  hasDot = false,
  size = 'regular',
  'aria-label': ariaLabel,
}: StatusBadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View
      accessible
      role={ariaLabel ? 'status' : undefined}
      aria-label={ariaLabel}
      style={[styles.badge, styles[size], { backgroundColor: colors[background] }]}
    >
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      {label !== undefined && (
        <Text
          variant="caption"
          weight="medium"
          color={foreground}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.pill,
  },
  regular: { minHeight: 28, paddingHorizontal: 10, paddingVertical: 5 },
  small: { paddingHorizontal: spacing.sm, paddingVertical: 2 },
  label: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
