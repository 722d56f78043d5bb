import type { Page } from '@playwright/test';
import { CASHIER, MANAGER } from '../../../dev/fixtures';
import type { FakeServer } from '../../../dev/server/fakeServer';
import type { Fault, FaultRule } from '../../../dev/server/faults/fault';

export const LONG_NAME = 'Maximiliana-Wolfeschlegelsteinhausen Bergerdorff '.repeat(4).trim();

export const REJECTION = {
  type: 'reject',
  status: 400,
  code: 'maintenance',
  message: 'The server is making a backup. Try again in a minute.',
} as const;

export const SERVER_ERROR = { type: 'error_before_commit' } as const;
export const DROPPED_REQUEST = { type: 'drop_request' } as const;
export const DROPPED_RESPONSE = { type: 'drop_response' } as const;

/** Long enough to capture a loading state, and shorter than the app's request timeout. */
export const DELAY = { type: 'delay', delayMs: 4_500 } as const;

/** Applies `fault` to every request of `route`, until `server.clearFaults()`. */
export function failRequests(
  server: FakeServer,
  route: Pick<FaultRule, 'method' | 'path'>,
  fault: Fault,
): void {
  server.addFault({ ...route, fault, count: Infinity });
}

/** Passes the body of every response of `server`, except its event stream, through `rewriteBody`. */
export async function rewriteResponses(
  page: Page,
  server: FakeServer,
  rewriteBody: (body: string) => string,
): Promise<void> {
  await page.route(
    ({ origin, pathname }) => origin === server.url && !/\/(events|health)$/.test(pathname),
    async route => {
      const response = await route.fetch();
      await route.fulfill({ response, body: rewriteBody(await response.text()) });
    },
  );
}

export function lengthenStaffNames(body: string): string {
  return body.replaceAll(CASHIER.name, LONG_NAME).replaceAll(MANAGER.name, `Dana ${LONG_NAME}`);
}
