import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  COLUMN_COUNTS,
  DEFAULT_COLUMN_COUNTS,
  PRINTER_MAKE_LABELS,
  PRINTER_MAKES,
} from '../../domain/setup/printerSettings';
import type { PrinterForm } from '../../hooks/setup/usePrinterForm';
import { spacing } from '../../theme';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { SegmentedField } from './SegmentedField';

const PAPER_WIDTHS = [
  { value: 58, label: '58 mm' },
  { value: 80, label: '80 mm' },
] as const;

/** The make and the line width, which decide how a receipt is encoded. */
export function PrinterModelFields({ form: { control } }: { form: PrinterForm }): ReactElement {
  const make = useController({ control, name: 'make' }).field;
  const paperWidth = useController({ control, name: 'paperWidthMm' }).field;
  const columnCount = useController({ control, name: 'columnCount' }).field;

  function handlePaperWidthChange(paperWidthMm: 58 | 80): void {
    if (paperWidthMm !== paperWidth.value) {
      paperWidth.onChange(paperWidthMm);
      columnCount.onChange(DEFAULT_COLUMN_COUNTS[paperWidthMm]);
    }
  }

  return (
    <View style={styles.fields}>
      <View style={styles.make}>
        <Text variant="caption" color="textSecondary">
          Make
        </Text>
        <View role="radiogroup" aria-label="Make" style={styles.chips}>
          {PRINTER_MAKES.map(option => (
            <Chip
              key={option}
              label={PRINTER_MAKE_LABELS[option]}
              isSelected={option === make.value}
              onPress={() => make.onChange(option)}
            />
          ))}
        </View>
      </View>
      <SegmentedField
        label="Paper width"
        options={PAPER_WIDTHS}
        value={paperWidth.value}
        onChange={handlePaperWidthChange}
      />
      <SegmentedField
        label="Characters per line"
        options={COLUMN_COUNTS[paperWidth.value].map(value => ({ value, label: String(value) }))}
        value={columnCount.value}
        onChange={columnCount.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, marginVertical: spacing.sm },
  make: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
