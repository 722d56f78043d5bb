import { expect, test } from './support/fixtures';
import { openMenuItem, startShift } from './support/flows';

test('scrolling loads older pages of 5,000 sales and mounts few rows', async ({ page, server }) => {
  server.seedSales(5_000);
  await startShift(page, server);
  await openMenuItem(page, 'Recent sales');
  await page.getByText('#5998').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    expect(server.listRequests().map(request => request.query)).toContainEqual({ cursor: '5800' });
  }).toPass({ intervals: [100] });

  expect(await page.getByRole('button', { name: /^Sale \d+,/ }).count()).toBeLessThan(60);
});
