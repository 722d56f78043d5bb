import { startTestServer } from './testServer';

const NORA = { name: 'Nora Haddad', phone: '555 010 8899' };

test('creates one customer for a repeated request', async () => {
  const { client } = await startTestServer();
  await client.sendRequest('PUT', '/customers/nora', NORA);

  await client.sendRequest('PUT', '/customers/nora', NORA);

  const { body } = await client.sendRequest('GET', '/customers?query=haddad');
  expect(body.customers).toEqual([{ ...NORA, id: 'nora', loyaltyPoints: 0 }]);
});

test.each([{ phone: '+1 555 010 4477' }, { cardNumber: '20041' }])(
  'returns the customer who has %j',
  async fields => {
    const { client } = await startTestServer();

    const { body } = await client.sendRequest('PUT', '/customers/nora', { ...NORA, ...fields });

    expect(body).toMatchObject({ id: 'customer-1', name: 'Maya Okafor' });
  },
);

test('rejects a phone number with too few digits', async () => {
  const { client } = await startTestServer();

  const { body } = await client.sendRequest('PUT', '/customers/nora', { ...NORA, phone: '555' });

  expect(body.code).toBe('invalid_request');
});
