import Printer from 'lucide-react-native/icons/printer';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useLayout } from '../../hooks/ui/useLayout';
import type { PrintOutcome } from '../../store/slices/printerSlice';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { usePrintAction } from './usePrintAction';

interface PrintButtonProps {
  label: string;
  /** What prints, capitalized: "Receipt". */
  subject: string;
  onPrint: () => Promise<PrintOutcome>;
  /** A button that shares the row. */
  secondaryAction?: ReactNode;
}

/** Runs one print job at a time, and says why the last one did not print. */
export function PrintButton({
  label,
  subject,
  onPrint,
  secondaryAction,
}: PrintButtonProps): ReactElement {
  // The side pane of a phone in landscape is too narrow for two buttons.
  const Buttons = useLayout().isPhoneLandscape ? Fragment : ButtonRow;
  const { startPrint, isBusy, failureNotice } = usePrintAction(subject, onPrint);
  return (
    <>
      {failureNotice}
      <Buttons>
        {secondaryAction}
        <Button label={label} icon={Printer} busy={isBusy} onPress={startPrint} />
      </Buttons>
    </>
  );
}
