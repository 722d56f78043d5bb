import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the whole row a button, in which case `trailing` must not contain another. */
  onPress?: () => void;
  repeatKey?: string;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  repeatKey,
  disabled,
  'aria-label': ariaLabel,
  style,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text weight="medium" color={disabled ? 'textSecondary' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={ariaLabel}
      disabled={disabled}
      onPress={onPress}
      repeatKey={repeatKey}
      pressedStyle={styles.pressed}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  pressed: { backgroundColor: colors.neutralSurface },
}));
