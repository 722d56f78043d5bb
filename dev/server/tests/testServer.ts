/// <reference types="jest" />
import { startFakeServer, type FakeServer, type FakeServerOptions } from '../fakeServer';
import { connectClient, type TestClient } from './testClient';

const servers: FakeServer[] = [];

afterEach(async () => {
  await Promise.all(servers.splice(0).map(server => server.stop()));
});

/** Starts a server that stops after the test, and connects the device "a" to it. */
export async function startTestServer(
  options?: FakeServerOptions,
): Promise<{ server: FakeServer; client: TestClient }> {
  const server = await startFakeServer(options);
  servers.push(server);
  return { server, client: await connectClient(server) };
}
