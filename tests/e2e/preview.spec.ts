import { expect, test } from './support/fixtures';
import { launchApp } from './support/flows';

test('loads the three Poppins faces under the family names that the phone uses', async ({
  page,
}) => {
  await launchApp(page);

  const families = await page.evaluate(async () => {
    const faces = await Promise.all([...document.fonts].map(face => face.load()));
    return faces.map(face => face.family);
  });

  expect(families).toEqual(['Poppins-Regular', 'Poppins-Medium', 'Poppins-SemiBold']);
});
