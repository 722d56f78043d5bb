import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { durationsMs, radii } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleRowProps extends Omit<ListRowProps, 'onPress' | 'aria-label'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A row that is a switch as a whole, named by its title. */
export function ToggleRow({
  value,
  onValueChange,
  trailing,
  ...rowProps
}: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.short }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={rowProps.disabled}
      onPress={() => onValueChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <>
            {trailing}
            <View style={[styles.track, value && styles.trackOn]}>
              <Animated.View style={[styles.thumb, thumbStyle]} />
            </View>
          </>
        }
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.switchTrack },
  trackOn: { backgroundColor: colors.accentFill },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.onFill },
}));
