import { screen } from '@testing-library/react-native';
import {
  CUSTOMER_WITH_140_POINTS,
  CUSTOMER_WITH_60_POINTS,
  FIFTY_POINT_REWARD,
} from '../../dev/fixtures';
import { attachCustomer, redeemReward } from '../../src/store/thunks/customer/loyaltyThunks';
import { goOffline } from '../support/goOffline';
import { addTenDollarProduct } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { REJECTION_MESSAGE, rejectRequests } from '../support/serverFaults';
import { pressControl, scanBarcode, typeAndSubmit, typeText } from '../support/userActions';

const SEARCH_LABEL = 'Name, phone or card number';

/** Opens Customer on a cart of 11.00. */
async function openCustomer({ customer, reward, ...options } = {}) {
  const app = await renderApp({
    ...options,
    arrange(register) {
      addTenDollarProduct(register);
      if (customer) {
        register.dispatch(attachCustomer(customer));
      }
      if (reward) {
        register.dispatch(redeemReward(customer, reward));
      }
    },
  });
  await pressControl(/^Customer/);
  await screen.findByLabelText(SEARCH_LABEL);
  return app;
}

describe('search', () => {
  test('finds a phone number typed without its punctuation', async () => {
    await openCustomer();

    await typeText(SEARCH_LABEL, '5550104477');

    expect(await screen.findByText('(555) 010-4477 · Card 20041')).toBeOnTheScreen();
  });

  test('disables the results of earlier text until the new ones arrive', async () => {
    await openCustomer({ config: { searchDebounceMs: 60_000 } });
    await typeText(SEARCH_LABEL, 'ma');
    await screen.findByRole('button', { name: /^Maya Okafor/, disabled: false });

    await typeText(SEARCH_LABEL, 'marcus');

    expect(screen.getByRole('button', { name: /^Maya Okafor/ })).toBeDisabled();
  });

  test('states the length limit of a search', async () => {
    await openCustomer();

    await typeText(SEARCH_LABEL, 'a'.repeat(101));

    expect(await screen.findByText('Search with at most 100 characters.')).toBeOnTheScreen();
  });

  test('shows the message of a rejected search', async () => {
    const { server } = await openCustomer();
    rejectRequests(server, 'GET', '/customers');

    await typeText(SEARCH_LABEL, 'maya');

    expect(await screen.findByText(REJECTION_MESSAGE)).toBeOnTheScreen();
  });

  test('keeps the cart after a rejected search', async () => {
    const { server } = await openCustomer();
    rejectRequests(server, 'GET', '/customers');
    await typeText(SEARCH_LABEL, 'maya');
    await screen.findByText(REJECTION_MESSAGE);

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Pay $11.00' })).toBeOnTheScreen();
  });
});

describe('cards', () => {
  test('attaches the customer of a scanned card', async () => {
    const { adapters } = await openCustomer();

    scanBarcode(']C020041');

    expect(await screen.findByText('60 more points to $20 off')).toBeOnTheScreen();
    expect(adapters.sound.playedSounds).toEqual(['scan_success']);
  });

  test('attaches the customer of a card entered in the search field', async () => {
    await openCustomer();

    await typeAndSubmit(SEARCH_LABEL, ' 20041 ');

    expect(await screen.findByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
  });

  test('rejects a scan that is only part of a card number', async () => {
    const { adapters } = await openCustomer();

    scanBarcode('2004');

    expect(await screen.findByText('No customer for card 2004')).toBeOnTheScreen();
    expect(adapters.sound.playedSounds).toEqual(['scan_failure']);
  });

  test('explains an unknown card entered in the search field', async () => {
    await openCustomer();

    await typeAndSubmit(SEARCH_LABEL, '77777');

    expect(await screen.findByText('No customer found')).toBeOnTheScreen();
  });
});

describe('rewards', () => {
  test('takes a redeemed reward off the order', async () => {
    await openCustomer({ customer: CUSTOMER_WITH_140_POINTS });

    await pressControl('Redeem $5 off');
    await pressControl('Done');

    expect(await screen.findByRole('button', { name: 'Pay $5.50' })).toBeOnTheScreen();
  });

  test('says how much of a reward would go unused', async () => {
    const customer = { ...CUSTOMER_WITH_140_POINTS, loyaltyPoints: 200 };

    await openCustomer({ customer, serverOptions: { customers: [customer] } });

    expect(await screen.findByText('$10.00 would go unused')).toBeOnTheScreen();
  });

  test('changing the customer removes the reward', async () => {
    await openCustomer({ customer: CUSTOMER_WITH_140_POINTS, reward: FIFTY_POINT_REWARD });
    await typeText(SEARCH_LABEL, 'luis');

    await pressControl(/^Luis Ferreira/);
    await pressControl('Done');

    expect(await screen.findByRole('button', { name: 'Pay $11.00' })).toBeOnTheScreen();
  });

  test('removing the customer removes the reward', async () => {
    await openCustomer({ customer: CUSTOMER_WITH_140_POINTS, reward: FIFTY_POINT_REWARD });

    await pressControl('Remove customer');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Pay $11.00' })).toBeOnTheScreen();
  });

  test('a reward that is no longer affordable leaves the cart with a message', async () => {
    const customer = CUSTOMER_WITH_60_POINTS;
    const { server } = await openCustomer({ customer, reward: FIFTY_POINT_REWARD });
    await screen.findByLabelText('60 points');

    server.updateCustomer(customer.id, { loyaltyPoints: 10 });

    expect(
      await screen.findByText('Luis Ferreira no longer has enough points, so $5 off was removed.'),
    ).toBeOnTheScreen();
  });
});

describe('points', () => {
  test('shows the message of a rejected customer record beside the name', async () => {
    const { server, restart } = await openCustomer({ customer: CUSTOMER_WITH_140_POINTS });
    rejectRequests(server, 'GET', '/customers/:id');
    await restart();

    await pressControl(/^Customer/);

    expect(await screen.findByText(REJECTION_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
  });

  test('shows the name of the attached customer after an offline launch', async () => {
    const customer = CUSTOMER_WITH_140_POINTS;
    const { server, restart } = await openCustomer({ customer });
    await server.stop();
    await restart();
    await goOffline(server);

    await pressControl(/^Customer/);

    await screen.findByText('Points will load when it is back.');
    expect(screen.getByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
  });
});
