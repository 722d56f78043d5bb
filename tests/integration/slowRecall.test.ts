import { selectCart, selectLocalHolds } from '../../src/store/slices/cartsSlice';
import { recallHeldOrder } from '../../src/store/thunks/heldOrders/holdThunks';
import { setUpRegister } from '../support/headlessRegister';
import { addTenDollarProduct, holdOnServer } from '../support/registerActions';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

/** Starts a recall, and rings up a product before its claim returns. */
async function sellDuringRecall() {
  const { server } = await startTestStore();
  const register = await setUpRegister(server);
  addTenDollarProduct(register);
  await holdOnServer(register, 'Table 4');
  const nextCartId = selectCart(register.getState()).id;
  const recall = register.dispatch(recallHeldOrder(server.listHeldCarts()[0].cart));
  addTenDollarProduct(register);
  await recall;
  return { server, register, nextCartId };
}

test('a claim does not replace a cart that was changed while it was in flight', async () => {
  const { register, nextCartId } = await sellDuringRecall();

  expect(selectCart(register.getState()).id).toBe(nextCartId);
});

test('an order whose recall was overtaken by a sale can be recalled again', async () => {
  const { server, register } = await sellDuringRecall();
  await waitUntil(() => selectLocalHolds(register.getState()).length === 0);

  await register.dispatch(recallHeldOrder(server.listHeldCarts()[0].cart));

  expect(selectCart(register.getState()).label).toBe('Table 4');
});
