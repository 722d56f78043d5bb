import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useEdgeToEdgeStyle } from '../../hooks/ui/useEdgeToEdgeStyle';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { sizes, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Fits it into a row of fixed height: no icon, and one line each for `title` and `message`. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function Banner({
  icon,
  title,
  message,
  isCompact = false,
  children,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  const { isPhoneLandscape } = useLayout();
  const lineCount = isCompact ? 1 : undefined;

  return (
    <View style={[styles.banner, isCompact ? styles.compactBanner : edgeToEdgeStyle]}>
      <View style={[styles.row, isCompact && styles.compactRow]}>
        {!isCompact && <Icon icon={icon} color="onFill" />}
        <View
          accessible
          role="alert"
          style={
            isCompact ? styles.shrinking : [styles.text, isPhoneLandscape && styles.inlineText]
          }
        >
          <Text weight="semibold" color="onFill" numberOfLines={lineCount}>
            {title}
          </Text>
          <Text variant="caption" color="onFill" numberOfLines={lineCount} style={styles.shrinking}>
            {message}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  banner: { backgroundColor: colors.errorFill },
  compactBanner: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  compactRow: { gap: spacing.sm, minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  text: { flex: 1, paddingVertical: spacing.sm },
  inlineText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  shrinking: { flexShrink: 1 },
}));
