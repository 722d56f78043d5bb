import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import { saleSchema } from '../../../src/api/schemas/sales';
import { getTrackedProduct, readStock } from '../client/catalog';
import { closeSession, openSession, readSession } from '../client/register';
import { expectError, expectOneSuccess, readBody, sendConcurrently } from '../client/responses';
import { buildSale, cancelSale, expectRejection, recordSale, sendSale } from '../client/sales';
import type { RuleGroup } from '../rule';

const OUTCOME_QUOTE =
  'Store the first outcome of an `attemptId`, sale or rejection, and return it for every repeat.';
const CANCEL_QUOTE =
  'Otherwise it stores a rejection and returns `sale: null`, and that attempt can never become a sale.';
const TRANSACTION_QUOTE = 'In one transaction, store the sale, deduct tracked stock';

export const saleAttemptRules: RuleGroup = {
  name: 'Sale attempts',
  rules: [
    {
      name: 'a sale echoes its attempt, cart and register session',
      quote: '**Both echo `attemptId`**',
      async check({ register }) {
        const ids = { attemptId: randomUUID(), cartId: randomUUID() };
        const sale = await recordSale(register, ids);
        expect(sale).toMatchObject({ ...ids, registerSessionId: register.sessionId, total: 2200 });
      },
    },
    {
      name: 'a repeated attempt returns the same sale',
      quote: OUTCOME_QUOTE,
      async check({ register }) {
        const attempt = buildSale(register);
        const sale = await recordSale(register, attempt);
        expect(await recordSale(register, attempt)).toEqual(sale);
      },
    },
    {
      name: 'concurrent copies of an attempt record one sale',
      quote: OUTCOME_QUOTE,
      async check({ register }) {
        const attempt = buildSale(register);
        const sales = await sendConcurrently(() => recordSale(register, attempt));
        expect(new Set(sales.map(({ id }) => id)).size).toBe(1);
        expect(await readSession(register)).toMatchObject({ saleCount: 1, expectedCash: 12_200 });
      },
    },
    {
      name: 'a repeat that arrives after the close returns the sale',
      quote: 'A request can arrive twice, or after a later one.',
      async check({ register }) {
        const attempt = buildSale(register);
        const sale = await recordSale(register, attempt);
        await closeSession(register, 12_200);
        expect(await recordSale(register, attempt)).toEqual(sale);
      },
    },
    {
      name: 'repeats a rejection after its cause is gone',
      quote: OUTCOME_QUOTE,
      async check({ register }) {
        await closeSession(register);
        const attempt = buildSale(register, { registerSessionId: randomUUID() });
        await sendSale(register, attempt);
        await openSession(register, attempt.registerSessionId);
        await expectRejection(register, attempt, 409, 'register_closed');
      },
    },
    {
      name: 'a rejected cart sells with a new attempt',
      quote: 'Each confirmation of a payment has its own `attemptId`, which retries keep.',
      async check({ register }) {
        const cartId = randomUUID();
        await expectRejection(register, { cartId, tenders: [] }, 422, 'invalid_tenders');
        expect(await recordSale(register, { cartId })).toMatchObject({ cartId });
      },
    },
    {
      name: 'stores no outcome for a 401',
      quote: 'A 400, 401, 429 or 5xx is not an outcome.',
      async check({ register }) {
        const attempt = buildSale(register);
        const signedOut = register.addHeaders({ 'x-session-token': 'unknown-token' });
        expectError(await sendSale({ ...register, ...signedOut }, attempt), 401, 'session_expired');
        expect(await recordSale(register, attempt)).toMatchObject({ total: 2200 });
      },
    },
    {
      name: 'rejects another attempt on a sold cart, with the sale number',
      quote: 'Another attempt sold this cart. Includes `saleNumber`',
      async check({ register }) {
        const { cartId, number } = await recordSale(register);
        const attemptId = randomUUID();
        const response = await sendSale(register, buildSale(register, { cartId, attemptId }));
        expectError(response, 409, 'cart_already_sold', { attemptId, saleNumber: number });
      },
    },
    {
      name: 'one of two devices sells a cart that both submit at once',
      quote: '`Idempotency-Key` is the cart id.',
      async check({ register, otherRegister }) {
        const cartId = randomUUID();
        const responses = await Promise.all(
          [register, otherRegister].map(seller => sendSale(seller, buildSale(seller, { cartId }))),
        );
        expectOneSuccess(responses, 'cart_already_sold');
      },
    },
    {
      name: 'refuses a known attempt with another cart',
      quote: 'A known `attemptId` with another cart id gets 422 `attempt_reused`',
      async check({ register }) {
        const { attemptId } = await recordSale(register);
        const response = await sendSale(register, buildSale(register, { attemptId }));
        expectError(response, 422, 'attempt_reused');
        expect(response.body).not.toMatchObject({ attemptId });
      },
    },
    {
      name: 'cancelling a recorded attempt returns its sale',
      quote: "Cancelling returns the attempt's sale if it was recorded.",
      async check({ register }) {
        const sale = await recordSale(register);
        const { attemptId } = sale;
        expect(await cancelSale(register, attemptId)).toEqual({ attemptId, sale });
      },
    },
    {
      name: 'rejects an attempt that arrives after its cancellation',
      quote: CANCEL_QUOTE,
      async check({ register }) {
        const attemptId = randomUUID();
        expect(await cancelSale(register, attemptId)).toEqual({ attemptId, sale: null });
        await expectRejection(register, { attemptId }, 409, 'attempt_cancelled');
      },
    },
    {
      name: 'an attempt and its concurrent cancellation agree',
      quote: CANCEL_QUOTE,
      async check({ register }) {
        await sendConcurrently(async () => {
          const attempt = buildSale(register);
          const [response, { sale }] = await Promise.all([
            sendSale(register, attempt),
            cancelSale(register, attempt.attemptId),
          ]);
          if (sale) {
            expect(readBody(response, saleSchema)).toEqual(sale);
          } else {
            expectError(response, 409, 'attempt_cancelled');
          }
        });
      },
    },
    {
      name: 'a repeated attempt deducts stock once',
      quote: TRANSACTION_QUOTE,
      async check({ register }) {
        const product = getTrackedProduct(register.catalog);
        const stockQty = await readStock(register, product);
        const attempt = buildSale(register);
        await recordSale(register, attempt);
        await recordSale(register, attempt);
        expect(await readStock(register, product)).toBe(stockQty - 2);
      },
    },
    {
      name: 'concurrent sales get distinct numbers, and each deducts its stock',
      quote: TRANSACTION_QUOTE,
      async check({ register }) {
        const product = getTrackedProduct(register.catalog);
        const stockQty = await readStock(register, product);
        const sales = await sendConcurrently(() => recordSale(register));
        expect(new Set(sales.map(({ number }) => number)).size).toBe(sales.length);
        expect(await readStock(register, product)).toBe(stockQty - 2 * sales.length);
      },
    },
  ],
};
