import { screen } from '@testing-library/react-native';
import { MANAGER, PAIRING_CODE, PRODUCTS } from '../../dev/fixtures';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import { pairDevice } from '../../src/store/thunks/app/pairingThunks';
import { startServerProxy } from '../support/serverProxy';
import { renderApp } from '../support/renderApp';
import { startTestStore } from '../support/testStore';
import { pressControl, typeText } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

async function renderSettings(options = {}) {
  const app = await renderApp({ stage: 'signed_in', login: MANAGER, ...options });
  await pressControl('Settings');
  await screen.findByText('Receipt printer');
  return app;
}

describe('the printer form', () => {
  test('keeps saved settings through a restart', async () => {
    const { restart } = await renderSettings();
    await pressControl('58 mm', 'radio');
    await pressControl('Auto-open drawer', 'switch');

    await pressControl('Save');
    await screen.findByText('Settings saved');
    await restart();

    await pressControl('Settings');
    expect(await screen.findByRole('radio', { name: '58 mm' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Auto-open drawer' })).not.toBeChecked();
  });

  test('sends the test page to the typed printer before it is saved', async () => {
    const typedPrinter = (await startTestStore()).printer;
    const { printer } = await renderSettings();
    await typeText('Port', String(typedPrinter.port));

    await pressControl('Test print');

    await waitUntil(() => typedPrinter.receipts.length > 0);
    expect(await screen.findByText('Test page printed')).toBeOnTheScreen();
    expect(printer.receipts).toEqual([]);
  });

  test('says why the test page did not print', async () => {
    const { printer } = await renderSettings();
    printer.setFault('paper_out', true);

    await pressControl('Test print');

    expect(await screen.findByText(/^The printer is out of paper/)).toBeOnTheScreen();
  });

  test('rejects an incomplete IP', async () => {
    await renderSettings();
    await typeText('Printer IP', '192.168.1');

    await pressControl('Save');

    expect(await screen.findByText('Enter an address like 192.168.1.20.')).toBeOnTheScreen();
  });

  test('keeps unsaved edits when the manager declines to discard them', async () => {
    await renderSettings();
    await pressControl('58 mm', 'radio');
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(await screen.findByRole('radio', { name: '58 mm' })).toBeChecked();
  });

  test('leaves once the manager discards the edits', async () => {
    await renderSettings();
    await pressControl('58 mm', 'radio');
    await pressControl('Back');

    await pressControl('Discard');

    expect(await screen.findByText('Hello, Dana')).toBeOnTheScreen();
  });

  test('leaves without asking after a save', async () => {
    await renderSettings();
    await pressControl('58 mm', 'radio');
    await pressControl('Save');
    await screen.findByText('Settings saved');

    await pressControl('Back');

    expect(await screen.findByText('Hello, Dana')).toBeOnTheScreen();
  });
});

test('shows how many products the catalog has', async () => {
  await renderSettings({ serverOptions: { products: PRODUCTS.slice(0, 3) } });

  expect(await screen.findByLabelText('Catalog 3 products')).toBeOnTheScreen();
});

test('counts the malformed products that were skipped', async () => {
  await renderSettings({
    stage: 'unpaired',
    serverOptions: { products: PRODUCTS.slice(0, 2) },
    async arrange({ dispatch }, { server }) {
      const proxy = await startServerProxy(server);
      proxy.rewriteBody('GET /catalog', page => ({
        ...page,
        products: page.products.map(product => ({ ...product, price: 'free' })),
      }));
      const address = { protocol: 'http', host: server.host, port: proxy.server.port };
      await dispatch(pairDevice({ address, pairingCode: PAIRING_CODE }));
      await dispatch(signIn({ pin: MANAGER.pin }));
    },
  });

  expect(await screen.findByText('2 products skipped')).toBeOnTheScreen();
});
