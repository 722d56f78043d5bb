import { screen } from '@testing-library/react-native';
import { MANAGER } from '../../dev/fixtures';
import { clearCart } from '../../src/store/thunks/cart/cartThunks';
import { renderCloseRegister, submitCount } from '../support/closingSteps';
import type { HeadlessRegister } from '../support/headlessRegister';
import { addTenDollarProduct } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { rejectRequests } from '../support/serverFaults';
import { approveWithPin, openMenuItem, pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

function addProductAndClearCart(register: HeadlessRegister): void {
  addTenDollarProduct(register);
  register.dispatch(clearCart());
}

test("opens the events behind a cashier's figure, with the report's approval", async () => {
  await renderApp({ arrange: addProductAndClearCart });
  await openMenuItem('Shift report');
  await approveWithPin(MANAGER.pin);

  await pressControl('Sam Rivera, Cleared carts, 1 · $11.00');

  expect(
    await screen.findByLabelText(/^Cart cleared, \$11\.00, Canvas Tote Bag/),
  ).toBeOnTheScreen();
});

test('shows a count that was entered at Close register and then left', async () => {
  await renderCloseRegister({ login: MANAGER });
  await submitCount('1');
  await pressControl('Back');

  await openMenuItem('Shift report');

  expect(await screen.findByLabelText(/· Dana Whitfield \$0\.01$/)).toBeOnTheScreen();
});

test('says that the report is incomplete while events are unsent', async () => {
  const { server } = await renderApp({ login: MANAGER });
  await waitUntil(() => server.listAuditEvents().length > 0);
  rejectRequests(server, 'POST', '/audit-events');
  await openMenuItem('Close register');
  await submitCount('1');
  await pressControl('Back');

  await openMenuItem('Shift report');

  expect(await screen.findByText('This report is missing 1 event')).toBeOnTheScreen();
});
