import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import { shiftReportSchema } from '../../../src/api/schemas/registerSessions';
import { sendMovement } from '../client/cashMovements';
import { closeSession, grantApproval } from '../client/register';
import { expectError, readBody } from '../client/responses';
import { recordSale } from '../client/sales';
import { readShiftReport } from '../client/shiftReport';
import type { RuleGroup } from '../rule';

const ACCESS_QUOTE = 'While the session is open, needs a signed-in manager or an approval';
const SUMS_QUOTE =
  "The report has the sums of the session's sales, and its cash movements, oldest first.";

export const shiftReportRules: RuleGroup = {
  name: 'shift_report',
  feature: 'shift_report',
  rules: [
    {
      name: 'refuses a cashier while the session is open',
      quote: ACCESS_QUOTE,
      async check({ register }) {
        const response = await register.sendRequest('GET', `${register.sessionPath}/report`);
        expectError(response, 403, 'approval_required');
      },
    },
    {
      name: 'answers a cashier who has an approval',
      quote: ACCESS_QUOTE,
      async check({ register }) {
        const approvalId = await grantApproval(register, {
          approvalType: 'shift_report',
          registerSessionId: register.sessionId,
        });
        const path = `${register.sessionPath}/report?${new URLSearchParams({ approvalId })}`;
        const report = readBody(await register.sendRequest('GET', path), shiftReportSchema);
        expect(report).toMatchObject({ id: register.sessionId, status: 'open' });
      },
    },
    {
      name: 'answers a cashier after the close',
      quote: ACCESS_QUOTE,
      async check({ register }) {
        await closeSession(register, 9_900);
        const response = await register.sendRequest('GET', `${register.sessionPath}/report`);
        expect(readBody(response, shiftReportSchema)).toMatchObject({ countedCash: 9_900 });
      },
    },
    {
      name: 'sums the sales of its own session',
      quote: SUMS_QUOTE,
      async check({ register, otherRegister }) {
        await recordSale(register);
        await recordSale(register, { tenders: [{ method: 'card', amount: 2200 }] });
        await recordSale(otherRegister);
        expect(await readShiftReport(register)).toMatchObject({
          saleCount: 2,
          subtotal: 4000,
          taxTotal: 400,
          total: 4400,
          cardTotal: 2200,
          expectedCash: 12_200,
          taxes: [{ rate: 0.1, amount: 400 }],
        });
      },
    },
    {
      name: 'has the cash movements, oldest first',
      quote: SUMS_QUOTE,
      features: ['cash_movements'],
      async check({ register }) {
        await sendMovement(register, randomUUID(), { amount: 100 });
        await sendMovement(register, randomUUID(), { amount: 200 });
        const { movements } = await readShiftReport(register);
        expect(movements).toMatchObject([{ amount: 100 }, { amount: 200 }]);
      },
    },
  ],
};
