import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import { auditBatchResponseSchema } from '../../../src/api/schemas/auditEvents';
import type { AuditEvent } from '../../../src/domain/audit/auditEvent';
import { closeSession, type Register } from '../client/register';
import { readBody, sendConcurrently } from '../client/responses';
import { readShiftReport } from '../client/shiftReport';
import { requirePrecondition, type RuleGroup } from '../rule';

const REPEAT_QUOTE = 'Record each `id` once.';

function buildEvent(register: Register, fields: Partial<AuditEvent> = {}): AuditEvent {
  return {
    id: randomUUID(),
    registerSessionId: register.sessionId,
    type: 'line_removed',
    cashierId: register.cashier.id,
    cashierName: register.cashier.name,
    wasLocked: false,
    amount: 450,
    qty: 1,
    description: 'Conformance test',
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** Sends `events` with the device token alone, and returns `receivedCount`. */
async function sendEvents({ device }: Register, events: AuditEvent[]): Promise<number> {
  const response = await device.sendRequest('POST', '/audit-events', { events });
  return readBody(response, auditBatchResponseSchema).receivedCount;
}

export const auditEventRules: RuleGroup = {
  name: 'audit_events',
  feature: 'audit_events',
  rules: [
    {
      name: 'accepts a repeated batch of 100 without a session token',
      quote: 'It is a device route, so events also arrive while nobody is signed in.',
      async check({ register }) {
        const events = Array.from({ length: 100 }, () => buildEvent(register));
        await sendEvents(register, events);
        expect(await sendEvents(register, events)).toBe(100);
      },
    },
    {
      name: 'accepts a late event, and one of an unknown cashier',
      quote: 'Accept an event whose register session has closed, or whose cashier is unknown.',
      async check({ register }) {
        await closeSession(register);
        const events = [buildEvent(register), buildEvent(register, { cashierId: randomUUID() })];
        expect(await sendEvents(register, events)).toBe(2);
      },
    },
    {
      name: 'concurrent copies of an event count once in the report',
      quote: REPEAT_QUOTE,
      features: ['shift_report'],
      async check({ register }) {
        const event = buildEvent(register);
        await sendConcurrently(() => sendEvents(register, [event]));
        const { cashiers } = await readShiftReport(register);
        expect(requirePrecondition(cashiers, 'a report with cashiers')).toMatchObject([
          { cashierId: register.cashier.id, removedItems: { count: 1, amount: 450 } },
        ]);
      },
    },
  ],
};
