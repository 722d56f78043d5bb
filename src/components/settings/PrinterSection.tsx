import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { PrinterConfig } from '../../domain/setup/printerConfig';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useAsyncAction } from '../../hooks/app/useAsyncAction';
import type { PrinterForm } from '../../hooks/setup/usePrinterForm';
import { selectPrinterState } from '../../store/selectors/printerSelectors';
import { printTestPage } from '../../store/thunks/printThunks';
import { spacing } from '../../theme';
import { createFailure, SUCCESS } from '../../utils/result';
import { AddressFields } from '../pairing/AddressFields';
import { PRINTER_APPEARANCES } from '../status/PrinterBadge';
import { PRINT_FAILURE_TEXT } from '../status/printFailureText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SectionHeading } from '../ui/SectionHeading';
import { SegmentedControl } from '../ui/SegmentedControl';
import { showToast } from '../ui/showToast';
import { StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { ToggleRow } from '../ui/ToggleRow';

const PAPER_WIDTHS = [
  { value: 58, label: '58 mm' },
  { value: 80, label: '80 mm' },
] as const;

const UNREACHABLE_MESSAGE = 'Check the IP and port, and that the printer is on.';

export function PrinterSection({ form }: { form: PrinterForm }): ReactElement {
  const dispatch = useAppDispatch();
  const printerState = useAppSelector(selectPrinterState);
  const { label, longLabel, tone } = PRINTER_APPEARANCES[printerState];
  const paperWidth = useController({ control: form.control, name: 'paperWidthMm' }).field;
  const autoOpenDrawer = useController({ control: form.control, name: 'autoOpenDrawer' }).field;
  const testPrint = useAsyncAction(
    async (printerConfig: PrinterConfig) => {
      const { isPrinted, printerStatus } = await dispatch(printTestPage(printerConfig));
      const message =
        printerStatus === 'unreachable' ? UNREACHABLE_MESSAGE : PRINT_FAILURE_TEXT[printerStatus];
      return isPrinted ? SUCCESS : createFailure('not_printed', message);
    },
    () => showToast({ message: 'Test page printed' }),
  );

  return (
    <>
      <SectionHeading
        title="Receipt printer"
        trailing={
          <StatusBadge
            hasDot
            label={label}
            aria-label={longLabel}
            tone={printerState === 'ready' ? 'success' : tone}
          />
        }
      />
      <Card>
        <FormProvider {...form}>
          <AddressFields hostLabel="Printer IP" hostPlaceholder="e.g. 192.168.1.50" />
        </FormProvider>
        <View style={styles.paperWidth}>
          <Text variant="caption" color="textSecondary">
            Paper width
          </Text>
          <SegmentedControl
            label="Paper width"
            options={PAPER_WIDTHS}
            value={paperWidth.value}
            onChange={paperWidth.onChange}
          />
        </View>
        <ToggleRow
          title="Auto-open drawer"
          subtitle="When a sale takes cash"
          value={autoOpenDrawer.value}
          onValueChange={autoOpenDrawer.onChange}
          style={styles.toggle}
        />
        {testPrint.failure && (
          <Notice
            tone="warning"
            icon={Printer}
            title="Test page not printed"
            message={testPrint.failure.message}
          />
        )}
        <Button
          variant="tinted"
          size="small"
          icon={Printer}
          label="Test print"
          busy={testPrint.isBusy}
          onPress={form.handleSubmit(printerConfig => testPrint.runAction(printerConfig))}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  paperWidth: { gap: spacing.sm, marginTop: spacing.sm },
  toggle: { paddingHorizontal: 0 },
});
