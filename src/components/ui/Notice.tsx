import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useColors } from '../../hooks/ui/useTheme';
import { radii, spacing, tones, type Tone } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  info: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void; busy?: boolean };
  /** What screen readers hear. Pass a constant when `message` changes often, as a countdown does. */
  announcement?: string;
  /** Shown under the text. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
  announcement,
  children,
  style,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  useAnnouncement(announcement ?? (message ? `${title}. ${message}` : title));

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <View style={styles.row}>
        <Icon icon={icon} size={22} color={foreground} />
        <View accessible role="alert" style={styles.text}>
          <Text weight="semibold" color={foreground}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          ) : null}
        </View>
        {action && <Button variant="plain" size="small" {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
