import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing } from '../../theme';
import { AmountDisplay } from './AmountDisplay';
import { Card } from './Card';
import { Divider } from './Divider';

type Amount = Pick<ComponentProps<typeof AmountDisplay>, 'label' | 'amount' | 'color'>;

interface AmountPairProps {
  entered: Amount;
  /** What follows from `entered`, such as the change. */
  derived: Amount;
  style?: StyleProp<ViewStyle>;
}

/** A card with two amounts side by side. */
export function AmountPair({ entered, derived, style }: AmountPairProps): ReactElement {
  const cellStyle = [styles.cell, useLayout().isShort && styles.shortCell];
  return (
    <Card style={[styles.card, style]}>
      <AmountDisplay size="title" align="left" style={cellStyle} {...entered} />
      <Divider isVertical />
      <AmountDisplay size="title" align="left" style={cellStyle} {...derived} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.lg, paddingVertical: 0 },
  cell: { flex: 1, paddingVertical: 10 },
  shortCell: { paddingVertical: spacing.xs },
});
