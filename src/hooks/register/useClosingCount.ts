import { useEffect, useState } from 'react';
import type { Cents } from '../../domain/money/money';
import { exceedsDifferenceLimit } from '../../domain/register/cashDifference';
import type { RegisterSummary } from '../../domain/register/registerSession';
import { selectResumableCount } from '../../store/selectors/registerSelectors';
import { selectStoreProfile } from '../../store/slices/catalogSlice';
import { countDraftChanged } from '../../store/slices/closingSlice';
import { selectRegisterSession } from '../../store/slices/registerSlice';
import {
  discardCountDraft,
  submitClosingCount,
} from '../../store/thunks/register/closingCountThunks';
import { closeRegister, closeWithDifference } from '../../store/thunks/register/closingThunks';
import type { Failure } from '../../utils/result';
import { useAppDispatch, useAppSelector } from '../app/reduxHooks';
import { useAsyncAction, type AsyncAction } from '../app/useAsyncAction';
import { useCashCountForm, type CashCountForm } from './useCashCountForm';

export interface ClosingCount {
  form: CashCountForm;
  /** Null until the count is submitted, so that the count is blind. */
  summary: RegisterSummary | null;
  isBusy: boolean;
  failure: Failure | null;
  countAgain(): void;
  /** The store's limit if the count is beyond it. `closing` then takes a note. */
  exceededLimit: Cents | null;
  closing: AsyncAction<[note?: string]>;
}

/** The count at Close register. Each submit fetches the server's figures, bypassing the cache. */
export function useClosingCount(): ClosingCount {
  const dispatch = useAppDispatch();
  const registerSessionId = useAppSelector(state => selectRegisterSession(state)?.id);
  const [summary, setSummary] = useState<RegisterSummary | null>(null);
  const { runAction, isBusy, failure } = useAsyncAction(
    (countedCash: Cents) => dispatch(submitClosingCount(countedCash)),
    setSummary,
  );
  const form = useCashCountForm(runAction, useAppSelector(selectResumableCount));
  const limit = useAppSelector(state => selectStoreProfile(state)?.cashDifferenceLimit ?? null);
  const isBeyondLimit =
    summary?.status === 'open' && exceedsDifferenceLimit(form.total - summary.expectedCash, limit);
  const closing = useAsyncAction((note: string = '') =>
    dispatch(
      isBeyondLimit ? closeWithDifference(summary, form.total, note) : closeRegister(form.total),
    ),
  );

  useEffect(() => {
    if (registerSessionId !== undefined) {
      dispatch(countDraftChanged({ registerSessionId, count: form.count }));
    }
  }, [dispatch, form.count, registerSessionId]);
  useEffect(() => () => dispatch(discardCountDraft()), [dispatch]);

  function countAgain(): void {
    closing.clearFailure();
    setSummary(null);
  }

  const exceededLimit = isBeyondLimit ? limit : null;
  return { form, summary, isBusy, failure, countAgain, exceededLimit, closing };
}
