import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useAsyncAction } from '../../hooks/app/useAsyncAction';
import type { PrintOutcome } from '../../store/slices/printerSlice';
import { createFailure, SUCCESS } from '../../utils/result';
import { PRINT_FAILURE_TEXT } from '../status/printFailureText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { hideToast, showToast } from '../ui/showToast';

interface PrintButtonProps {
  label: string;
  /** What prints, capitalized: "Receipt". */
  subject: string;
  onPrint: () => Promise<PrintOutcome>;
}

/** Runs one print job at a time, and says why the last one did not print. */
export function PrintButton({ label, subject, onPrint }: PrintButtonProps): ReactElement {
  const job = useAsyncAction(
    async () => {
      hideToast();
      const { isPrinted, printerStatus } = await onPrint();
      return isPrinted ? SUCCESS : createFailure('not_printed', PRINT_FAILURE_TEXT[printerStatus]);
    },
    () => showToast({ message: `${subject} printed` }),
  );

  return (
    <>
      {job.failure && (
        <Notice
          tone="warning"
          icon={Printer}
          title={`${subject} not printed`}
          message={job.failure.message}
        />
      )}
      <Button label={label} icon={Printer} busy={job.isBusy} onPress={job.runAction} />
    </>
  );
}
