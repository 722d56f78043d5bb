import type { ReactElement, ReactNode } from 'react';
import type { PasswordEntry } from '../../hooks/auth/usePasswordEntry';
import { ControlledTextField } from '../ui/ControlledTextField';
import { ErrorText } from '../ui/ErrorText';

interface PasswordFormProps {
  entry: PasswordEntry;
  notice: ReactNode;
}

export function PasswordForm({ entry, notice }: PasswordFormProps): ReactElement {
  const { control, setFocus } = entry.form;
  const rejection = entry.failure?.code === 'invalid_credentials' ? entry.failure : null;

  // Autofill is off, because cashiers share the device.
  return (
    <>
      {notice}
      <ControlledTextField
        control={control}
        name="username"
        label="Username"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <ControlledTextField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => entry.submit()}
      />
      <ErrorText message={rejection?.message} />
    </>
  );
}
