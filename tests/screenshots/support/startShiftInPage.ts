import type { Page } from '@playwright/test';
import type { Login } from '../../../dev/fixtures';
import type { FakeServer } from '../../../dev/server/fakeServer';
import { launchApp, openRegister, pairDevice, signIn } from '../../e2e/support/flows';

/** Like `startShift`, but through the screens, so that `rewriteResponses` applies to the setup too. */
export async function startShiftInPage(
  page: Page,
  server: FakeServer,
  login: Login,
): Promise<void> {
  await launchApp(page);
  await pairDevice(page, server);
  await signIn(page, login);
  await openRegister(page);
}
