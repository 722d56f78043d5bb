import { CASHIER } from '../../fixtures';
import { connectClient } from './testClient';
import { startTestServer } from './testServer';

test('accepts only the new token after a revoked device pairs again', async () => {
  const { server, client } = await startTestServer();
  server.revokeDevice('a');

  const newClient = await connectClient(server);

  expect((await client.sendRequest('GET', '/catalog')).body.code).toBe('device_revoked');
  expect((await newClient.sendRequest('GET', '/catalog')).status).toBe(200);
});

test('stores no outcome for a sale with an expired session', async () => {
  const { server, client } = await startTestServer();
  server.expireSessions();

  const { body } = await client.submitSale();

  expect(body.code).toBe('session_expired');
  expect(server.getAttempt('attempt')).toBeUndefined();
});

test('locks sign-in after 10 wrong PINs', async () => {
  const { client } = await startTestServer();
  await Promise.all(
    Array.from({ length: 10 }, () => client.sendRequest('POST', '/sign-in', { pin: '0000' })),
  );

  const { status } = await client.sendRequest('POST', '/sign-in', { pin: CASHIER.pin });

  expect(status).toBe(429);
});
