import { screen } from '@testing-library/react-native';
import { createCardTender } from '../../src/domain/payment/tender';
import { holdCart } from '../../src/store/thunks/heldOrders/holdThunks';
import { addTender } from '../../src/store/thunks/sale/tenderThunks';
import { goOffline } from '../support/goOffline';
import { openHeldOrders } from '../support/heldOrderSteps';
import { addTenDollarProduct, payExactCash } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { holdWithLabel } from '../support/sellSteps';
import { REJECTION_MESSAGE, rejectRequests } from '../support/serverFaults';
import { pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

describe('delete', () => {
  test('removes the order from the server once the cashier confirms', async () => {
    const { server } = await openHeldOrders();

    await pressControl('Delete Table 4');
    await pressControl('Delete order');

    expect(await screen.findByText('No held orders')).toBeOnTheScreen();
    expect(server.listHeldCarts()).toEqual([]);
  });

  test('shows the message of a rejected deletion and keeps the order', async () => {
    const { server } = await openHeldOrders();
    rejectRequests(server, 'DELETE', '/held-carts/:id');

    await pressControl('Delete Table 4');
    await pressControl('Delete order');

    expect(await screen.findByText(REJECTION_MESSAGE)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^Recall Table 4/ })).toBeEnabled();
  });

  test('is not offered for an order with a payment', async () => {
    await openHeldOrders({
      async arrange(register) {
        register.dispatch(addTender(createCardTender(500)));
        await register.dispatch(holdCart('Split'));
      },
    });

    await screen.findByRole('button', { name: 'Recall Split, $11.00, Partly paid' });

    expect(screen.queryByRole('button', { name: 'Delete Split' })).toBeNull();
  });
});

describe('without the server', () => {
  test('an order that was set aside unconfirmed is marked', async () => {
    await openHeldOrders({
      async arrange(register, { server }) {
        server.addFault({ path: '/sales', count: Infinity, fault: { type: 'drop_request' } });
        await payExactCash(register);
        await register.dispatch(holdCart('Window'));
      },
    });

    const name = 'Recall Window, $11.00, Payment not confirmed';
    expect(await screen.findByRole('button', { name })).toBeEnabled();
  });

  async function listOfflineHold() {
    const { server } = await renderApp({ arrange: addTenDollarProduct });
    await goOffline(server);
    await holdWithLabel('Table 4');
    await pressControl(/^Held Orders/);
    return server;
  }

  test('an offline hold is marked', async () => {
    await listOfflineHold();

    const name = 'Recall Table 4, $11.00, Not sent yet';
    expect(await screen.findByRole('button', { name })).toBeEnabled();
  });

  test('an offline hold uploads when the server is back', async () => {
    const server = await listOfflineHold();

    await server.start();

    await waitUntil(() => server.listHeldCarts().length > 0);
    expect(await screen.findByRole('button', { name: 'Recall Table 4, $11.00' })).toBeEnabled();
  });

  test('an order on the server cannot be recalled or deleted', async () => {
    const { server } = await openHeldOrders();
    await screen.findByRole('button', { name: /^Recall Table 4/ });

    await goOffline(server);

    expect(await screen.findByRole('button', { name: /Needs the server$/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Delete Table 4' })).toBeDisabled();
  });

  test('local holds are listed with the message of a rejected list', async () => {
    await openHeldOrders({
      async arrange(register, { server }) {
        rejectRequests(server, 'GET', '/held-carts');
        register.dispatch(addTender(createCardTender(500)));
        await register.dispatch(holdCart('Split'));
      },
    });

    expect(await screen.findByText(REJECTION_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Recall Split/ })).toBeEnabled();
  });
});
