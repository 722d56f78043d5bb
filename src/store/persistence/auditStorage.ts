import { z } from 'zod';
import type { KeyValueStorage } from '../../adapters/types';
import { AUDIT_EVENT_TYPES } from '../../domain/audit/auditEvent';
import type { QueuedEvent } from '../../domain/audit/auditQueue';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { didSucceed } from '../../utils/didSucceed';
import { parseJson } from '../../utils/parseJson';

const STORAGE_KEY = 'auditEvents';

const storedEventSchema = z.object({
  id: z.string(),
  registerSessionId: z.string().nullable(),
  type: z.enum(AUDIT_EVENT_TYPES),
  cashierId: z.string(),
  cashierName: z.string(),
  wasLocked: z.boolean(),
  amount: z.int(),
  qty: z.int().nullish(),
  description: z.string(),
  createdAt: z.string(),
});

const storedQueueSchema = z.array(storedEventSchema.nullable().catch(null)).catch([]);

interface AuditStorageOptions {
  storage: KeyValueStorage;
  getEvents(): QueuedEvent[];
  onLoad(storedEvents: QueuedEvent[]): void;
}

export interface AuditStorage {
  /** Loads the stored queue if need be, then writes. Resolves with whether the queue is stored. */
  sync(): Promise<boolean>;
}

/**
 * Stores the queue apart from the slices, so that its failures block neither a launch nor a sale.
 * Nothing is written until the stored queue has been read, and each `sync` retries what failed.
 */
export function createAuditStorage({
  storage,
  getEvents,
  onLoad,
}: AuditStorageOptions): AuditStorage {
  const enqueue = createSerialQueue();
  /** Null until the stored queue has been read. */
  let storedText: string | null = null;

  async function writeQueue(): Promise<void> {
    if (storedText === null) {
      storedText = (await storage.getItem(STORAGE_KEY)) ?? '[]';
      onLoad(storedQueueSchema.parse(parseJson(storedText)).filter(event => event !== null));
    }
    const text = JSON.stringify(
      getEvents().map(({ undoWindow, isProvisional, ...event }) => event),
    );
    if (text !== storedText) {
      await storage.setItem(STORAGE_KEY, text);
      storedText = text;
    }
  }

  return { sync: () => didSucceed(enqueue(writeQueue)) };
}
