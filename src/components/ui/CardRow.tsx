import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii } from '../../theme';

interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A row of a `VirtualList`. Together, the rows look like one `Card` of the `list` variant. */
export function CardRow({ isFirst, isLast, style, children }: CardRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
