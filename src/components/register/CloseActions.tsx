import { Fragment, type ReactElement } from 'react';
import type { Cents } from '../../domain/money/money';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useAsyncAction } from '../../hooks/app/useAsyncAction';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectHasFeature } from '../../store/slices/catalogSlice';
import { closingFinished } from '../../store/slices/closingSlice';
import { printClosingReport } from '../../store/thunks/printThunks';
import { closeRegister, type ClosedRegister } from '../../store/thunks/registerThunks';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ErrorText } from '../ui/ErrorText';

interface CloseActionsProps {
  countedCash: Cents;
  onCountAgain: () => void;
}

/** The footer of the count's review. */
export function CloseActions({ countedCash, onCountAgain }: CloseActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isShort } = useLayout();
  const hasShiftReport = useAppSelector(state => selectHasFeature(state, 'shift_report'));
  const closing = useAsyncAction(() => dispatch(closeRegister(countedCash)), handleClosed);

  function handleClosed({ report }: ClosedRegister): void {
    dispatch(closingFinished(hasShiftReport && report === null ? 'report_missing' : 'closed'));
    if (report !== null) {
      dispatch(printClosingReport(report));
    }
  }

  const Buttons = isShort ? ButtonRow : Fragment;

  return (
    <>
      <ErrorText message={closing.failure?.message} align="center" />
      <Buttons>
        <Button
          variant="outline"
          label="Count again"
          disabled={closing.isBusy}
          onPress={onCountAgain}
        />
        <Button label="Close register" busy={closing.isBusy} onPress={closing.runAction} />
      </Buttons>
    </>
  );
}
