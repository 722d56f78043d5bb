import { screen } from '@testing-library/react-native';
import { CASHIER, MANAGER, TEN_DOLLAR_PRODUCT, TEN_PERCENT_RULE } from '../../dev/fixtures';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import { goOffline } from '../support/goOffline';
import { addTenDollarProduct } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { REJECTION_MESSAGE, rejectRequests } from '../support/serverFaults';
import { approveWithPin, pressControl, scanBarcode } from '../support/userActions';

/** Opens Discount/Fees on a cart of 11.00. */
async function openDiscounts({ arrange, ...options } = {}) {
  const app = await renderApp({
    ...options,
    arrange(register) {
      addTenDollarProduct(register);
      return arrange?.(register);
    },
  });
  await pressControl(/^Discount\/Fees/);
  await screen.findByRole('heading', { name: 'Discount/Fees' });
  return app;
}

async function approveStaffDiscount(pin) {
  await pressControl('Staff 25%', 'switch');
  await approveWithPin(pin);
}

test('lists the active rules only', async () => {
  await openDiscounts();

  const names = screen.getAllByRole('switch').map(row => row.props.accessibilityLabel);

  expect(names).toEqual(['Member 10%', 'Happy hour', 'Staff 25%', 'Local delivery', 'Service fee']);
});

test('updates the total as rules are turned on and off', async () => {
  await openDiscounts();

  await pressControl('Member 10%', 'switch');
  await pressControl('Local delivery', 'switch');
  await screen.findByLabelText('Total $14.40');
  await pressControl('Member 10%', 'switch');

  expect(await screen.findByLabelText('Total $15.50')).toBeOnTheScreen();
});

test('a withdrawn rule leaves the cart with a message', async () => {
  const { server } = await openDiscounts();
  await pressControl('Member 10%', 'switch');

  server.updateRule(TEN_PERCENT_RULE.id, { active: false });

  await screen.findByText('Member 10% is no longer offered and was removed.');
  expect(screen.getByLabelText('Total $11.00')).toBeOnTheScreen();
});

test('adds a scanned product beside the cart', async () => {
  await openDiscounts({ device: 'tablet' });

  scanBarcode(TEN_DOLLAR_PRODUCT.barcode[0]);

  expect(await screen.findByRole('button', { name: 'Pay $22.00' })).toBeOnTheScreen();
});

describe('a manager-only discount', () => {
  test('applies after the right manager PIN', async () => {
    await openDiscounts();

    await approveStaffDiscount(MANAGER.pin);

    expect(await screen.findByLabelText('Total $8.25')).toBeOnTheScreen();
  });

  test('needs no PIN from a signed-in manager', async () => {
    await openDiscounts({ login: MANAGER });

    await pressControl('Staff 25%', 'switch');

    expect(await screen.findByLabelText('Total $8.25')).toBeOnTheScreen();
  });

  test('counts a wrong PIN toward the lockout without signing the cashier out', async () => {
    await openDiscounts({
      async arrange(register) {
        for (const pin of ['0001', '0002', '0003', '0004']) {
          await register.dispatch(signIn({ pin }));
        }
      },
    });

    await approveStaffDiscount(CASHIER.pin);

    await screen.findByText('Too many tries');
    await pressControl('Cancel');
    await pressControl('Done');
    expect(await screen.findByRole('button', { name: 'Pay $11.00' })).toBeEnabled();
  });

  test('shows the message of a rejected approval and keeps the cart', async () => {
    const { server } = await openDiscounts({ login: MANAGER });
    rejectRequests(server, 'POST', '/approvals');

    await pressControl('Staff 25%', 'switch');

    expect(await screen.findByText(REJECTION_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Total $11.00')).toBeOnTheScreen();
  });

  test('is the only rule that cannot be turned on offline', async () => {
    const { server } = await openDiscounts();

    await goOffline(server);

    await screen.findByRole('switch', { name: 'Staff 25%', disabled: true });
    expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(1);
  });
});
