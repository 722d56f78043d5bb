import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import type { PrintOutcome } from '../../store/slices/printerSlice';
import { Button } from '../ui/Button';
import { usePrintAction } from './usePrintAction';

interface PrintButtonProps {
  label: string;
  /** What prints, capitalized: "Receipt". */
  subject: string;
  onPrint: () => Promise<PrintOutcome>;
}

/** Runs one print job at a time, and says why the last one did not print. */
export function PrintButton({ label, subject, onPrint }: PrintButtonProps): ReactElement {
  const { print, isBusy, failureNotice } = usePrintAction(subject, onPrint);
  return (
    <>
      {failureNotice}
      <Button label={label} icon={Printer} busy={isBusy} onPress={print} />
    </>
  );
}
