import { screen } from '@testing-library/react-native';
import { MANAGER } from '../../dev/fixtures';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

async function renderSettings() {
  const app = await renderApp({ stage: 'signed_in', login: MANAGER });
  await pressControl('Settings');
  await screen.findByText('Appearance');
  return app;
}

test('follows the system by default', async () => {
  await renderSettings();

  expect(screen.getByRole('radio', { name: 'Auto' })).toBeChecked();
});

test('draws in dark colors as soon as Dark is selected', async () => {
  await renderSettings();

  await pressControl('Dark', 'radio');

  expect(screen.getByText('Appearance')).toHaveStyle({ color: '#F4F2F7' });
});

test('applies the setting to the native views', async () => {
  const { adapters } = await renderSettings();

  await pressControl('Dark', 'radio');

  expect(adapters.appearance.setting).toBe('dark');
});

test('keeps the setting through a restart', async () => {
  const { adapters, restart } = await renderSettings();
  await pressControl('Dark', 'radio');
  await waitUntil(() => adapters.storage.entries.get('persist:displaySettings')?.includes('dark'));

  await restart();

  await pressControl('Settings');
  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});
