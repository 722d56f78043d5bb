import { MANAGER } from '../../dev/fixtures';
import { openMenuItem, pressButton, startShift, waitForText } from '../e2e/support/flows';
import { test } from './support/fixtures';

test('Diagnostics', async ({ page, server, capture, allowNetworkFailures }) => {
  allowNetworkFailures();
  await startShift(page, server, { login: MANAGER });
  await openMenuItem(page, 'Settings');
  await pressButton(page, 'Diagnostics');
  await waitForText(page, 'No errors recorded');
  await capture('diagnostics-empty');

  server.addFault({ path: '/catalog', fault: { type: 'error_before_commit' }, count: Infinity });
  server.addFault({ path: '/held-carts', fault: { type: 'html_body' }, count: Infinity });
  server.cutEventStreams();
  await waitForText(page, 'GET /held-carts');
  await waitForText(page, 'GET /catalog');
  await capture('diagnostics');
});
