import { MANAGER } from '../../dev/fixtures';
import { openMenuItem, pressButton, startShift, waitForText } from '../e2e/support/flows';
import { test } from './support/fixtures';
import { failRequests, SERVER_ERROR } from './support/serverResponses';

test('Diagnostics', async ({ page, server, capture, allowNetworkFailures }) => {
  allowNetworkFailures();
  await startShift(page, server, { login: MANAGER });
  await openMenuItem(page, 'Settings');
  await pressButton(page, 'Diagnostics');
  await waitForText(page, 'No errors recorded');
  await capture('diagnostics-empty');

  failRequests(server, { path: '/catalog' }, SERVER_ERROR);
  failRequests(server, { path: '/held-carts' }, { type: 'html_body' });
  server.cutEventStreams();
  await waitForText(page, 'GET /held-carts');
  await waitForText(page, 'GET /catalog');
  await capture('diagnostics');
});
