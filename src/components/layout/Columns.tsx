import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** The width limit of a scroll area that holds two columns. */
export const TWO_COLUMN_MAX_WIDTH = 1040;

interface ColumnsProps {
  isSideBySide: boolean;
  first: ReactNode;
  second: ReactNode;
}

/** Two groups of cards, side by side or stacked. */
export function Columns({ isSideBySide, first, second }: ColumnsProps): ReactElement {
  const columnStyle = [styles.stack, isSideBySide && styles.fill];
  return (
    <View style={isSideBySide ? styles.row : styles.stack}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  stack: { gap: spacing.md },
  fill: { flex: 1 },
});
