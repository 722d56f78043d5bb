import { Children, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, spacing } from '../../theme';
import { Divider } from './Divider';

interface CardProps extends ViewProps {
  /** `padded` spaces its children. `list` draws them edge to edge with dividers between. */
  variant?: 'padded' | 'list';
}

export function Card({
  variant = 'padded',
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles[variant], style]} {...viewProps}>
      {variant === 'padded'
        ? children
        : Children.map(Children.toArray(children), (child, index) => (
            <>
              {index > 0 && <Divider />}
              {child}
            </>
          ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg, gap: spacing.sm },
  list: { overflow: 'hidden' },
}));
