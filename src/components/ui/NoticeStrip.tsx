import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useColors } from '../../hooks/ui/useTheme';
import { sizes, spacing, tones, type Tone } from '../../theme';
import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeStripProps {
  tone: Tone;
  title: string;
  icon?: LucideIcon;
  /** How many entries `onPress` lists. */
  count?: number;
  /** Shows only the icon and `count`, which leaves the row to another strip's title. */
  isCollapsed?: boolean;
  /** Opens the details. It must change nothing, since a strip can appear under a finger. */
  onPress: () => void;
}

/** A notice as low as a touch target, for the screens on which the cashier is tapping products. */
export function NoticeStrip({
  tone,
  title,
  icon = TONE_ICONS[tone],
  count = 1,
  isCollapsed = false,
  onPress,
}: NoticeStripProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  useAnnouncement(title);

  return (
    <Touchable
      aria-label={count > 1 ? `${title}, ${count}` : title}
      onPress={onPress}
      style={[
        styles.strip,
        isCollapsed ? styles.collapsed : styles.expanded,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} color={foreground} />
      {!isCollapsed && (
        <Text
          variant="caption"
          weight="medium"
          color={foreground}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      {count > 1 && (
        <Text weight="semibold" color={foreground}>
          {count}
        </Text>
      )}
      {!isCollapsed && <Icon icon={ChevronRight} size={sizes.iconSmall} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  expanded: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  collapsed: { gap: spacing.xs, paddingHorizontal: spacing.md },
  title: { flexGrow: 1, flexShrink: 1 },
});
