import { z } from 'zod';
import {
  AUDIT_EVENT_TYPES,
  MAX_AUDIT_BATCH_SIZE,
  MAX_AUDIT_DESCRIPTION_LENGTH,
  type AuditEvent,
} from '../../domain/audit/auditEvent';
import { SHIFT_EVENT_TYPES, type ShiftEvent } from '../../domain/audit/shiftEvent';
import { FIGURE_NAMES } from '../../domain/register/cashierFigures';
import { centsSchema, createOpenEnumSchema, idSchema, timestampSchema } from './primitives';
import { shiftReportQuerySchema } from './registerSessions';

const auditEventSchema = z.object({
  id: idSchema.describe('A server records each id once, however often it is sent.'),
  registerSessionId: idSchema.describe('It may have been closed since.'),
  type: z.enum(AUDIT_EVENT_TYPES),
  cashierId: idSchema,
  cashierName: z.string(),
  wasLocked: z.boolean().describe('If true, the cashier is the one who last used the register.'),
  amount: centsSchema,
  qty: z.int().min(1).nullish(),
  description: z.string().max(MAX_AUDIT_DESCRIPTION_LENGTH),
  createdAt: timestampSchema.describe("By the device's clock."),
}) satisfies z.ZodType<AuditEvent>;

export const auditBatchSchema = z.object({
  events: z.array(auditEventSchema).min(1).max(MAX_AUDIT_BATCH_SIZE),
});

export const auditBatchResponseSchema = z.object({
  receivedCount: z.int().min(1).describe('The size of the batch, including repeated events.'),
});

export const shiftEventsQuerySchema = shiftReportQuerySchema.extend({
  cashierId: idSchema,
  figure: z.enum(FIGURE_NAMES),
});

export type ShiftEventsQuery = z.infer<typeof shiftEventsQuerySchema>;

const shiftEventSchema = auditEventSchema.pick({ id: true, qty: true, createdAt: true }).extend({
  type: createOpenEnumSchema(SHIFT_EVENT_TYPES),
  amount: z.int().describe('Of a price change, the reduction. Negative if the price was raised.'),
  description: z.string(),
  wasLocked: z.boolean().nullish(),
}) satisfies z.ZodType<ShiftEvent>;

/** Newest first. */
export const shiftEventListSchema = z.object({ events: z.array(shiftEventSchema) });
