import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing, type Tone } from '../../theme';
import { Button } from './Button';
import { CenteredHeading } from './CenteredHeading';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  titleVariant?: 'heading' | 'title';
  iconSize?: 'small' | 'medium' | 'large';
  action?: { label: string; onPress: () => void; busy?: boolean };
  /** Shown under the message. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An icon, a heading and a sentence, centered in the free space of a column. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  titleVariant,
  iconSize = 'large',
  action,
  children,
  style,
}: EmptyStateProps): ReactElement {
  const { isPhoneLandscape, isShort, isVeryShort } = useLayout();
  const hasRoomForIcon = !(action && isVeryShort);
  const shortIconSize = isPhoneLandscape || iconSize === 'small' ? 'small' : 'medium';
  return (
    <View
      style={[
        styles.container,
        isShort && styles.short,
        isPhoneLandscape && styles.landscape,
        style,
      ]}
    >
      {hasRoomForIcon && (
        <IconTile icon={icon} tone={tone} size={isShort ? shortIconSize : iconSize} />
      )}
      <CenteredHeading title={title} message={message} variant={titleVariant} />
      {children}
      {action && (
        <Button
          variant="tinted"
          size={isShort ? 'medium' : 'large'}
          style={styles.action}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
  },
  short: { gap: spacing.md, paddingVertical: 0 },
  landscape: { gap: spacing.sm },
  action: { marginTop: spacing.xs, paddingHorizontal: 20 },
});
