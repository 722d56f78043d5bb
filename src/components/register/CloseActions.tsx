import type { ReactElement } from 'react';
import type { Cents } from '../../domain/money';
import type { ShiftReport } from '../../domain/shiftReport';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLayout } from '../../hooks/useLayout';
import { selectHasFeature } from '../../store/slices/catalogSlice';
import { printShiftReport } from '../../store/thunks/printThunks';
import { closeRegister, type ClosedRegister } from '../../store/thunks/registerThunks';
import { PRINT_FAILURE_TEXT } from '../status/printFailureText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ErrorText } from '../ui/ErrorText';
import { showToast } from '../ui/showToast';

const MISSING_REPORT_MESSAGE =
  'Register closed. The shift report did not arrive, so it was not printed.';

interface CloseActionsProps {
  countedCash: Cents;
  onCountAgain: () => void;
}

/** The footer of the count's review. Closing signs out, so the outcome is told in toasts. */
export function CloseActions({ countedCash, onCountAgain }: CloseActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isShort } = useLayout();
  const hasShiftReport = useAppSelector(state => selectHasFeature(state, 'shift_report'));
  const closing = useAsyncAction(() => dispatch(closeRegister(countedCash)), handleClosed);

  async function printReport(report: ShiftReport): Promise<void> {
    const { isPrinted, printerStatus } = await dispatch(printShiftReport(report));
    if (!isPrinted && printerStatus !== 'not_set_up') {
      showToast({
        tone: 'warning',
        message: `Shift report not printed. ${PRINT_FAILURE_TEXT[printerStatus]}`,
        action: { label: 'Print again', onPress: () => printReport(report) },
      });
    }
  }

  function handleClosed({ report }: ClosedRegister): void {
    showToast(
      hasShiftReport && report === null
        ? { tone: 'warning', message: MISSING_REPORT_MESSAGE }
        : { message: 'Register closed' },
    );
    if (report !== null) {
      printReport(report);
    }
  }

  const countAgainButton = (
    <Button
      variant="outline"
      label="Count again"
      disabled={closing.isBusy}
      onPress={onCountAgain}
    />
  );
  const closeButton = <Button label="Close register" busy={closing.isBusy} onPress={closing.run} />;

  return (
    <>
      <ErrorText message={closing.failure?.message} align="center" />
      {isShort ? (
        <ButtonRow>
          {countAgainButton}
          {closeButton}
        </ButtonRow>
      ) : (
        <>
          {countAgainButton}
          {closeButton}
        </>
      )}
    </>
  );
}
