import { CUSTOMER_WITH_140_POINTS, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { customersApi } from '../../src/api/customersApi';
import { selectProductById } from '../../src/store/slices/productsSlice';
import { attachCustomer } from '../../src/store/thunks/customer/loyaltyThunks';
import { setUpRegister } from '../support/headlessRegister';
import { addTenDollarProduct, payExactCash } from '../support/registerActions';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

const { getCustomer } = customersApi.endpoints;
const NO_POLL_CONFIG = { catalogPollIntervalMs: 3_600_000 };

function getStockQty(register) {
  return selectProductById(register.getState(), TEN_DOLLAR_PRODUCT.id).stockQty;
}

function getPoints(register) {
  return getCustomer.select(CUSTOMER_WITH_140_POINTS.id)(register.getState()).data.loyaltyPoints;
}

/** Starts a register that shows the customer, as the cart does. */
async function setUpObserver(server, config) {
  const observer = await setUpRegister(server, { config });
  await observer.dispatch(getCustomer.initiate(CUSTOMER_WITH_140_POINTS.id));
  return observer;
}

async function sellToCustomer(server) {
  const seller = await setUpRegister(server);
  seller.dispatch(attachCustomer(CUSTOMER_WITH_140_POINTS));
  addTenDollarProduct(seller);
  await payExactCash(seller);
}

async function setUpStreamingRegister(config = {}) {
  const { server } = await startTestStore();
  const register = await setUpRegister(server, { config: { ...NO_POLL_CONFIG, ...config } });
  await waitUntil(() => server.countEventStreams() === 1);
  return { server, register };
}

function formatStockEvent(stockQty, revision) {
  const data = JSON.stringify({ productId: TEN_DOLLAR_PRODUCT.id, stockQty, revision });
  return `event: stock\ndata: ${data}\n\n`;
}

test('a sale changes stock and points on a second register without a poll', async () => {
  const { server } = await startTestStore();
  const observer = await setUpObserver(server, NO_POLL_CONFIG);

  await sellToCustomer(server);

  await waitUntil(() => getStockQty(observer) !== 100 && getPoints(observer) !== 140);
  expect([getStockQty(observer), getPoints(observer)]).toEqual([99, 150]);
});

test('the poll brings stock and points while the event stream is down', async () => {
  const { server } = await startTestStore();
  server.setEventStreamsEnabled(false);
  const observer = await setUpObserver(server, { catalogPollIntervalMs: 100 });

  await sellToCustomer(server);

  await waitUntil(() => getStockQty(observer) !== 100 && getPoints(observer) !== 140);
  expect([getStockQty(observer), getPoints(observer)]).toEqual([99, 150]);
});

test('stock is right as soon as the event stream reopens', async () => {
  const { server, register } = await setUpStreamingRegister();
  server.setEventStreamsEnabled(false);
  await sellToCustomer(server);

  server.setEventStreamsEnabled(true);

  await waitUntil(() => getStockQty(register) !== 100);
  expect(getStockQty(register)).toBe(99);
});

test.each([
  ['malformed JSON', 'event: stock\ndata: {"productId":\n\n'],
  ['a wrong field type', 'event: stock\ndata: {"productId":1,"stockQty":"x"}\n\n'],
  ['an unknown type', 'event: price-war\ndata: {}\n\n'],
  ['HTML', '<html><body>Proxy error</body></html>\n\n'],
])('skips an event with %s and applies the next', async (_kind, badText) => {
  const { server, register } = await setUpStreamingRegister();

  server.sendEventText(badText + formatStockEvent(7, 9_000));

  await waitUntil(() => getStockQty(register) !== 100);
  expect(getStockQty(register)).toBe(7);
});

test('reopens the stream and catches up after an oversized event', async () => {
  const { server, register } = await setUpStreamingRegister();

  server.sendEventText(`event: stock\ndata: ${'x'.repeat(1_100_000)}`);
  server.updateProduct(TEN_DOLLAR_PRODUCT.id, { stockQty: 5 });

  await waitUntil(() => getStockQty(register) !== 100);
  expect(getStockQty(register)).toBe(5);
});

test('reopens a stream that sends no heartbeat', async () => {
  const { server } = await setUpStreamingRegister({ eventStreamIdleTimeoutMs: 500 });
  const listStreamRequests = () => server.listRequests().filter(({ path }) => path === '/events');

  await waitUntil(() => listStreamRequests()[1]?.status);

  expect(listStreamRequests().slice(0, 2)).toMatchObject([{ status: 200 }, { status: 200 }]);
});
