import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { PrinterForm } from '../../hooks/setup/usePrinterForm';
import { Card } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { ToggleRow } from '../ui/ToggleRow';
import { SegmentedField } from './SegmentedField';

const RECEIPT_PRINTING_OPTIONS = [
  { value: 'always', label: 'Always' },
  { value: 'on_request', label: 'On request' },
] as const;

export function AfterSaleSection({ form: { control } }: { form: PrinterForm }): ReactElement {
  const receiptPrinting = useController({ control, name: 'receiptPrinting' }).field;
  const autoOpenDrawer = useController({ control, name: 'autoOpenDrawer' }).field;

  return (
    <>
      <SectionHeading title="After a sale" />
      <Card>
        <SegmentedField
          label="Print receipts"
          options={RECEIPT_PRINTING_OPTIONS}
          value={receiptPrinting.value}
          onChange={receiptPrinting.onChange}
        />
        <ToggleRow
          title="Auto-open drawer"
          subtitle="When a sale takes cash"
          value={autoOpenDrawer.value}
          onValueChange={autoOpenDrawer.onChange}
          style={styles.toggle}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ toggle: { paddingHorizontal: 0 } });
