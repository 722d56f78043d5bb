import { VIEWPORTS } from '../e2e/support/devices';
import { expect, test } from '../e2e/support/fixtures';
import { getButton, startShift, waitForText } from '../e2e/support/flows';
import { goOffline } from '../e2e/support/goOffline';

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`on ${deviceName}`, () => {
    test.use({ viewport });

    test('going offline moves no tile', async ({ page, server, allowNetworkFailures }) => {
      allowNetworkFailures();
      await page.clock.install();
      await startShift(page, server);
      const tile = getButton(page, /^Aged Cheddar 8 oz, \$/);
      const boxBefore = await tile.boundingBox();

      await goOffline(page, server);

      await waitForText(page, /^Offline since/);
      expect(await tile.boundingBox()).toEqual(boxBefore);
    });
  });
}

test('going offline moves no button in the header of a phone in landscape', async ({
  page,
  server,
  allowNetworkFailures,
}) => {
  allowNetworkFailures();
  await page.setViewportSize(VIEWPORTS['a phone in landscape']);
  await page.clock.install();
  await startShift(page, server);
  const button = getButton(page, 'Scan with camera');
  const boxBefore = await button.boundingBox();

  await goOffline(page, server);

  expect(await button.boundingBox()).toEqual(boxBefore);
});
