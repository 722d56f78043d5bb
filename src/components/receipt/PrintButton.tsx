import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { isDelivered } from '../../domain/receipt/delivery';
import { useAsyncAction } from '../../hooks/app/useAsyncAction';
import type { PrintOutcome } from '../../store/slices/printerSlice';
import { SUCCESS } from '../../utils/result';
import { PrintFailureNotice } from '../status/PrintFailureNotice';
import { showDeliveryToast } from '../status/showDeliveryToast';
import { Button } from '../ui/Button';
import { hideToast } from '../ui/showToast';

interface PrintButtonProps {
  label: string;
  /** What prints, capitalized: "Receipt". */
  subject: string;
  onPrint: () => Promise<PrintOutcome>;
}

/** Runs one print job at a time, and says why the last one did not print. */
export function PrintButton({ label, subject, onPrint }: PrintButtonProps): ReactElement {
  const [outcome, setOutcome] = useState<PrintOutcome | null>(null);
  const job = useAsyncAction(async () => {
    hideToast();
    setOutcome(null);
    const result = await onPrint();
    setOutcome(result);
    showDeliveryToast(subject, result.document);
    return SUCCESS;
  });

  return (
    <>
      {outcome && !isDelivered(outcome.document) && (
        <PrintFailureNotice
          subject={subject}
          delivery={outcome.document}
          printerStatus={outcome.printerStatus}
        />
      )}
      <Button label={label} icon={Printer} busy={job.isBusy} onPress={job.runAction} />
    </>
  );
}
