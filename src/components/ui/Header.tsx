import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Shows a Back button. */
  onBack?: () => void;
  isBackDisabled?: boolean;
  /** An IconButton in the position of the Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown after the title, in the remaining width. */
  children?: ReactNode;
}

/** The top bar. It extends under the status bar and the side insets. */
export function Header({
  title,
  subtitle,
  onBack,
  isBackDisabled,
  leading,
  trailing,
  children,
}: HeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const safePadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const leadingControl = onBack ? (
    <IconButton icon={ArrowLeft} label="Back" disabled={isBackDisabled} onPress={onBack} />
  ) : (
    leading
  );

  return (
    <View style={[styles.header, safePadding]}>
      <View style={[styles.row, isTablet && styles.tabletRow]}>
        {leadingControl ? <View style={styles.leading}>{leadingControl}</View> : null}
        <View style={styles.center}>
          {title !== undefined && (
            <View style={styles.titles}>
              <Text role="heading" variant="heading" numberOfLines={1}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="textSecondary" numberOfLines={1}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
          )}
          {children}
        </View>
        {trailing}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 55,
    paddingHorizontal: spacing.lg,
  },
  tabletRow: { minHeight: 59 },
  // Aligns the icon, rather than its touch target, with the content's edge.
  leading: { marginLeft: -10, marginRight: -spacing.xs },
  center: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flexShrink: 1, paddingVertical: spacing.xs },
}));
