import { z } from 'zod';
import { MAX_CREDENTIAL_LENGTH } from '../../domain/auth/cashier';
import { removeInvisibleCharacters } from '../../utils/removeInvisibleCharacters';

export const passwordFormSchema = z.object({
  username: z
    .string()
    .overwrite(removeInvisibleCharacters)
    .trim()
    .min(1, 'Enter your username.')
    .max(MAX_CREDENTIAL_LENGTH, 'That is too long for a username.'),
  password: z
    .string()
    .min(1, 'Enter your password.')
    .max(MAX_CREDENTIAL_LENGTH, 'That is too long for a password.'),
});

export type PasswordFormValues = z.infer<typeof passwordFormSchema>;
