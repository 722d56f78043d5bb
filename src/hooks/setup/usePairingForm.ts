import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  getPairingFormValues,
  pairingFormSchema,
  type PairingFormValues,
} from './setupFormSchemas';
import { selectServerPairing } from '../../store/slices/pairingSlice';
import { pairDevice, type PairingInput } from '../../store/thunks/pairingThunks';
import type { Failure } from '../../utils/result';
import { useAppDispatch, useAppSelector } from '../app/reduxHooks';
import { useAsyncAction } from '../app/useAsyncAction';

interface PairingForm {
  form: UseFormReturn<PairingFormValues, unknown, PairingInput>;
  submit(): void;
  /** Submits with consent to clear the data of the server that is paired now. */
  submitAndClearData(): void;
  isBusy: boolean;
  failure: Failure | null;
  clearFailure(): void;
}

export function usePairingForm(): PairingForm {
  const dispatch = useAppDispatch();
  const pairedServer = useAppSelector(selectServerPairing);
  const form = useForm<PairingFormValues, unknown, PairingInput>({
    resolver: zodResolver(pairingFormSchema),
    defaultValues: getPairingFormValues(pairedServer),
  });
  const { runAction, isBusy, failure, clearFailure } = useAsyncAction((input: PairingInput) => {
    // The keyboard would cover the failure notice.
    Keyboard.dismiss();
    return dispatch(pairDevice(input));
  });

  return {
    form,
    submit: form.handleSubmit(input => runAction(input), clearFailure),
    submitAndClearData: form.handleSubmit(input => runAction({ ...input, canClearData: true })),
    isBusy,
    failure,
    clearFailure,
  };
}
