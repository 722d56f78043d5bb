import { CASHIER, MANAGER, TEN_PERCENT_RULE } from '../../fixtures';
import type { TestClient } from './testClient';
import { startTestServer } from './testServer';

function sendMovement(client: TestClient, id: string, fields: object) {
  const defaults = { registerSessionId: client.registerId, cashierId: CASHIER.id, reason: 'Safe' };
  return client.sendRequest('PUT', `/cash-movements/${id}`, { ...defaults, ...fields });
}

function closeRegister(client: TestClient, countedCash = 10_000) {
  return client.sendRequest('POST', `${client.registerPath}/close`, { countedCash });
}

test('opens no session for a duplicate that arrives after the close', async () => {
  const { server, client } = await startTestServer();
  await client.sendRequest('PUT', '/register-sessions/alias', { openingFloat: 500 });
  await closeRegister(client);

  await client.sendRequest('PUT', '/register-sessions/alias', { openingFloat: 500 });

  expect(server.listRegisterSessions()).toMatchObject([{ id: 'register-a', status: 'closed' }]);
});

test('keeps the first count when the close is repeated', async () => {
  const { client } = await startTestServer();
  await closeRegister(client, 9_900);

  const { body } = await closeRegister(client, 1);

  expect(body).toMatchObject({ countedCash: 9_900, expectedCash: 10_000 });
});

test('includes sales and movements, but not change, in expected cash', async () => {
  const { client } = await startTestServer();
  const approval = await client.sendRequest('POST', '/approvals', {
    approvalType: 'cash_movement',
    movementId: 'out',
    pin: MANAGER.pin,
  });
  await client.submitSale({
    rules: [TEN_PERCENT_RULE],
    tenders: [{ method: 'cash', amount: 1980, tendered: 5000 }],
  });
  await sendMovement(client, 'in', { type: 'cash_in', amount: 2000 });
  await sendMovement(client, 'out', { type: 'cash_out', amount: 5000, ...approval.body });
  await closeRegister(client);

  const { body } = await client.sendRequest('GET', `${client.registerPath}/report`);

  expect(body).toMatchObject({
    expectedCash: 8980,
    changeGiven: 3020,
    taxes: [{ rate: 0.1, amount: 180 }],
    movements: [{ id: 'in' }, { id: 'out' }],
  });
});

test('returns a known movement unchanged after the close', async () => {
  const { client } = await startTestServer();
  const firstResponse = await sendMovement(client, 'in', { type: 'cash_in', amount: 2000 });
  await closeRegister(client);

  const secondResponse = await sendMovement(client, 'in', { type: 'cash_in', amount: 1 });

  expect(secondResponse).toEqual({ status: 200, body: firstResponse.body });
});

test.each([
  ['cash_out', 100],
  ['drawer_open', 0],
])('rejects %s without approval', async (type, amount) => {
  const { client } = await startTestServer();

  const { body } = await sendMovement(client, 'movement', { type, amount });

  expect(body.code).toBe('approval_required');
});

test('rejects a cashier’s request for the report of an open register', async () => {
  const { client } = await startTestServer();

  const { body } = await client.sendRequest('GET', `${client.registerPath}/report`);

  expect(body.code).toBe('approval_required');
});
