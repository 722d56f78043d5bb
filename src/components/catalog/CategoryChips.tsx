import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { spacing } from '../../theme';
import { Chip } from '../ui/Chip';
import { Scroller } from '../ui/Scroller';
import { StickyChip } from './StickyChip';

const AnimatedScroller = Animated.createAnimatedComponent(Scroller);

interface CategoryChipsProps {
  categories: string[];
  /** Null selects All. */
  value: string | null;
  onChange: (category: string | null) => void;
}

export function CategoryChips({ categories, value, onChange }: CategoryChipsProps): ReactElement {
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(
    event => scrollOffset.set(event.contentOffset.x),
    [scrollOffset],
  );
  const [viewportWidth, setViewportWidth] = useState(0);

  return (
    <AnimatedScroller
      horizontal
      role="radiogroup"
      aria-label="Category"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <Chip label="All" isSelected={value === null} onPress={() => onChange(null)} />
      {categories.map(category => (
        <StickyChip
          key={category}
          label={category}
          isSelected={value === category}
          scrollOffset={scrollOffset}
          viewportWidth={viewportWidth}
          onPress={() => onChange(category)}
        />
      ))}
    </AnimatedScroller>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
