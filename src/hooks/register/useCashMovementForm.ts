import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { applyAmountKey, type KeypadKey } from '../../domain/money/amountEntry';
import type { Cents } from '../../domain/money/money';
import type { CashMovementType } from '../../domain/register/cashMovement';
import {
  submitCashMovement,
  type RecordedMovement,
} from '../../store/thunks/register/cashMovementThunks';
import { createSuccess, type Failure, type Result } from '../../utils/result';
import { useAppDispatch } from '../app/reduxHooks';
import { useAsyncAction } from '../app/useAsyncAction';
import { createCashMovementFormSchema, type CashMovementFields } from './cashMovementFormSchema';

/** Null when the outcome is unknown. The stored movement then takes over from the form. */
type Submission = RecordedMovement | null;

interface CashMovementForm {
  control: Control<CashMovementFields>;
  isDirty: boolean;
  isBusy: boolean;
  isFinished: boolean;
  failure: Failure | null;
  pressAmountKey(key: KeypadKey): void;
  submit(): void;
}

interface CashMovementHandlers {
  confirmPayout(amount: Cents): Promise<boolean>;
  onRecorded(recorded: RecordedMovement): void;
  /** This rejection removes the form's screen, so the form cannot show its message. */
  onRegisterClosed(result: Result<unknown>): void;
}

export function useCashMovementForm(
  type: CashMovementType,
  { confirmPayout, onRecorded, onRegisterClosed }: CashMovementHandlers,
): CashMovementForm {
  const dispatch = useAppDispatch();

  const [isFinished, setIsFinished] = useState(false);
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(createCashMovementFormSchema(type)),
    defaultValues: { amount: 0, reason: '' },
    shouldFocusError: false,
  });
  const { isDirty, isSubmitted } = formState;

  async function sendMovement(fields: CashMovementFields): Promise<Result<Submission>> {
    const result = await dispatch(submitCashMovement({ type, ...fields }, confirmPayout));
    if (!result.ok && result.error.code === 'register_closed') {
      onRegisterClosed(result);
    }
    return 'status' in result && result.status === 'unknown' ? createSuccess(null) : result;
  }

  function finishForm(submission: Submission): void {
    setIsFinished(true);
    if (submission) {
      onRecorded(submission);
    }
  }

  const sending = useAsyncAction(sendMovement, finishForm);

  return {
    control,
    isDirty,
    isBusy: sending.isBusy || isFinished,
    isFinished,
    failure: sending.failure,
    pressAmountKey(key) {
      const amount = applyAmountKey(getValues('amount'), key);
      setValue('amount', amount, { shouldDirty: true, shouldValidate: isSubmitted });
    },
    submit: handleSubmit(fields => sending.runAction(fields)),
  };
}
