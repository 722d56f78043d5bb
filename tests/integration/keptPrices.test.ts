import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import { declinePrice } from '../../src/domain/cart/cartLines';
import { selectCartLines, selectPriceUpdates } from '../../src/store/selectors/cartSelectors';
import { answerPriceUpdates } from '../../src/store/thunks/cart/cartThunks';
import {
  relaunchRegister,
  setUpRegister,
  type HeadlessRegister,
} from '../support/headlessRegister';
import { addTenDollarProduct, holdOnServer, recallServerOrder } from '../support/registerActions';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

let server: FakeServer;
let register: HeadlessRegister;

async function recallOnlyOrder(recallingRegister: HeadlessRegister): Promise<void> {
  await recallServerOrder(recallingRegister, server);
}

/** Leaves the held cart as a server that drops unknown fields stores it. */
function dropDeclinedPrice(): void {
  delete server.listHeldCarts()[0].cart.lines[0].declinedPrice;
}

// A 10.00 line is kept when the catalog says 12.00, and then held.
beforeEach(async () => {
  ({ server } = await startTestStore());
  register = await setUpRegister(server);
  addTenDollarProduct(register);
  server.updateProduct(TEN_DOLLAR_PRODUCT.id, { price: 1_200 });
  await waitUntil(() => selectPriceUpdates(register.getState()).length > 0);
  register.dispatch(answerPriceUpdates(selectPriceUpdates(register.getState()), declinePrice));
  await holdOnServer(register, 'Table 4');
});

test('Keep survives a recall on another register', async () => {
  const otherRegister = await setUpRegister(server);

  await recallOnlyOrder(otherRegister);

  expect(selectCartLines(otherRegister.getState())).toMatchObject([{ unitPrice: 1_000 }]);
  expect(selectPriceUpdates(otherRegister.getState())).toEqual([]);
});

test('Keep survives a restart and a server that drops it, on the register that held it', async () => {
  dropDeclinedPrice();
  register = await relaunchRegister(register, {});

  await recallOnlyOrder(register);

  expect(selectCartLines(register.getState())).toMatchObject([
    { unitPrice: 1_000, declinedPrice: { unitPrice: 1_200 } },
  ]);
});

test('another register asks again when the server drops Keep', async () => {
  dropDeclinedPrice();
  const otherRegister = await setUpRegister(server);

  await recallOnlyOrder(otherRegister);

  expect(selectPriceUpdates(otherRegister.getState())).toHaveLength(1);
});
