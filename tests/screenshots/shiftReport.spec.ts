import { MANAGER } from '../../dev/fixtures';
import { openMenuItem, pressButton, startShift, waitForText } from '../e2e/support/flows';
import { test } from './support/fixtures';
import { failRequests, REJECTION } from './support/serverResponses';

test('the report of a full day', async ({ page, server, capture, allowNetworkFailures }) => {
  allowNetworkFailures();
  await startShift(page, server, { login: MANAGER });
  server.seedOpenShifts();
  await openMenuItem(page, 'Shift report');
  await waitForText(page, 'Sales by hour');
  await capture('shift-report-day');
  await page.getByText('By cashier').evaluate(heading => heading.scrollIntoView());
  await capture('shift-report-day-cashiers');
  await page.getByText('Cash movements').scrollIntoViewIfNeeded();
  await capture('shift-report-day-drawer');

  await pressButton(page, /^Priya Nair, Cleared carts/);
  await waitForText(page, 'Done while the register was locked');
  await capture('shift-events');
  await pressButton(page, 'Back');

  failRequests(server, { path: '/register-sessions/:id/events' }, REJECTION);
  await pressButton(page, /^Priya Nair, Removed items/);
  await waitForText(page, REJECTION.message);
  await capture('shift-events-error');
});
