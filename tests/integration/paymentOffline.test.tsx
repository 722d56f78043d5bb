import { screen } from '@testing-library/react-native';
import { createCardTender } from '../../src/domain/payment/tender';
import { addTender } from '../../src/store/thunks/sale/tenderThunks';
import { renderPayment } from '../support/checkoutSteps';
import { goOffline } from '../support/goOffline';
import { pressControl, typeText } from '../support/userActions';

/** Takes the server down while Payment shows the card instructions for 19.80. */
async function renderOfflineCardPayment() {
  const app = await renderPayment();
  await pressControl('Card', 'radio');
  await typeText('Reference (optional)', '004417');
  await goOffline(app.server);
  await screen.findByText('Do not charge the card now');
  return app;
}

test('offline, Payment does not prompt to charge the card', async () => {
  await renderOfflineCardPayment();

  expect(screen.queryByText('Charge $19.80 on the terminal')).toBeNull();
});

test('an approved charge is set aside with its order, and finishes the sale later', async () => {
  const { server } = await renderOfflineCardPayment();
  await pressControl('Set aside');
  await pressControl('Keep payment');
  await screen.findByText('Set this order aside?');
  await pressControl('Set aside');
  await screen.findByRole('button', { name: 'Pay $0.00' });

  await server.start();
  await pressControl(/^Held Orders/);
  await pressControl(/\$19\.80, Paid, not finished$/);
  await pressControl('Finish sale, $19.80 paid');
  await pressControl('Confirm payment');

  await screen.findByText('Sale 1001 complete');
  expect(server.listSales()[0].tenders).toEqual([
    { method: 'card', amount: 1_980, reference: '004417' },
  ]);
});

test('Back asks about the charge, and keeps it with the cart', async () => {
  await renderOfflineCardPayment();

  await pressControl('Back');
  await screen.findByText('Was the card charged $19.80?');
  await pressControl('Keep payment');

  expect(await screen.findByRole('button', { name: 'Finish sale, $19.80 paid' })).toBeEnabled();
});

test('Back records nothing when the card was not charged', async () => {
  await renderOfflineCardPayment();

  await pressControl('Back');
  await pressControl('Not charged');

  expect(await screen.findByRole('button', { name: 'Pay $19.80' })).toBeDisabled();
});

test('Set aside is an ordinary hold when no cash was taken', async () => {
  const { server } = await renderPayment();
  await goOffline(server);

  await pressControl('Set aside');
  await pressControl('No cash taken');

  expect(await screen.findByText('Hold this order?')).toBeOnTheScreen();
});

test('offline, a paid order does not say to confirm now', async () => {
  const { server } = await renderPayment({
    arrange: ({ dispatch }) => dispatch(addTender(createCardTender(1_980))),
  });

  await goOffline(server);

  expect(
    await screen.findByText(/^Paid in full\. Confirm once the register is online/),
  ).toBeOnTheScreen();
});
