import { screen } from '@testing-library/react-native';
import { TEN_PERCENT_RULE } from '../../dev/fixtures';
import { selectPricingRules } from '../../src/store/slices/catalogSlice';
import { renderPayment, renderWithOrder } from '../support/checkoutSteps';
import { holdOnServer, recallServerOrder } from '../support/registerActions';
import { pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

async function renderChangedCardPayment() {
  const app = await renderPayment();
  await pressControl('Card', 'radio');
  app.server.updateRule(TEN_PERCENT_RULE.id, { value: 20 });
  await screen.findByText('The total changed');
  return app;
}

test('a rule that changes during a card payment blocks it with both totals and the cause', async () => {
  await renderChangedCardPayment();

  expect(screen.getByLabelText('Was $19.80')).toBeOnTheScreen();
  expect(screen.getByLabelText('Now $17.60')).toBeOnTheScreen();
  expect(await screen.findByText('The store changed Member 10%.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm payment' })).toBeNull();
});

test('the new total is recorded once it is acknowledged', async () => {
  const { server } = await renderChangedCardPayment();

  await pressControl('Use new total');
  await pressControl('Confirm payment');

  await screen.findByText('Sale 1001 complete');
  expect(server.listSales()[0].tenders).toEqual([{ method: 'card', amount: 1_760 }]);
});

test('a restart does not acknowledge the new total', async () => {
  const { restart } = await renderChangedCardPayment();

  await restart();
  await pressControl('Pay $17.60');

  expect(await screen.findByLabelText('Was $19.80')).toBeOnTheScreen();
});

test('an order whose rule changed while it was held needs the acknowledgement', async () => {
  await renderWithOrder({
    async arrange(register, { server }) {
      await holdOnServer(register, 'Table 4');
      server.updateRule(TEN_PERCENT_RULE.id, { value: 20 });
      await waitUntil(() =>
        selectPricingRules(register.getState()).some(
          ({ id, value }) => id === TEN_PERCENT_RULE.id && value === 20,
        ),
      );
      await recallServerOrder(register, server);
    },
  });

  await pressControl('Pay $17.60');

  expect(await screen.findByLabelText('Was $19.80')).toBeOnTheScreen();
});
