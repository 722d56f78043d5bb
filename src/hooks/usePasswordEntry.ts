import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { passwordFormSchema, type PasswordFormValues } from '../domain/setupForms';
import type { Failure, Result } from '../utils/result';
import { useAsyncAction } from './useAsyncAction';

export interface PasswordEntry {
  form: UseFormReturn<PasswordFormValues>;
  submit(): void;
  isBusy: boolean;
  failure: Failure | null;
}

/** The state of the username and password form. A rejected password is cleared. */
export function usePasswordEntry(
  verifyCredentials: (credentials: PasswordFormValues) => Promise<Result>,
  onSuccess: () => void,
): PasswordEntry {
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { username: '', password: '' },
  });
  const { run, isBusy, failure, clearFailure } = useAsyncAction(
    async (credentials: PasswordFormValues) => {
      const result = await verifyCredentials(credentials);
      if (!result.ok && result.error.code === 'invalid_credentials') {
        form.resetField('password');
      }
      return result;
    },
    onSuccess,
  );

  return { form, submit: form.handleSubmit(values => run(values), clearFailure), isBusy, failure };
}
