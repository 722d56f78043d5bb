import { screen } from '@testing-library/react-native';
import { MANAGER } from '../../dev/fixtures';
import { addTenDollarProduct } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { openMenuItem, pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

test('with Card chosen in Settings, Pay and Confirm payment sell by card after a restart', async () => {
  const { server, adapters, restart } = await renderApp({
    login: MANAGER,
    arrange: addTenDollarProduct,
  });
  await openMenuItem('Settings');
  await pressControl('Card', 'radio');
  await waitUntil(() => adapters.storage.entries.get('persist:displaySettings')?.includes('card'));
  await restart();

  await pressControl('Pay $11.00');
  await pressControl('Confirm payment');

  await screen.findByText('Sale 1001 complete');
  expect(server.listSales()[0].tenders).toEqual([{ method: 'card', amount: 1_100 }]);
});
