import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { LETTER_SAMPLES } from '../../domain/receipt/receiptTestPage';
import { getPrinterFormValues } from '../../hooks/setup/setupFormSchemas';
import type { PrinterForm } from '../../hooks/setup/usePrinterForm';
import { useTestPrint } from '../../hooks/setup/useTestPrint';
import { AddressFields } from '../pairing/AddressFields';
import { PRINTER_PRESENTATIONS } from '../status/PrinterBadge';
import { formatDeliveryTitle, PRINT_FAILURE_TEXT } from '../status/printFailureText';
import { showDeliveryToast } from '../status/showDeliveryToast';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SectionHeading } from '../ui/SectionHeading';
import { StatusBadge } from '../ui/StatusBadge';
import { SummaryRow } from '../ui/SummaryRow';
import { Text } from '../ui/Text';
import { PrinterModelFields } from './PrinterModelFields';
import { RemovePrinterButton } from './RemovePrinterButton';

const UNREACHABLE_MESSAGE = 'Check the IP and port, and that the printer is on.';

const UNTESTED_PRESENTATION = {
  label: 'Not tested',
  longLabel: 'Printer not tested',
  tone: 'neutral',
} as const;

export function PrinterSection({ form }: { form: PrinterForm }): ReactElement {
  const testPrint = useTestPrint(form, delivery => showDeliveryToast('Test page', delivery));
  const { printerState, failure } = testPrint;
  const { label, longLabel, tone } =
    printerState === 'untested' ? UNTESTED_PRESENTATION : PRINTER_PRESENTATIONS[printerState];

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
        <PrinterModelFields form={form} />
        {failure && (
          <Notice
            tone="warning"
            icon={Printer}
            title={formatDeliveryTitle('Test page', failure.delivery)}
            message={
              failure.cause === 'unreachable'
                ? UNREACHABLE_MESSAGE
                : PRINT_FAILURE_TEXT[failure.cause]
            }
          />
        )}
        <Button
          variant="tinted"
          size="small"
          icon={Printer}
          label="Test print"
          busy={testPrint.isBusy}
          onPress={testPrint.startPrint}
        />
        {testPrint.hasPrinted && (
          <>
            <Text variant="caption" color="textSecondary">
              Compare your language with the test page. If its letters differ, choose another make.
            </Text>
            {LETTER_SAMPLES.map(sample => (
              <SummaryRow key={sample.label} label={sample.label} value={sample.letters} />
            ))}
          </>
        )}
        <RemovePrinterButton onRemoved={() => form.reset(getPrinterFormValues(null))} />
      </Card>
    </>
  );
}
