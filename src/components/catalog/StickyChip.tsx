import { useState, type ComponentProps, type ReactElement } from 'react';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { spacing } from '../../theme';
import { Chip } from '../ui/Chip';

interface StickyChipProps extends ComponentProps<typeof Chip> {
  scrollOffset: SharedValue<number>;
  viewportWidth: number;
}

/** A chip of a horizontal scroll view. While selected, it stops at either edge and stays in view. */
export function StickyChip({
  scrollOffset,
  viewportWidth,
  ...chipProps
}: StickyChipProps): ReactElement {
  const styles = useStyles();
  const [{ x, width }, setLayout] = useState({ x: 0, width: 0 });
  const { isSelected } = chipProps;
  const stickyStyle = useAnimatedStyle(() => {
    const minX = scrollOffset.value;
    const maxX = minX + Math.max(0, viewportWidth - width);
    return { transform: [{ translateX: isSelected ? clamp(x, minX, maxX) - x : 0 }] };
  }, [isSelected, scrollOffset, viewportWidth, width, x]);

  return (
    <Animated.View
      onLayout={event => setLayout(event.nativeEvent.layout)}
      style={[styles.container, isSelected && styles.selected, stickyStyle]}
    >
      <Chip {...chipProps} />
    </Animated.View>
  );
}

const useStyles = createStyleHook(colors => ({
  // The padding separates the selected chip from those that pass under it, and takes no space.
  container: { marginHorizontal: -spacing.sm, paddingHorizontal: spacing.sm },
  selected: { zIndex: 1, backgroundColor: colors.background },
}));
