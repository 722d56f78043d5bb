import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement, ReactNode } from 'react';
import type { PrintOutcome } from '../../store/slices/printerSlice';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { usePrintAction } from './usePrintAction';

interface PrintButtonProps {
  label: string;
  /** What prints, capitalized: "Receipt". */
  subject: string;
  onPrint: () => Promise<PrintOutcome>;
  /** A button that shares the row, which then has no room for icons on a phone. */
  secondaryAction?: ReactNode;
}

/** Runs one print job at a time, and says why the last one did not print. */
export function PrintButton({
  label,
  subject,
  onPrint,
  secondaryAction,
}: PrintButtonProps): ReactElement {
  const { startPrint, isBusy, failureNotice } = usePrintAction(subject, onPrint);
  return (
    <>
      {failureNotice}
      <ButtonRow>
        {secondaryAction}
        <Button
          label={label}
          icon={secondaryAction ? undefined : Printer}
          busy={isBusy}
          onPress={startPrint}
        />
      </ButtonRow>
    </>
  );
}
