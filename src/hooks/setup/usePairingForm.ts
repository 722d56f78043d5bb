import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { selectServerPairing } from '../../store/slices/pairingSlice';
import {
  pairDevice,
  type AcceptedPairing,
  type PairingInput,
} from '../../store/thunks/app/pairingThunks';
import type { Failure } from '../../utils/result';
import { useAppDispatch, useAppSelector } from '../app/reduxHooks';
import { useAsyncAction } from '../app/useAsyncAction';
import {
  getPairingFormValues,
  pairingFormSchema,
  type PairingFormValues,
} from './setupFormSchemas';

interface PairingForm {
  form: UseFormReturn<PairingFormValues, unknown, PairingInput>;
  submit(): void;
  /** Submits with consent to clear the data of the server that is paired now. */
  submitAndClearData(): void;
  isBusy: boolean;
  failure: Failure | null;
  clearFailure(): void;
  /** Set while a change of server waits for a manager's PIN. */
  pairingToApprove: AcceptedPairing | null;
  cancelApproval(): void;
}

export function usePairingForm(): PairingForm {
  const dispatch = useAppDispatch();
  const pairedServer = useAppSelector(selectServerPairing);
  const form = useForm<PairingFormValues, unknown, PairingInput>({
    resolver: zodResolver(pairingFormSchema),
    defaultValues: getPairingFormValues(pairedServer),
  });
  const [pairingToApprove, setPairingToApprove] = useState<AcceptedPairing | null>(null);
  const { runAction, isBusy, failure, clearFailure } = useAsyncAction(
    (input: PairingInput) => {
      // The keyboard would cover the failure notice.
      Keyboard.dismiss();
      return dispatch(pairDevice(input));
    },
    pairing => setPairingToApprove(pairing ?? null),
  );

  return {
    form,
    submit: form.handleSubmit(input => runAction(input), clearFailure),
    submitAndClearData: form.handleSubmit(input => runAction({ ...input, canClearData: true })),
    isBusy,
    failure,
    clearFailure,
    pairingToApprove,
    cancelApproval: () => setPairingToApprove(null),
  };
}
