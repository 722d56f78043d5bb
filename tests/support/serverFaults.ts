import type { FakeServer } from '../../dev/server/fakeServer';

export const REJECTION_MESSAGE = 'The store server is in maintenance.';

/** Keeps a request pending for longer than a test can run. */
export const STALL_FAULT = { type: 'delay', delayMs: 600_000 } as const;

/** Rejects every matching request with REJECTION_MESSAGE, until the faults are cleared. */
export function rejectRequests(server: FakeServer, method: string, path: string): void {
  const fault = { type: 'reject', status: 422, code: 'maintenance' } as const;
  server.addFault({
    method,
    path,
    count: Infinity,
    fault: { ...fault, message: REJECTION_MESSAGE },
  });
}

/** Makes every sale request end without a response, until `server.clearFaults()`. */
export function dropSales(server: FakeServer, type: 'drop_request' | 'drop_response'): void {
  server.addFault({ method: 'POST', path: '/sales', fault: { type }, count: Infinity });
}
