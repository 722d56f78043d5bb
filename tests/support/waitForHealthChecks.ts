import type { FakeServer } from '../../dev/server/fakeServer';
import { waitUntil } from './waitUntil';

function countHealthChecks(server: FakeServer): number {
  return server.listRequests().filter(({ path }) => path === '/health').length;
}

/** Resolves after `checkCount` more health checks, by when an earlier request has arrived. */
export async function waitForHealthChecks(server: FakeServer, checkCount: number): Promise<void> {
  const expectedCount = countHealthChecks(server) + checkCount;
  await waitUntil(() => countHealthChecks(server) >= expectedCount);
}
