import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/ui/useTheme';

export function Divider({ isVertical = false }: { isVertical?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, isVertical ? styles.vertical : styles.horizontal]} />;
}

const useStyles = createStyleHook(colors => ({
  divider: { alignSelf: 'stretch', backgroundColor: colors.border },
  horizontal: { height: 1 },
  vertical: { width: 1 },
}));
