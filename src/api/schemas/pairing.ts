import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';

export const MAX_PAIRING_CODE_LENGTH = 64;

/** Printable ASCII without spaces, because a token is sent in a header. */
export const tokenSchema = z.string().regex(/^[!-~]{1,2048}$/);

export const healthResponseSchema = z.object({ serverId: idSchema, serverTime: timestampSchema });

export type HealthResponse = z.infer<typeof healthResponseSchema>;

export const pairRequestSchema = z.object({
  pairingCode: z.string().min(1).max(MAX_PAIRING_CODE_LENGTH),
  deviceId: idSchema,
  deviceName: z.string(),
});

export type PairRequest = z.infer<typeof pairRequestSchema>;

export const pairResponseSchema = z.object({
  deviceToken: tokenSchema,
  storeName: z.string(),
  serverId: idSchema,
});

export type PairResponse = z.infer<typeof pairResponseSchema>;
