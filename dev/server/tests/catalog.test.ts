import { CUSTOMER_WITH_40_POINTS, TEN_DOLLAR_PRODUCT } from '../../fixtures';
import { startTestServer } from './testServer';

const PRODUCTS = Array.from({ length: 1_002 }, (_, index) => ({
  ...TEN_DOLLAR_PRODUCT,
  id: `p${index}`,
}));

test('delivers changes made during a sync on a later page', async () => {
  const { server, client } = await startTestServer({ products: PRODUCTS });
  const firstPage = (await client.sendRequest('GET', '/catalog')).body;
  server.updateProduct('p0', { price: 5 });
  server.deleteProduct('p1');

  const { body } = await client.sendRequest('GET', `/catalog?cursor=${firstPage.cursor}`);

  expect(firstPage.hasMore).toBe(true);
  expect(body).toMatchObject({
    products: [{ id: 'p1000' }, { id: 'p1001' }, { id: 'p0', price: 5 }],
    deletedProductIds: ['p1'],
    hasMore: false,
  });
});

test('returns a product once after many changes', async () => {
  const { server, client } = await startTestServer({ products: PRODUCTS.slice(0, 2) });
  [5, 4, 3, 2, 1].forEach(stockQty => server.updateProduct('p0', { stockQty }));

  const { body } = await client.sendRequest('GET', '/catalog');

  expect(body.products).toMatchObject([{ id: 'p1' }, { id: 'p0', stockQty: 1 }]);
});

test('answers 410 for an expired cursor', async () => {
  const { server, client } = await startTestServer();
  const { cursor } = (await client.sendRequest('GET', '/catalog')).body;
  server.expireCursors();

  const response = await client.sendRequest('GET', `/catalog?cursor=${cursor}`);

  expect(response).toMatchObject({ status: 410, body: { code: 'cursor_expired' } });
});

test('streams a heartbeat, then the stock and customer changes of a sale', async () => {
  const { server, client } = await startTestServer();
  const stream = await client.sendRaw('GET', '/events');

  await client.submitSale({ customerId: CUSTOMER_WITH_40_POINTS.id });
  server.cutEventStreams();

  expect((await stream.text()).split('\n\n')).toEqual([
    'event: heartbeat\ndata: {}',
    'event: stock\ndata: {"productId":"product-017","stockQty":98,"revision":1000001}',
    expect.stringMatching(/^event: customer\ndata: .*"loyaltyPoints":60/),
    '',
  ]);
});
