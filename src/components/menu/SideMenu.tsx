import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../../hooks/app/useHardwareBack';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useBottomInset } from '../../hooks/ui/useBottomInset';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { durationsMs, sizes, spacing } from '../../theme';
import { Backdrop } from '../ui/Backdrop';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Scroller } from '../ui/Scroller';
import { StatusBadge } from '../ui/StatusBadge';
import { MenuHeader } from './MenuHeader';

const COLUMN_WIDTH = 312;

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  needsManagerPin?: boolean;
  onPress: () => void;
}

interface SideMenuProps {
  sections: MenuItem[][];
  onClose: () => void;
}

/** A panel that slides in from the left, in two columns on a phone in landscape. */
export function SideMenu({ sections, onClose }: SideMenuProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const { isPhoneLandscape, isShort } = useLayout();
  const width = (isPhoneLandscape ? 2 : 1) * COLUMN_WIDTH + insets.left;
  const offset = useSharedValue(-width);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));
  useEffect(() => offset.set(withTiming(0, { duration: durationsMs.short })), [offset]);
  useHardwareBack(onClose);
  useAnnouncement('Menu');

  return (
    <View style={styles.scrim}>
      <Backdrop onPress={onClose} />
      <Animated.View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label="Register menu"
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { width, paddingTop: insets.top, paddingLeft: insets.left },
          slideStyle,
        ]}
      >
        <Scroller persistentScrollbar contentContainerStyle={{ paddingBottom }}>
          <MenuHeader trailing={<IconButton icon={X} label="Close menu" onPress={onClose} />} />
          {(isPhoneLandscape ? [sections.flat()] : sections).map((items, index) => (
            <View
              key={index}
              style={[
                isShort ? styles.shortSection : styles.section,
                index > 0 && styles.dividedSection,
                isPhoneLandscape && styles.grid,
              ]}
            >
              {items.map(({ label, icon, needsManagerPin, onPress }) => (
                <ListRow
                  key={label}
                  aria-label={label}
                  title={label}
                  leading={<Icon icon={icon} size={sizes.icon} color="accentText" />}
                  trailing={
                    needsManagerPin && <StatusBadge size="small" icon={Lock} label="Manager" />
                  }
                  onPress={() => {
                    onClose();
                    onPress();
                  }}
                  style={[
                    styles.item,
                    isShort && styles.shortItem,
                    isPhoneLandscape && styles.gridItem,
                  ]}
                />
              ))}
            </View>
          ))}
        </Scroller>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: { flex: 1, maxWidth: '88%', backgroundColor: colors.surface },
  section: { paddingVertical: spacing.sm },
  shortSection: { paddingVertical: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  dividedSection: { borderTopWidth: 1, borderTopColor: colors.border },
  item: { gap: spacing.lg, minHeight: 52, paddingLeft: spacing.xl },
  shortItem: { minHeight: sizes.touchTarget },
  gridItem: { width: '50%' },
}));
