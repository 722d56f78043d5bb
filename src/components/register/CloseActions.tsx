import type { ReactElement } from 'react';
import type { Cents } from '../../domain/money';
import type { ShiftReport } from '../../domain/shiftReport';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLayout } from '../../hooks/useLayout';
import { usePressGuard } from '../../hooks/usePressGuard';
import { selectHasFeature } from '../../store/slices/catalogSlice';
import type { PrintOutcome } from '../../store/slices/printerSlice';
import { printShiftReport } from '../../store/thunks/printThunks';
import { closeRegister, type ClosedRegister } from '../../store/thunks/registerThunks';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ErrorText } from '../ui/ErrorText';
import { showToast } from '../ui/showToast';

const MISSING_REPORT_MESSAGE =
  'Register closed. The shift report did not arrive, so it was not printed.';

const PRINTER_REMEDIES: Partial<Record<PrintOutcome['printerStatus'], string>> = {
  paper_out: 'Load paper.',
  cover_open: 'Close the cover.',
};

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
  // Close register appears where Continue was, so a double tap must not reach it.
  const handleClosePress = usePressGuard(closing.run);

  async function printReport(report: ShiftReport): Promise<void> {
    const { isPrinted, printerStatus } = await dispatch(printShiftReport(report));
    if (!isPrinted && printerStatus !== 'not_set_up') {
      const remedy = PRINTER_REMEDIES[printerStatus] ?? 'Check the printer.';
      showToast({
        tone: 'warning',
        // This is the only way to print the report, and fixing a printer takes a while.
        isPersistent: true,
        message: `Shift report not printed. ${remedy}`,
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
  const closeButton = (
    <Button label="Close register" busy={closing.isBusy} onPress={handleClosePress} />
  );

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
