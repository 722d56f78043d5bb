import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';

interface ChipGroupProps<Value extends string> extends Omit<ChoiceProps<Value>, 'disabled'> {
  /** Makes a grid of equal chips. Without it they share one row, by the length of their labels. */
  columnCount?: 2 | 3;
}

/** Each basis leaves room for the gaps, and too little for one more chip. */
const COLUMN_BASES = { 2: '40%', 3: '28%' } as const;

/** Chips that fill the width, so that every option is in view. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  columnCount,
}: ChipGroupProps<Value>): ReactElement {
  const chipStyle = [styles.chip, columnCount && { flexBasis: COLUMN_BASES[columnCount] }];
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, columnCount && styles.grid]}>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={chipStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  grid: { gap: spacing.sm },
  chip: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.xs },
});
