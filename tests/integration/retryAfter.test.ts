import { readRetryAfterMs } from '../../src/api/retryAfter';
import { selectCart } from '../../src/store/slices/cartsSlice';
import { syncCatalog } from '../../src/store/thunks/catalog/catalogThunks';
import { addTenDollarProduct, payExactCash } from '../support/registerActions';
import { setUpProxiedRegister } from '../support/serverProxy';
import { waitUntil } from '../support/waitUntil';

/** Adds Retry-After to each response of the fake server that has `status`. */
async function setUpBusyServer(path, status, retryAfter) {
  const config = { retryWindowMs: 15_000 };
  const { server, proxy, register } = await setUpProxiedRegister({ config });
  await register.dispatch(syncCatalog());
  proxy.rewriteResponse = (_route, response) =>
    response.status === status ? { ...response, headers: { 'retry-after': retryAfter } } : response;
  server.clearRequests();
  server.addFault({ path, fault: { type: 'reject', status, code: 'busy', message: 'Busy.' } });
  const countRequests = () => server.listRequests().filter(request => request.path === path).length;
  return { server, register, countRequests };
}

test.each([
  [429, { 'retry-after': '3' }, 3_000],
  [
    503,
    { 'retry-after': 'Sun, 10 Jan 2027 09:00:05 GMT', date: 'Sun, 10 Jan 2027 09:00:00 GMT' },
    5_000,
  ],
  [503, { 'retry-after': '86400' }, 60_000],
  [503, { 'retry-after': 'soon' }, undefined],
  [500, { 'retry-after': '3' }, undefined],
])('a %i with %j asks for a wait of %s ms', (status, headers, expectedMs) => {
  expect(readRetryAfterMs(status, name => headers[name])).toBe(expectedMs);
});

test.each([429, 503])('a sale is sent again after the wait of a %i', async status => {
  const { register, countRequests } = await setUpBusyServer('/sales', status, '1');
  addTenDollarProduct(register);

  await payExactCash(register);

  expect([selectCart(register.getState()).status, countRequests()]).toEqual(['completed', 2]);
});

test('a sale stays unconfirmed when the wait is longer than the retry window', async () => {
  const { register, countRequests } = await setUpBusyServer('/sales', 503, '60');
  addTenDollarProduct(register);

  await payExactCash(register);

  expect([selectCart(register.getState()).status, countRequests()]).toEqual(['submitting', 1]);
});

test('a catalog sync sends nothing during the wait', async () => {
  const { register, countRequests } = await setUpBusyServer('/catalog', 503, '60');
  await register.dispatch(syncCatalog());

  await register.dispatch(syncCatalog());

  expect(countRequests()).toBe(1);
});

test('the event stream is not reopened during the wait', async () => {
  const { server, countRequests } = await setUpBusyServer('/events', 503, '60');
  server.cutEventStreams();
  await waitUntil(() => countRequests() === 1);
  server.clearRequests();

  await waitUntil(() => server.listRequests().filter(({ path }) => path === '/health').length >= 4);

  expect(countRequests()).toBe(0);
});
