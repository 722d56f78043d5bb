import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import {
  closeSession,
  grantApproval,
  openSession,
  readSession,
  signInManager,
} from '../client/register';
import { sendConcurrently } from '../client/responses';
import { recordSale } from '../client/sales';
import { requirePrecondition, type RuleGroup } from '../rule';

export const registerSessionRules: RuleGroup = {
  name: 'Register sessions',
  rules: [
    {
      name: 'a repeated opening changes nothing',
      quote: 'The app chooses the id, and a known id returns that record unchanged.',
      async check({ register }) {
        await closeSession(register);
        const id = randomUUID();
        await openSession(register, id, 700);
        expect(await openSession(register, id, 500)).toMatchObject({ id, openingFloat: 700 });
      },
    },
    {
      name: 'concurrent openings share one session',
      quote: 'A device has at most one open session',
      async check({ register }) {
        await closeSession(register);
        const sessions = await sendConcurrently(() => openSession(register));
        expect(new Set(sessions.map(({ id }) => id)).size).toBe(1);
      },
    },
    {
      name: 'a duplicate that arrives after the close opens no session',
      quote:
        'A new id while a session is open returns the open session and becomes its alias, so a late duplicate never opens another.',
      async check({ register }) {
        const alias = randomUUID();
        await openSession(register, alias);
        await closeSession(register);
        const session = await openSession(register, alias);
        expect(session).toMatchObject({ id: register.sessionId, status: 'closed' });
      },
    },
    {
      name: "hides a device's session from another device",
      quote: 'can read only its own sessions',
      async check({ register, otherRegister }) {
        const { status } = await otherRegister.sendRequest('GET', register.sessionPath);
        expect([403, 404]).toContain(status);
      },
    },
    {
      name: 'a repeated close keeps the first count',
      quote: 'Closing is idempotent, and the first count wins.',
      async check({ register }) {
        await closeSession(register, 9_900);
        const session = await closeSession(register, 10_000);
        expect(session).toMatchObject({ status: 'closed', countedCash: 9_900 });
      },
    },
    {
      name: 'stores the note and the manager of a closing difference',
      quote: 'Store the note and the `differenceManagerName` on the register session.',
      async check({ register }) {
        const limit = register.catalog.storeProfile.cashDifferenceLimit;
        requirePrecondition(typeof limit === 'number', 'storeProfile.cashDifferenceLimit');
        const countedCash = 10_001 + Number(limit);
        const approvalId = await grantApproval(register, {
          approvalType: 'cash_difference',
          registerSessionId: register.sessionId,
          countedCash,
        });
        const request = { countedCash, approvalId, differenceNote: 'Conformance test' };
        await register.sendRequest('POST', `${register.sessionPath}/close`, request);
        const { cashier: manager } = await signInManager(register);
        expect(await readSession(register)).toMatchObject({
          differenceNote: 'Conformance test',
          differenceManagerName: manager.name,
        });
      },
    },
    {
      name: 'expected cash counts neither change nor cards',
      quote: '`expectedCash` is `openingFloat + cashReceived - changeGiven',
      async check({ register }) {
        await recordSale(register, {
          tenders: [
            { method: 'card', amount: 700 },
            { method: 'cash', amount: 1500, tendered: 5000 },
          ],
        });
        expect(await readSession(register)).toMatchObject({
          saleCount: 1,
          cashReceived: 5000,
          changeGiven: 3500,
          cardTotal: 700,
          expectedCash: 11_500,
        });
      },
    },
  ],
};
