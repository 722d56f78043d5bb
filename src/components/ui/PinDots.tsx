import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { durationsMs, radii, spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';

const MIN_DOT_COUNT = 4;
const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];

interface PinDotsProps {
  /** The number of digits entered. */
  length: number;
  /** The dots shake whenever this changes to a value above 0. */
  rejectionCount?: number;
}

export function PinDots({ length, rejectionCount = 0 }: PinDotsProps): ReactElement {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));

  useEffect(() => {
    if (rejectionCount > 0) {
      const duration = durationsMs.long / SHAKE_OFFSETS.length;
      offset.set(withSequence(...SHAKE_OFFSETS.map(target => withTiming(target, { duration }))));
    }
  }, [offset, rejectionCount]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${formatCount(length, 'digit')} entered`}
      style={[styles.row, shakeStyle]}
    >
      {Array.from({ length: Math.max(length, MIN_DOT_COUNT) }, (_, index) => (
        <View key={index} style={[styles.dot, index < length && styles.filled]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  dot: {
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.switchTrack,
    borderRadius: radii.pill,
  },
  filled: { borderColor: colors.accentText, backgroundColor: colors.accentText },
}));
