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
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing } from '../../theme';
import { ChipGroup } from '../ui/ChipGroup';
import { Text } from '../ui/Text';
import { SegmentedField } from './SegmentedField';

const MAKE_OPTIONS = PRINTER_MAKES.map(make => ({ value: make, label: PRINTER_MAKE_LABELS[make] }));
const PAPER_WIDTHS = [
  { value: 58, label: '58 mm' },
  { value: 80, label: '80 mm' },
] as const;

/** The make and the line width, which decide how a receipt is encoded. */
export function PrinterModelFields({ form: { control } }: { form: PrinterForm }): ReactElement {
  const { isTwoPane } = useLayout();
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
        <ChipGroup
          label="Make"
          columnCount={isTwoPane ? undefined : 3}
          options={MAKE_OPTIONS}
          value={make.value}
          onChange={make.onChange}
        />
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
});
