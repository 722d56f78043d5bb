import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { formatPrinterAddress, type PrinterSettings } from '../../domain/setup/printerSettings';
import {
  selectFailureCause,
  selectIsPrinterInUse,
  selectPrinterState,
  type PrinterState,
} from '../../store/selectors/printerSelectors';
import type { PrintOutcome } from '../../store/slices/printerSlice';
import { printTestPage } from '../../store/thunks/printing/printThunks';
import { isDelivered, type Delivery, type FailedDelivery } from '../../domain/receipt/delivery';
import { createSuccess } from '../../utils/result';
import { useAppDispatch, useAppSelector } from '../app/reduxHooks';
import { useAsyncAction } from '../app/useAsyncAction';
import { printerFormSchema } from './setupFormSchemas';
import type { PrinterForm } from './usePrinterForm';

interface TestPrint {
  /** The state of the printer whose address is in the form. */
  printerState: PrinterState | 'untested';
  /** Why its test page did not print, for as long as that cause remains. */
  failure: { delivery: FailedDelivery; cause: PrintOutcome['printerStatus'] } | null;
  hasPrinted: boolean;
  isBusy: boolean;
  startPrint(): void;
}

/** Tests the printer in `form`, which need not be the one in use. */
export function useTestPrint(
  form: PrinterForm,
  onFinished: (delivery: Delivery) => void,
): TestPrint {
  const dispatch = useAppDispatch();
  const [lastTest, setLastTest] = useState<{ address: string; outcome: PrintOutcome } | null>(null);
  const typed = printerFormSchema.safeParse(useWatch({ control: form.control })).data;
  const address = typed ? formatPrinterAddress(typed) : null;
  const outcome = lastTest?.address === address ? lastTest.outcome : null;
  const stateInUse = useAppSelector(selectPrinterState);
  const isInUse = useAppSelector(state => address !== null && selectIsPrinterInUse(state, address));
  const printing = useAsyncAction(async (settings: PrinterSettings) => {
    setLastTest(null);
    const result = await dispatch(printTestPage(settings));
    setLastTest({ address: formatPrinterAddress(settings), outcome: result });
    return createSuccess(result.document);
  }, onFinished);

  const cause = useAppSelector(
    state =>
      outcome &&
      (isInUse ? selectFailureCause(state, outcome.printerStatus) : outcome.printerStatus),
  );
  const testedState = cause === 'storage_failed' || cause === 'encoding_failed' ? null : cause;
  const untestedState = address === null ? 'not_set_up' : 'untested';
  return {
    printerState: isInUse ? stateInUse : (testedState ?? untestedState),
    failure:
      outcome && cause && cause !== 'ready' && !isDelivered(outcome.document)
        ? { delivery: outcome.document, cause }
        : null,
    hasPrinted: outcome !== null && isDelivered(outcome.document),
    isBusy: printing.isBusy,
    startPrint: form.handleSubmit(settings => printing.runAction(settings)),
  };
}
