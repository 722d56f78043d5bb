import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { CartLine } from '../../domain/cart/cart';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { durationsMs } from '../../theme';

/** Tints its parent, and fades in again at each change of `line`, so that a repeated scan shows. */
export function LineHighlight({ line }: { line: CartLine }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.set(0);
    opacity.set(withTiming(1, { duration: durationsMs.long }));
  }, [line.id, line.qty, opacity]);

  return <Animated.View style={[styles.highlight, fadeStyle]} />;
}

const useStyles = createStyleHook(colors => ({
  highlight: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.highlight,
    pointerEvents: 'none',
  },
}));
