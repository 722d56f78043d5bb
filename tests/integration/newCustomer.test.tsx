import { screen, waitFor } from '@testing-library/react-native';
import { goOffline } from '../support/goOffline';
import { renderApp, type AppOptions } from '../support/renderApp';
import { TOTE_BARCODE } from '../support/sellSteps';
import { REJECTION_MESSAGE, rejectRequests } from '../support/serverFaults';
import { pressControl, scanBarcode, typeText } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

const SEARCH_LABEL = 'Name, phone or card number';
const CARD_LABEL = 'Card number (optional)';

async function openNewCustomer(options?: AppOptions) {
  const app = await renderApp(options);
  await pressControl(/^Customer/);
  await pressControl('New customer');
  await screen.findByLabelText('Phone');
  return app;
}

async function submitCustomer(name: string, phone: string): Promise<void> {
  await typeText('Name', name);
  await typeText('Phone', phone);
  await pressControl('Add customer');
}

async function expectAttached(name: string): Promise<void> {
  await screen.findByRole('button', { name: 'Remove customer' });
  expect(screen.getByText(name)).toBeOnTheScreen();
}

test('a new customer is attached with the scanned card', async () => {
  await openNewCustomer();
  scanBarcode('30555');
  await waitFor(() => expect(screen.getByLabelText(CARD_LABEL)).toHaveDisplayValue('30555'));

  await submitCustomer(' Nora  Haddad ', '555 010 8899');

  await expectAttached('Nora Haddad');
  expect(screen.getByText(/Card\s30555/)).toBeOnTheScreen();
});

test('a search without results carries its phone number over', async () => {
  await renderApp();
  await pressControl(/^Customer/);
  await typeText(SEARCH_LABEL, '555-010-8899');
  await screen.findByText('No customer found');

  await pressControl('New customer');

  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('555-010-8899');
});

test('each missing field says what it needs', async () => {
  await openNewCustomer();

  await submitCustomer(' ', '555');

  expect(await screen.findByText('Enter the customer’s name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the whole phone number, with its area code.')).toBeOnTheScreen();
});

test('a known phone number in another notation offers its customer', async () => {
  await openNewCustomer();
  await typeText('Phone', '+1 555.010.4477');
  await screen.findByText('Maya Okafor has this number');

  await pressControl('Attach');

  await expectAttached('Maya Okafor');
});

test('a known card offers its customer', async () => {
  await openNewCustomer();

  await typeText(CARD_LABEL, '20041');

  expect(await screen.findByText('Maya Okafor has this card')).toBeOnTheScreen();
});

test('the server’s answer offers a customer whom the search missed', async () => {
  const { server } = await openNewCustomer();
  rejectRequests(server, 'GET', '/customers');

  await submitCustomer('Nora Haddad', '5550104477');

  expect(await screen.findByText('Maya Okafor has this number')).toBeOnTheScreen();
});

test('a lost response is retried under the same id', async () => {
  const { server } = await openNewCustomer();
  server.addFault({ method: 'PUT', path: '/customers/:id', fault: { type: 'drop_response' } });

  await submitCustomer('Nora Haddad', '5550108899');

  await expectAttached('Nora Haddad');
});

test('a rejection keeps what was typed', async () => {
  const { server } = await openNewCustomer();
  rejectRequests(server, 'PUT', '/customers/:id');

  await submitCustomer('Nora Haddad', '5550108899');

  expect(await screen.findByText(REJECTION_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nora Haddad');
});

test('a scanned product goes to the cart, not into the card field', async () => {
  await openNewCustomer();

  scanBarcode(TOTE_BARCODE);

  expect(await screen.findByText('Added Canvas Tote Bag')).toBeOnTheScreen();
  expect(screen.getByLabelText(CARD_LABEL)).toHaveDisplayValue('');
});

test('the camera fills the card field and keeps the name', async () => {
  const { adapters } = await openNewCustomer();
  await typeText('Name', 'Nora Haddad');
  await pressControl('Scan card with camera');
  await waitUntil(adapters.camera.isActive);

  adapters.camera.showCodes(['30555']);

  expect(await screen.findByDisplayValue('30555')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nora Haddad');
});

test('Back asks before it discards a typed name', async () => {
  await openNewCustomer();
  await typeText('Name', 'Nora');

  await pressControl('Back');

  expect(await screen.findByText('Discard this customer?')).toBeOnTheScreen();
});

test('Add customer is disabled while offline', async () => {
  const { server } = await openNewCustomer();

  await goOffline(server);

  expect(
    await screen.findByRole('button', { name: 'Add customer', disabled: true }),
  ).toBeOnTheScreen();
});

test('a server without customer_enrollment offers no New customer', async () => {
  await renderApp({ serverOptions: { storeProfile: { features: [] } } });

  await pressControl(/^Customer/);

  await screen.findByText('Add a customer');
  expect(screen.queryByText('New customer')).toBeNull();
});
