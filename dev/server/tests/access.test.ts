import { CASHIER, MANAGER } from '../../fixtures';
import { connectClient } from './testClient';
import { startTestServer } from './testServer';

test('returns the same token when a device pairs again', async () => {
  const { server, client } = await startTestServer();

  const { deviceToken } = await connectClient(server);

  expect(deviceToken).toBe(client.deviceToken);
});

test('accepts only the new token after a revoked device pairs again', async () => {
  const { server, client } = await startTestServer();
  server.revokeDevice('a');

  const newClient = await connectClient(server);

  expect((await client.sendRequest('GET', '/catalog')).body.code).toBe('device_revoked');
  expect((await newClient.sendRequest('GET', '/catalog')).status).toBe(200);
});

test('keeps a session valid after another sign-in', async () => {
  const { client } = await startTestServer();

  await client.sendRequest('POST', '/sign-in', { username: ' Dana ', password: MANAGER.password });

  expect((await client.sendRequest('GET', '/held-carts')).status).toBe(200);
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

test.each([
  ['no PIN', undefined, 'approval_required'],
  ['a cashier’s PIN', CASHIER.pin, 'invalid_credentials'],
])('gives a cashier no approval for %s', async (_title, pin, expectedCode) => {
  const { client } = await startTestServer();

  const { body } = await client.sendRequest('POST', '/approvals', {
    approvalType: 'settings',
    pin,
  });

  expect(body.code).toBe(expectedCode);
});

test('gives a signed-in manager an approval without a PIN', async () => {
  const { server } = await startTestServer();
  const managerClient = await connectClient(server, 'b', MANAGER);

  const { body } = await managerClient.sendRequest('POST', '/approvals', {
    approvalType: 'settings',
  });

  expect(body.managerName).toBe('Dana Whitfield');
});
