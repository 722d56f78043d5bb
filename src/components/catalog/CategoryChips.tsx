import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from '../ui/Chip';
import { Scroller } from '../ui/Scroller';

interface CategoryChipsProps {
  categories: string[];
  /** Null selects All. */
  value: string | null;
  onChange: (category: string | null) => void;
}

export function CategoryChips({ categories, value, onChange }: CategoryChipsProps): ReactElement {
  return (
    <Scroller
      horizontal
      role="radiogroup"
      aria-label="Category"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <Chip label="All" isSelected={value === null} onPress={() => onChange(null)} />
      {categories.map(category => (
        <Chip
          key={category}
          label={category}
          isSelected={value === category}
          onPress={() => onChange(category)}
        />
      ))}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
