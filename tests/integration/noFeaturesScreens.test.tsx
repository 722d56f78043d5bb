import { screen } from '@testing-library/react-native';
import { STORE_PROFILE } from '../../dev/fixtures';
import { addTenDollarProduct } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

describe('a server that lists no features', () => {
  const serverOptions = { storeProfile: { ...STORE_PROFILE, features: undefined } };

  test('gets a menu without the optional items', async () => {
    await renderApp({ serverOptions });

    await pressControl('Menu');

    await screen.findByRole('button', { name: 'Close register' });
    expect(screen.queryByText(/^(Recent sales|Cash drawer|Shift report)$/)).toBeNull();
  });

  test('gets receipts without a barcode', async () => {
    const { printer } = await renderApp({ serverOptions, arrange: addTenDollarProduct });

    await pressControl('Pay $11.00');
    await pressControl('Confirm payment');

    await waitUntil(() => printer.receipts.length === 1);
    expect(printer.receipts[0].text).not.toContain('[barcode');
  });
});
