import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import {
  cancelRefundResponseSchema,
  refundPageSchema,
  refundSchema,
  type CancelRefundResponse,
} from '../../../src/api/schemas/refunds';
import { getTrackedProduct, readStock } from '../client/catalog';
import { findCustomer, readCustomer } from '../client/customers';
import { buildRefund, recordRefund, selectUnits, sendRefund } from '../client/refunds';
import { closeSession, readSession, type Register } from '../client/register';
import { expectError, expectOneSuccess, readBody, sendConcurrently } from '../client/responses';
import { readSale, recordSale } from '../client/sales';
import type { ConformanceRule, RuleGroup } from '../rule';

const OUTCOME_QUOTE = 'the first outcome of an `attemptId` is final, and a rejection echoes it';
const CANCEL_QUOTE =
  'The refund if it was recorded. Otherwise stores the attempt as rejected, and answers `null`';
const CHECKS_QUOTE =
  'Checks the open register session that pays, and the approval for this `attemptId` and `card + cash`.';

const WHOLE_SALE_AMOUNTS = { total: 2200, taxTotal: 200, card: 0, cash: 2200 };

async function cancelRefund(register: Register, attemptId: string): Promise<CancelRefundResponse> {
  const response = await register.sendRequest('POST', `/refund-attempts/${attemptId}/cancel`);
  return readBody(response, cancelRefundResponseSchema);
}

export const refundRules: RuleGroup = {
  name: 'refunds',
  feature: 'refunds',
  rules: [
    {
      name: 'concurrent copies of an attempt pay out once, from the paying session',
      quote:
        'Adds the refund to the sums of the paying session, and lowers its `expectedCash` by `cash`.',
      async check({ register, otherRegister }) {
        const source = selectUnits(await recordSale(otherRegister));
        const request = await buildRefund(register, { source });
        const responses = await sendConcurrently(() => sendRefund(register, request));
        expect(new Set(responses.map(response => readBody(response, refundSchema).id)).size).toBe(
          1,
        );
        const expectedSums = { refundCount: 1, cashRefunded: 1100, expectedCash: 8900 };
        expect(await readSession(register)).toMatchObject(expectedSums);
      },
    },
    {
      name: 'a repeat that arrives after the close returns the refund',
      quote: OUTCOME_QUOTE,
      async check({ register }) {
        const request = await buildRefund(register, {
          source: selectUnits(await recordSale(register)),
        });
        const refund = readBody(await sendRefund(register, request), refundSchema);
        await closeSession(register, 11_100);
        expect(readBody(await sendRefund(register, request), refundSchema)).toEqual(refund);
      },
    },
    {
      name: 'one of two devices refunds a sale that both submit at once',
      quote:
        "Answers `refund_conflict` unless `previousRefundCount` is the sale's number of refunds",
      async check({ register, otherRegister }) {
        const source = selectUnits(await recordSale(register));
        const request = await buildRefund(register, { source });
        const otherRequest = await buildRefund(otherRegister, { source });
        const responses = [sendRefund(register, request), sendRefund(otherRegister, otherRequest)];
        expectOneSuccess(await Promise.all(responses), 'refund_conflict');
      },
    },
    {
      name: 'rejects more units than are unrefunded',
      quote: '`not_refundable` for more than is unrefunded',
      async check({ register }) {
        const sale = await recordSale(register);
        await recordRefund(register, { source: selectUnits(sale) });
        const fields = { source: selectUnits(sale, 2, 1), amounts: WHOLE_SALE_AMOUNTS };
        const request = await buildRefund(register, fields);
        const { attemptId } = request;
        expectError(await sendRefund(register, request), 422, 'not_refundable', { attemptId });
      },
    },
    {
      name: 'rejects an approval for another amount',
      quote: CHECKS_QUOTE,
      async check({ register }) {
        const source = selectUnits(await recordSale(register), 2);
        const request = {
          ...(await buildRefund(register, { source })),
          amounts: WHOLE_SALE_AMOUNTS,
        };
        expectError(await sendRefund(register, request), 403, 'approval_required');
      },
    },
    {
      name: 'rejects a refund in a closed register session',
      quote: CHECKS_QUOTE,
      async check({ register }) {
        const request = await buildRefund(register, {
          source: selectUnits(await recordSale(register)),
        });
        await closeSession(register, 12_200);
        expectError(await sendRefund(register, request), 409, 'register_closed');
      },
    },
    {
      name: 'rejects amounts that differ from its own',
      quote:
        "Computes the amounts, and answers `totals_mismatch` if they differ from the request's.",
      async check({ register }) {
        const source = selectUnits(await recordSale(register));
        const request = await buildRefund(register, { source, amounts: WHOLE_SALE_AMOUNTS });
        expectError(await sendRefund(register, request), 422, 'totals_mismatch');
      },
    },
    {
      name: 'cancelling a recorded attempt returns its refund',
      quote: CANCEL_QUOTE,
      async check({ register }) {
        const refund = await recordRefund(register, {
          source: selectUnits(await recordSale(register)),
        });
        const { attemptId } = refund;
        expect(await cancelRefund(register, attemptId)).toEqual({ attemptId, refund });
      },
    },
    {
      name: 'rejects an attempt that arrives after its cancellation',
      quote: CANCEL_QUOTE,
      async check({ register }) {
        const attemptId = randomUUID();
        const source = selectUnits(await recordSale(register));
        const request = await buildRefund(register, { source, attemptId });
        expect(await cancelRefund(register, attemptId)).toEqual({ attemptId, refund: null });
        expectError(await sendRefund(register, request), 409, 'attempt_cancelled', { attemptId });
      },
    },
    ...[true, false].map<ConformanceRule>(isRestocked => ({
      name: isRestocked ? 'restocks a returned unit' : 'restocks nothing without isRestocked',
      quote: 'Restocks if `isRestocked`',
      async check({ register }) {
        const product = getTrackedProduct(register.catalog);
        const source = selectUnits(await recordSale(register));
        const stockQty = await readStock(register, product);
        await recordRefund(register, { source, isRestocked });
        expect(await readStock(register, product)).toBe(isRestocked ? stockQty + 1 : stockQty);
      },
    })),
    {
      name: 'a full refund takes back the earned points',
      quote: 'takes back the earned points in proportion to the refunded nets',
      async check({ register }) {
        const { id, loyaltyPoints } = await findCustomer(register);
        const source = selectUnits(await recordSale(register, { customerId: id }), 2);
        await recordRefund(register, { source, amounts: WHOLE_SALE_AMOUNTS });
        expect(await readCustomer(register, id)).toMatchObject({ loyaltyPoints });
      },
    },
    {
      name: 'lists the newest refund first, and returns it by id',
      quote: "The store's refunds, newest first, and one refund",
      async check({ register, otherRegister }) {
        const refund = await recordRefund(register, {
          source: selectUnits(await recordSale(register)),
        });
        const page = readBody(await otherRegister.sendRequest('GET', '/refunds'), refundPageSchema);
        const response = await otherRegister.sendRequest(
          'GET',
          `/refunds/${encodeURIComponent(refund.id)}`,
        );
        expect(page.refunds[0]).toMatchObject({ id: refund.id });
        expect(readBody(response, refundSchema)).toEqual(refund);
      },
    },
    {
      name: 'a sale has its refunds',
      quote: 'Add `refundStatus` and `refunds`.',
      features: ['recent_sales'],
      async check({ register }) {
        const sale = await recordSale(register);
        const refund = await recordRefund(register, { source: selectUnits(sale) });
        expect((await readSale(register, sale.id)).refunds).toEqual([refund]);
      },
    },
  ],
};
