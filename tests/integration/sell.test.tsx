import { screen, waitFor } from '@testing-library/react-native';
import { MANAGER } from '../../dev/fixtures';
import { buildProduct } from '../support/builders';
import { goOffline } from '../support/goOffline';
import { renderApp } from '../support/renderApp';
import { renderSell, SEARCH_LABEL } from '../support/sellSteps';
import { REJECTION_MESSAGE, rejectRequests, STALL_FAULT } from '../support/serverFaults';
import { approveWithPin, openMenuItem, pressControl, typeText } from '../support/userActions';

function listProductNames(): string[] {
  return screen
    .queryAllByLabelText(/, \$\d/)
    .map(item => item.props.accessibilityLabel.split(', $')[0]);
}

describe('search', () => {
  test.each(['creme', 'CRÈME', 'brulee creme', 'cre\u0300me'])(
    'finds an accented name by %j',
    async query => {
      await renderSell();

      await typeText(SEARCH_LABEL, query);

      await waitFor(() => expect(listProductNames()).toEqual(['Crème Brûlée']));
    },
  );

  test('offers all products when nothing matches', async () => {
    await renderSell();
    await typeText(SEARCH_LABEL, 'xyzzy');

    await pressControl('Show all products');

    await waitFor(() => expect(listProductNames()).toHaveLength(6));
  });

  test('marks the nearest matches of a mistyped word', async () => {
    await renderSell();

    await typeText(SEARCH_LABEL, 'brithday');

    expect(await screen.findByText('Nearest matches')).toBeOnTheScreen();
    expect(listProductNames()).toEqual(['Birthday Card']);
  });

  test('ignores the selected category', async () => {
    await renderSell();
    await pressControl('Bakery', 'radio');

    await typeText(SEARCH_LABEL, 'milk');

    await waitFor(() => expect(listProductNames()).toEqual(['Whole Milk 1 gal']));
  });

  test('resets for a new cart', async () => {
    await renderSell({ cart: ['Canvas Tote Bag'] });
    await typeText(SEARCH_LABEL, 'milk');
    await waitFor(() => expect(listProductNames()).toHaveLength(1));

    await pressControl('Hold');
    await pressControl('Hold order');

    await waitFor(() => expect(listProductNames()).toHaveLength(6));
  });
});

describe('the catalog', () => {
  test('shows the products of the selected category', async () => {
    await renderSell();

    await pressControl('Dairy', 'radio');

    await waitFor(() =>
      expect(listProductNames()).toEqual(['Free-Range Eggs, Dozen', 'Whole Milk 1 gal']),
    );
  });

  test('returns to All for the next customer', async () => {
    await renderSell({ cart: ['Canvas Tote Bag'] });
    await pressControl('Dairy', 'radio');

    await pressControl('Hold');
    await pressControl('Hold order');

    expect(await screen.findByRole('radio', { name: 'All', checked: true })).toBeOnTheScreen();
  });

  test('has no chips when no product has a category', async () => {
    await renderSell({ serverOptions: { products: [buildProduct({ name: 'Birthday Card' })] } });

    expect(screen.queryByText('All')).toBeNull();
  });

  test('marks a product that is running out', async () => {
    await renderSell();

    expect(screen.getByLabelText('Free-Range Eggs, Dozen, $5.79, 3 left')).toBeOnTheScreen();
  });

  test('marks prices as stale while offline', async () => {
    const { server } = await renderSell();

    await goOffline(server);

    expect(await screen.findByText(/^Prices from .* may be out of date$/)).toBeOnTheScreen();
  });

  test('marks prices as stale in the offline banner of a small phone', async () => {
    const { server } = await renderSell({ device: 'smallPhone' });

    await goOffline(server);

    expect(await screen.findByText('No payments. Prices may be old.')).toBeOnTheScreen();
    expect(screen.queryByText(/^Prices from/)).toBeNull();
  });

  test('counts the products that have arrived during a first sync', async () => {
    const products = Array.from({ length: 1_001 }, (_, index) => buildProduct({ id: `${index}` }));

    await renderApp({
      serverOptions: { products },
      async arrange(register, { server }) {
        await register.quit();
        register.adapters.storage.entries.delete('persist:catalog');
        server.setFaultChooser(({ query }) => (query.cursor ? STALL_FAULT : undefined));
      },
    });

    expect(
      await screen.findByText(/^Loading the catalog · [\d,]+ products so far$/),
    ).toBeOnTheScreen();
  });

  test('says when the store has no products', async () => {
    await renderApp({ serverOptions: { products: [] } });

    expect(await screen.findByText('No products yet')).toBeOnTheScreen();
  });

  test('loads on Try again after a failed sync', async () => {
    const { server } = await renderApp({
      serverOptions: { products: [] },
      arrange: (_register, testStore) => rejectRequests(testStore.server, 'GET', '/catalog'),
    });
    await screen.findByText(REJECTION_MESSAGE);
    await screen.findByRole('button', { name: 'Try again', disabled: false });
    server.clearFaults();

    await pressControl('Try again');

    expect(await screen.findByText('No products yet')).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  test('hides the features that the server does not list', async () => {
    await renderSell({ serverOptions: { storeProfile: { features: ['recent_sales'] } } });

    await pressControl('Menu');

    expect(await screen.findByLabelText('Recent sales')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Cash drawer')).toBeNull();
    expect(screen.queryByLabelText('Shift report')).toBeNull();
  });

  test('opens Settings for a cashier after a manager PIN', async () => {
    await renderSell();
    await openMenuItem('Settings');

    await approveWithPin(MANAGER.pin);

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('opens Settings for a manager without the server', async () => {
    const { server } = await renderSell({ login: MANAGER });
    await server.stop();

    await openMenuItem('Settings');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

test('the cart pane swaps the screens beside it, so one Back returns to Sell', async () => {
  await renderSell({ device: 'tablet' });
  await pressControl('Customer');
  await pressControl('Discount/Fees');

  await pressControl('Back');

  expect(await screen.findByLabelText(SEARCH_LABEL)).toBeOnTheScreen();
});
