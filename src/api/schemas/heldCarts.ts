import { z } from 'zod';
import { heldCartSchema } from '../../domain/cart/cart';
import { idSchema, revisionSchema } from '../../domain/primitives';

export const heldCartListSchema = z.object({ carts: z.array(heldCartSchema) });

export type HeldCartList = z.infer<typeof heldCartListSchema>;

export const claimRequestSchema = z.object({ revision: revisionSchema });

export const deleteHeldCartQuerySchema = z.object({ revision: z.coerce.number().int().min(0) });

/** The response to saving or deleting a held cart, whether or not anything changed. */
export const heldCartAcknowledgementSchema = z.object({ id: idSchema });

export type HeldCartAcknowledgement = z.infer<typeof heldCartAcknowledgementSchema>;
