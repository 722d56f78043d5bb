import { useEffect, useRef, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { durationsMs, radii, spacing } from '../../theme';
import { Text } from './Text';

interface CountBadgeProps {
  count: number;
  size?: 'regular' | 'small';
  style?: StyleProp<ViewStyle>;
}

/** A count that pulses when it changes. */
export function CountBadge({ count, size = 'regular', style }: CountBadgeProps): ReactElement {
  const styles = useStyles();
  const previousCount = useRef(count);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));

  useEffect(() => {
    if (count !== previousCount.current) {
      previousCount.current = count;
      const timing = { duration: durationsMs.long / 2 };
      scale.set(withSequence(withTiming(1.25, timing), withTiming(1, timing)));
    }
  }, [count, scale]);

  return (
    <Animated.View style={[styles.badge, styles[size], style, pulseStyle]}>
      <Text
        variant={size === 'small' ? 'small' : 'caption'}
        weight="semibold"
        color="surface"
        align="center"
      >
        {count}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyleHook(colors => ({
  badge: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accentText,
  },
  regular: { minWidth: 22, minHeight: 22 },
  small: { minWidth: 18, minHeight: 18 },
}));
