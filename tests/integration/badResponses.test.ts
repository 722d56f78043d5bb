import { CASHIER } from '../../dev/fixtures';
import { saleSchema } from '../../src/api/schemas/sales';
import { selectFailedAttemptCount } from '../../src/store/slices/authSlice';
import { selectCart } from '../../src/store/slices/cartsSlice';
import { selectSubmission } from '../../src/store/slices/submissionSlice';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import { buildSale } from '../support/builders';
import { relaunchRegister, setUpRegister } from '../support/headlessRegister';
import { addTenDollarProduct, payExactCash } from '../support/registerActions';
import { STALL_FAULT } from '../support/serverFaults';
import { startTestStore } from '../support/testStore';

const UNREADABLE_BODIES = [
  { type: 'malformed_body' },
  { type: 'truncated_body' },
  { type: 'html_body' },
  { type: 'oversized_body', sizeBytes: 17_000_000 },
];

async function setUpSale(fault, count = 1) {
  const { server } = await startTestStore();
  const config = { retryWindowMs: count === 1 ? 15_000 : 100 };
  const register = await setUpRegister(server, { config });
  addTenDollarProduct(register);
  server.addFault({ method: 'POST', path: '/sales', fault, count });
  return { server, register };
}

test.each(UNREADABLE_BODIES)('records one sale when its response is a $type', async fault => {
  const { server, register } = await setUpSale(fault);

  await payExactCash(register);

  expect(selectCart(register.getState()).status).toBe('completed');
  expect(server.listSales()).toHaveLength(1);
});

test('retries with the same key and body after a timeout', async () => {
  const { server } = await startTestStore();
  const config = { requestTimeoutMs: 1_500, retryWindowMs: 15_000 };
  const register = await relaunchRegister(await setUpRegister(server), config);
  addTenDollarProduct(register);
  server.addFault({ method: 'POST', path: '/sales', fault: STALL_FAULT });

  await payExactCash(register);

  const [first, second] = server.listRequests().filter(({ path }) => path === '/sales');
  expect([second.headers['idempotency-key'], second.body]).toEqual([
    selectCart(register.getState()).id,
    first.body,
  ]);
});

test('leaves a sale unconfirmed, with a message, when every response is HTML', async () => {
  const { register } = await setUpSale({ type: 'html_body' }, Infinity);

  await payExactCash(register);

  expect(selectCart(register.getState()).status).toBe('submitting');
  expect(selectSubmission(register.getState()).failure.message).toBe(
    'The store server sent an answer that this app cannot read. Try again.',
  );
});

test('does not take a 429 as the outcome of a sale', async () => {
  const fault = { type: 'reject', status: 429, code: 'too_many_attempts', message: 'Slow down.' };
  const { register } = await setUpSale(fault);

  await payExactCash(register);

  expect(selectCart(register.getState()).status).toBe('submitting');
});

test('does not count an unreadable sign-in response toward the lockout', async () => {
  const { server } = await startTestStore();
  const register = await setUpRegister(server, { stage: 'paired' });
  server.addFault({ path: '/sign-in', fault: { type: 'malformed_body' } });

  const result = await register.dispatch(signIn({ pin: CASHIER.pin }));

  expect(result.error.code).toBe('invalid_response');
  expect(selectFailedAttemptCount(register.getState())).toBe(0);
});

test('ignores unknown fields in a sale', () => {
  const parsed = saleSchema.parse({ ...buildSale(), giftWrap: true });

  expect(parsed).toEqual(buildSale());
});
