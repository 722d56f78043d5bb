import { connectClient } from './testClient';
import { startTestServer } from './testServer';

test('releases the claims of a revoked device', async () => {
  const { server, client } = await startTestServer();
  const otherClient = await connectClient(server, 'b');
  await client.holdCart();
  await client.claimCart(1);

  server.revokeDevice('a');

  expect((await otherClient.claimCart(2)).status).toBe(200);
});
