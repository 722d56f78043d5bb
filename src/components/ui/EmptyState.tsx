import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing, type Tone } from '../../theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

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
  titleVariant = 'heading',
  iconSize = 'large',
  action,
  children,
  style,
}: EmptyStateProps): ReactElement {
  const { isShort } = useLayout();
  return (
    <View style={[styles.container, isShort && styles.compact, style]}>
      <IconTile icon={icon} tone={tone} size={isShort ? 'small' : iconSize} />
      <View style={styles.text}>
        <Text role="heading" variant={titleVariant} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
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
  compact: { gap: spacing.sm, paddingVertical: 0 },
  text: { width: '100%', maxWidth: 400, gap: spacing.xs },
  action: { paddingHorizontal: 20 },
});
