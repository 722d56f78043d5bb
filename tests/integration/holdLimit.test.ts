import { selectCart, selectLocalHolds } from '../../src/store/slices/cartsSlice';
import { offlineTimerElapsed } from '../../src/store/slices/connectionSlice';
import { holdCart, recallHeldOrder } from '../../src/store/thunks/heldOrders/holdThunks';
import { setUpRegister, unwrapResult, type HeadlessRegister } from '../support/headlessRegister';
import { addTenDollarProduct } from '../support/registerActions';
import { startTestStore } from '../support/testStore';

let register: HeadlessRegister;

/** Fills the register with 100 holds that the server does not take, and starts another order. */
beforeEach(async () => {
  const { server } = await startTestStore();
  register = await setUpRegister(server, { config: { healthIntervalMs: 60_000 } });
  await server.stop();
  register.dispatch(offlineTimerElapsed());
  for (let holdCount = 0; holdCount < 100; holdCount++) {
    addTenDollarProduct(register);
    unwrapResult(await register.dispatch(holdCart()));
  }
  addTenDollarProduct(register);
});

test('Hold refuses order 101 and leaves it in the cart', async () => {
  const result = await register.dispatch(holdCart());

  expect(result).toMatchObject({ ok: false, error: { code: 'too_many_holds' } });
  expect(selectCart(register.getState()).lines).toHaveLength(1);
});

test('a full register can still swap the cart for a held order', async () => {
  const [{ cart }] = selectLocalHolds(register.getState());

  await register.dispatch(recallHeldOrder(cart));

  expect(selectCart(register.getState()).id).toBe(cart.id);
});
