import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useStore } from 'react-redux';
import { applyAmountKey, type KeypadKey } from '../../domain/money/amountEntry';
import { requiresManager, type CashMovementType } from '../../domain/register/cashMovement';
import { createCashMovementFormSchema, type CashMovementFields } from './cashMovementFormSchema';
import { selectIsManager } from '../../store/slices/authSlice';
import { selectPendingMovement } from '../../store/slices/registerSlice';
import { recordCashMovement, type RecordedMovement } from '../../store/thunks/cashMovementThunks';
import type { RootState } from '../../store/types';
import { createSuccess, type Failure, type Result } from '../../utils/result';
import { useAppDispatch, useAppSelector } from '../app/reduxHooks';
import { useAsyncAction } from '../app/useAsyncAction';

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
  /** Set while a manager's PIN is awaited. */
  approval: {
    onSubmit(pin: string): Promise<Result<Submission>>;
    onApproved(submission: Submission): void;
    onCancel(): void;
  } | null;
}

interface CashMovementHandlers {
  onRecorded(recorded: RecordedMovement): void;
  /** This rejection removes the form's screen, so the form cannot show its message. */
  onRegisterClosed(result: Result<unknown>): void;
}

export function useCashMovementForm(
  type: CashMovementType,
  { onRecorded, onRegisterClosed }: CashMovementHandlers,
): CashMovementForm {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const isManager = useAppSelector(selectIsManager);
  const [fieldsToApprove, setFieldsToApprove] = useState<CashMovementFields | null>(null);
  const [isFinished, setIsFinished] = useState(false);
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(createCashMovementFormSchema(type)),
    defaultValues: { amount: 0, reason: '' },
    shouldFocusError: false,
  });
  const { isDirty, isSubmitted } = formState;

  async function sendMovement(
    fields: CashMovementFields,
    pin?: string,
  ): Promise<Result<Submission>> {
    const result = await dispatch(recordCashMovement({ type, ...fields }, pin));
    if (!result.ok && result.error.code === 'register_closed') {
      onRegisterClosed(result);
    }
    return !result.ok && selectPendingMovement(store.getState()) ? createSuccess(null) : result;
  }

  function finishForm(submission: Submission): void {
    setFieldsToApprove(null);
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
    submit: handleSubmit(fields =>
      requiresManager(type) && !isManager ? setFieldsToApprove(fields) : sending.runAction(fields),
    ),
    approval: fieldsToApprove && {
      onSubmit: pin => sendMovement(fieldsToApprove, pin),
      onApproved: finishForm,
      onCancel: () => setFieldsToApprove(null),
    },
  };
}
