import { z } from 'zod';
import { idSchema } from '../primitives';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;
/** The limit of a username and of a password. */
export const MAX_CREDENTIAL_LENGTH = 200;

export const pinSchema = z.string().regex(/^\d+$/).min(MIN_PIN_LENGTH).max(MAX_PIN_LENGTH);

export const cashierSchema = z.object({
  id: idSchema,
  name: z.string(),
  isManager: z.boolean(),
});

export type Cashier = z.infer<typeof cashierSchema>;
