import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import type { CatalogFilter } from '../../domain/catalog/catalogFilter';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { selectTonesByCategory } from '../../hooks/catalog/useCategoryTone';
import { spacing } from '../../theme';
import { Chip } from '../ui/Chip';
import { Scroller } from '../ui/Scroller';
import { StickyChip } from './StickyChip';

const AnimatedScroller = Animated.createAnimatedComponent(Scroller);

interface CategoryChipsProps {
  categories: string[];
  hasFavorites: boolean;
  value: CatalogFilter;
  onChange: (filter: CatalogFilter) => void;
}

export function CategoryChips({
  categories,
  hasFavorites,
  value,
  onChange,
}: CategoryChipsProps): ReactElement {
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(
    event => scrollOffset.set(event.contentOffset.x),
    [scrollOffset],
  );
  const [viewportWidth, setViewportWidth] = useState(0);
  const tonesByCategory = useAppSelector(selectTonesByCategory);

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
      {hasFavorites && (
        <Chip
          label="Favorites"
          icon={Star}
          isSelected={value.type === 'favorites'}
          onPress={() => onChange({ type: 'favorites' })}
        />
      )}
      <Chip
        label="All"
        isSelected={value.type === 'all'}
        onPress={() => onChange({ type: 'all' })}
      />
      {categories.map(category => (
        <StickyChip
          key={category}
          label={category}
          dotTone={tonesByCategory.get(category)}
          isSelected={value.type === 'category' && value.category === category}
          scrollOffset={scrollOffset}
          viewportWidth={viewportWidth}
          onPress={() => onChange({ type: 'category', category })}
        />
      ))}
    </AnimatedScroller>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
