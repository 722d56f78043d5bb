import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Failure, Result } from '../../utils/result';
import { useAsyncAction } from '../app/useAsyncAction';
import { passwordFormSchema, type PasswordFormValues } from './passwordFormSchema';

export interface PasswordEntry {
  form: UseFormReturn<PasswordFormValues>;
  submit(): void;
  isBusy: boolean;
  failure: Failure | null;
}

/** The state of the username and password form. A rejected password is cleared. */
export function usePasswordEntry(
  verifyCredentials: (credentials: PasswordFormValues) => Promise<Result>,
): PasswordEntry {
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { username: '', password: '' },
  });
  const { runAction, isBusy, failure, clearFailure } = useAsyncAction(
    async (credentials: PasswordFormValues) => {
      const result = await verifyCredentials(credentials);
      if (!result.ok && result.error.code === 'invalid_credentials') {
        form.resetField('password');
      }
      return result;
    },
  );

  return {
    form,
    submit: form.handleSubmit(values => runAction(values), clearFailure),
    isBusy,
    failure,
  };
}
