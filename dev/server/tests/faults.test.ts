import { startTestServer } from './testServer';

test.each([
  ['drop_request', 'failed', 0],
  ['drop_response', 'failed', 1],
  ['error_before_commit', 500, 0],
  ['error_after_commit', 500, 1],
  ['deliver_twice', 200, 1],
  ['malformed_body', 200, 1],
  ['truncated_body', 'failed', 1],
  ['html_body', 'failed', 1],
])('%s gives the result %s and %i sales', async (type, expectedResult, expectedSaleCount) => {
  const { server, client } = await startTestServer();
  server.addFault({ method: 'POST', path: '/sales', fault: { type } });

  const result = await client.submitSale().then(
    ({ status }) => status,
    () => 'failed',
  );

  expect(result).toBe(expectedResult);
  expect(server.listSales()).toHaveLength(expectedSaleCount);
});

test('applies a late request only when it is delivered', async () => {
  const { server, client } = await startTestServer();
  server.addFault({ path: '/sales', fault: { type: 'deliver_late' } });
  await expect(client.submitSale()).rejects.toThrow();
  const saleCountBefore = server.listSales().length;

  await server.deliverLateRequests();

  expect([saleCountBefore, server.listSales().length]).toEqual([0, 1]);
});

test('stores an injected rejection as the outcome of the attempt', async () => {
  const { server, client } = await startTestServer();
  server.addFault({ fault: { type: 'reject', status: 422, code: 'blocked', message: 'No.' } });
  await client.submitSale();

  const response = await client.submitSale();

  expect(response).toEqual({
    status: 422,
    body: { code: 'blocked', message: 'No.', attemptId: 'attempt' },
  });
});

test('applies a fault to `count` requests of its route', async () => {
  const { server, client } = await startTestServer();
  server.addFault({ path: '/held-carts/:id', count: 2, fault: { type: 'error_before_commit' } });

  const responses = [
    await client.sendRequest('GET', '/health'),
    await client.holdCart(),
    await client.holdCart(),
    await client.holdCart(),
  ];

  expect(responses.map(({ status }) => status)).toEqual([200, 500, 500, 200]);
});

test('pads an oversized body to `sizeBytes`', async () => {
  const { server, client } = await startTestServer();
  server.setFaultChooser(() => ({ type: 'oversized_body', sizeBytes: 5_000 }));

  const response = await client.sendRaw('GET', '/health');

  expect(await response.text()).toHaveLength(5_000);
});

test('never applies a fault to a CORS preflight', async () => {
  const { server, client } = await startTestServer();
  server.setFaultChooser(() => ({ type: 'drop_request' }));

  const { headers } = await client.sendRaw('OPTIONS', '/held-carts/cart', undefined, {
    origin: server.url,
    'access-control-request-method': 'PUT',
    'access-control-request-headers': 'x-session-token',
  });

  expect(headers.get('access-control-allow-methods')).toBe('GET, POST, PUT, DELETE');
  expect(headers.get('access-control-allow-headers')).toBe('x-session-token');
});
