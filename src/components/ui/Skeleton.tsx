import { memo, useEffect, type ReactElement } from 'react';
import { View, type DimensionValue, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, spacing } from '../../theme';
import { Card } from './Card';

const PULSE_DURATION_MS = 700;
/** Even, so that the block comes to rest opaque. */
const PULSE_COUNT = 20;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

function Pulse({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), PULSE_COUNT, true));
  }, [opacity]);

  return <Animated.View style={[style, pulseStyle]}>{children}</Animated.View>;
}

/** A block that stands for content that is loading. */
export function Skeleton({
  width = '100%',
  height,
  radius = radii.control,
}: SkeletonProps): ReactElement {
  const styles = useStyles();
  return <Pulse style={[styles.block, { width, height, borderRadius: radius }]} />;
}

interface SkeletonListProps {
  /** The accessible name, such as "Loading customers". */
  label: string;
  rowCount?: number;
}

/** A card of list rows that are loading. */
export const SkeletonList = memo(({ label, rowCount = 3 }: SkeletonListProps): ReactElement => {
  const styles = useStyles();
  return (
    <Card variant="list" accessible role="progressbar" aria-label={label}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Pulse key={index} style={styles.row}>
          <View style={[styles.block, styles.avatar]} />
          <View style={styles.lines}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.subtitle]} />
          </View>
        </Pulse>
      ))}
    </Card>
  );
});

const useStyles = createStyleHook(colors => ({
  block: { borderRadius: radii.control, backgroundColor: colors.border },
  avatar: { width: 40, height: 40 },
  title: { width: '55%', height: 14 },
  subtitle: { width: '35%', height: 10 },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, justifyContent: 'center', gap: spacing.sm },
}));
