import { connectClient } from './testClient';
import { startTestServer } from './testServer';

/** Starts a server with one cart held at revision 1, and two devices. */
async function startWithHeldCart() {
  const { server, client } = await startTestServer();
  await client.holdCart();
  return { server, client, otherClient: await connectClient(server, 'b') };
}

test('gives a cart to exactly one of two devices', async () => {
  const { client, otherClient } = await startWithHeldCart();

  const responses = await Promise.all([client.claimCart(1), otherClient.claimCart(1)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('returns the same cart for a repeated claim', async () => {
  const { client } = await startWithHeldCart();
  await client.claimCart(1);

  const response = await client.claimCart(1);

  expect(response).toMatchObject({ status: 200, body: { revision: 2 } });
});

test('lists a claimed cart only for the device that claimed it', async () => {
  const { client, otherClient } = await startWithHeldCart();

  await client.claimCart(1);

  expect((await client.sendRequest('GET', '/held-carts')).body.carts).toHaveLength(1);
  expect((await otherClient.sendRequest('GET', '/held-carts')).body.carts).toEqual([]);
});

test('keeps another device’s claim when a higher revision is uploaded', async () => {
  const { server, client, otherClient } = await startWithHeldCart();
  await otherClient.claimCart(1);

  await client.holdCart({ revision: 3 });

  expect(server.listHeldCarts()).toMatchObject([{ claimedBy: 'b', cart: { revision: 2 } }]);
});

test.each([
  ['keeps the claim when an earlier upload is repeated', 1, 'a'],
  ['releases the claim when the cart is held again', 3, null],
])('%s', async (_title, revision, expectedClaim) => {
  const { server, client } = await startWithHeldCart();
  await client.claimCart(1);

  await client.holdCart({ revision });

  expect(server.listHeldCarts()).toMatchObject([{ claimedBy: expectedClaim }]);
});

test.each([
  ['sold', ({ client }) => client.submitSale()],
  ['deleted', ({ client }) => client.sendRequest('DELETE', '/held-carts/cart?revision=1')],
])('does not restore a %s cart on upload', async (_title, removeCart) => {
  const context = await startWithHeldCart();
  await removeCart(context);

  const { body } = await context.client.holdCart({ revision: 5 });

  expect(body).toEqual({ id: 'cart' });
  expect(context.server.listHeldCarts()).toEqual([]);
});

test('rejects deleting a cart that another device claimed', async () => {
  const { client, otherClient } = await startWithHeldCart();
  await otherClient.claimCart(1);

  const { body } = await client.sendRequest('DELETE', '/held-carts/cart?revision=2');

  expect(body.code).toBe('revision_conflict');
});

test.each([
  [
    'its register closes',
    ({ client }) => client.sendRequest('POST', `${client.registerPath}/close`, { countedCash: 0 }),
  ],
  ['it is revoked', ({ server }) => server.revokeDevice('a')],
])('releases the claims of a device when %s', async (_title, releaseClaims) => {
  const context = await startWithHeldCart();
  await context.client.claimCart(1);

  await releaseClaims(context);

  expect((await context.otherClient.claimCart(2)).status).toBe(200);
});
