import { CASHIER, MANAGER, PAIRING_CODE } from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import { selectCart } from '../../src/store/slices/cartsSlice';
import { selectServerPairing } from '../../src/store/slices/pairingSlice';
import {
  approveServerChange,
  pairDevice,
  type AcceptedPairing,
} from '../../src/store/thunks/app/pairingThunks';
import { lockRegister } from '../../src/store/thunks/auth/authThunks';
import { addTender } from '../../src/store/thunks/sale/tenderThunks';
import { setUpRegister, unwrapResult, type HeadlessRegister } from '../support/headlessRegister';
import { addTenDollarProduct } from '../support/registerActions';
import { startTestStore } from '../support/testStore';

/** Asks for another server, after the first one has stopped for good. */
async function changeServer(register: HeadlessRegister, server: FakeServer) {
  await server.stop();
  const { host, port } = (await startTestStore()).server;
  const address = { protocol: 'http', host, port } as const;
  return unwrapResult(
    await register.dispatch(pairDevice({ address, pairingCode: PAIRING_CODE, canClearData: true })),
  );
}

async function setUpPartlyPaidCart(login = CASHIER) {
  const { server } = await startTestStore();
  const register = await setUpRegister(server, { login });
  addTenDollarProduct(register);
  unwrapResult(register.dispatch(addTender({ method: 'card', amount: 500 })));
  return { server, register };
}

function countTenders(register: HeadlessRegister): number {
  return selectCart(register.getState()).tenders.length;
}

test("keeps a payment and the pairing on a cashier's word", async () => {
  const { server, register } = await setUpPartlyPaidCart();

  await changeServer(register, server);

  expect(countTenders(register)).toBe(1);
  expect(selectServerPairing(register.getState())?.port).toBe(server.port);
});

test.each([
  { role: 'cashier', pin: CASHIER.pin, expectedTenderCount: 1 },
  { role: 'manager', pin: MANAGER.pin, expectedTenderCount: 0 },
])(
  'has $expectedTenderCount tenders after the PIN of a $role',
  async ({ pin, expectedTenderCount }) => {
    const { server, register } = await setUpPartlyPaidCart();
    const pairing = (await changeServer(register, server)) as AcceptedPairing;

    await register.dispatch(approveServerChange(pairing, pin));

    expect(countTenders(register)).toBe(expectedTenderCount);
  },
);

test('a signed-in manager needs no PIN', async () => {
  const { server, register } = await setUpPartlyPaidCart(MANAGER);

  await changeServer(register, server);

  expect(countTenders(register)).toBe(0);
});

test('a register that a manager has locked needs a PIN', async () => {
  const { server, register } = await setUpPartlyPaidCart(MANAGER);
  await register.dispatch(lockRegister());

  await changeServer(register, server);

  expect(countTenders(register)).toBe(1);
});
