import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from '../ui/Chip';

interface CategoryChipsProps {
  categories: string[];
  /** Null selects All. */
  value: string | null;
  onChange: (category: string | null) => void;
}

export function CategoryChips({ categories, value, onChange }: CategoryChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Category"
      keyboardShouldPersistTaps="always"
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
