import { useState, type ReactElement } from 'react';
import { isDelivered } from '../../domain/receipt/delivery';
import { useAsyncAction } from '../../hooks/app/useAsyncAction';
import type { PrintOutcome } from '../../store/slices/printerSlice';
import { SUCCESS } from '../../utils/result';
import { PrintFailureNotice } from '../status/PrintFailureNotice';
import { showDeliveryToast } from '../status/showDeliveryToast';
import { hideToast } from '../ui/showToast';

interface PrintAction<Args extends unknown[]> {
  startPrint(...args: Args): void;
  isBusy: boolean;
  /** Says why the last job did not print. */
  failureNotice: ReactElement | null;
}

/** Runs one print job at a time. `subject` is what prints, capitalized: "Receipt". */
export function usePrintAction<Args extends unknown[]>(
  subject: string,
  onPrint: (...args: Args) => Promise<PrintOutcome>,
): PrintAction<Args> {
  const [outcome, setOutcome] = useState<PrintOutcome | null>(null);
  const job = useAsyncAction(async (...args: Args) => {
    hideToast();
    setOutcome(null);
    const result = await onPrint(...args);
    setOutcome(result);
    showDeliveryToast(subject, result.document);
    return SUCCESS;
  });
  const failureNotice =
    outcome && !isDelivered(outcome.document) ? (
      <PrintFailureNotice
        subject={subject}
        delivery={outcome.document}
        printerStatus={outcome.printerStatus}
      />
    ) : null;

  return { startPrint: job.runAction, isBusy: job.isBusy, failureNotice };
}
