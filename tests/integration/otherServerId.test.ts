import { selectConnectionValue, selectIsOtherServer } from '../../src/store/slices/connectionSlice';
import { selectIsRevoked } from '../../src/store/slices/pairingSlice';
import { setForeground } from '../../src/store/thunks/app/lifecycleThunks';
import { syncCatalog } from '../../src/store/thunks/catalog/catalogThunks';
import { addTenDollarProduct, payExactCash } from '../support/registerActions';
import { setUpProxiedRegister } from '../support/serverProxy';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

/** Ends the paired server's connections, and gives its address to another server. */
async function replaceServer() {
  const { server, proxy, register } = await setUpProxiedRegister();
  await register.dispatch(syncCatalog());
  const { server: otherServer } = await startTestStore();
  proxy.upstream = otherServer;
  server.cutEventStreams();
  await waitUntil(() => selectIsOtherServer(register.getState()));
  return { server, otherServer, proxy, register };
}

test('another server at the paired address is not Online', async () => {
  const { register } = await replaceServer();

  expect(selectConnectionValue(register.getState())).toBe('offline');
});

test('another server at the paired address gets no token', async () => {
  const { otherServer, register } = await replaceServer();

  await register.dispatch(syncCatalog());

  expect(otherServer.listRequests().filter(({ headers }) => headers.authorization)).toEqual([]);
});

test('the register sells again when its own server returns', async () => {
  const { server, proxy, register } = await replaceServer();
  proxy.upstream = server;
  await waitUntil(() => selectConnectionValue(register.getState()) === 'online');
  addTenDollarProduct(register);

  await payExactCash(register);

  expect(server.listSales()).toHaveLength(1);
});

test('a 401 from a server that took the address between health checks revokes nothing', async () => {
  const config = { healthIntervalMs: 600_000 };
  const { proxy, register } = await setUpProxiedRegister({ config });
  proxy.upstream = (await startTestStore()).server;

  await register.dispatch(syncCatalog());

  expect(selectIsRevoked(register.getState())).toBe(false);
});

test('a server that took the address while the app was in the background gets no token', async () => {
  const config = {
    healthIntervalMs: 600_000,
    retryInitialDelayMs: 600_000,
    retryMaxDelayMs: 600_000,
  };
  const { server, proxy, register } = await setUpProxiedRegister({ config });
  const { server: otherServer } = await startTestStore();
  // An open event stream would end the verification by closing.
  server.cutEventStreams();
  await register.dispatch(syncCatalog());
  await register.dispatch(syncCatalog());
  await register.dispatch(setForeground(false));
  proxy.upstream = otherServer;

  await register.dispatch(setForeground(true));
  await register.dispatch(syncCatalog());

  expect(otherServer.listRequests().filter(({ headers }) => headers.authorization)).toEqual([]);
});
