import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { getConfirmButton, renderPayment, renderWithOrder } from '../support/checkoutSteps';
import { renderApp } from '../support/renderApp';
import { STALL_FAULT } from '../support/serverFaults';
import { openMenuItem, pressControl } from '../support/userActions';

// Jest resolves React Native for iOS, which has no Back button.
jest.mock('react-native/Libraries/Utilities/Platform', () =>
  jest.requireActual('react-native/Libraries/Utilities/Platform.android'),
);
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress', { timeStamp: performance.now() }));
}

test('Back closes a dialog and leaves its screen open', async () => {
  await renderWithOrder();
  await pressControl(/^Cart/);
  await pressControl('Clear');
  await screen.findByText('Clear the cart?');

  pressBackButton();

  await waitFor(() => expect(screen.queryByText('Clear the cart?')).toBeNull());
  expect(screen.getByRole('heading', { name: 'Cart' })).toBeOnTheScreen();
});

test('Back closes the menu', async () => {
  await renderApp();
  await pressControl('Menu');

  pressBackButton();

  await waitFor(() => expect(screen.queryByLabelText('Register menu')).toBeNull());
});

test('Back cancels a manager approval', async () => {
  await renderApp();
  await openMenuItem('Settings');
  await screen.findByText('Manager approval');

  pressBackButton();

  expect(await screen.findByRole('heading', { name: 'Sell' })).toBeOnTheScreen();
});

test('Back returns from Payment to Sell', async () => {
  await renderPayment();

  pressBackButton();

  expect(await screen.findByRole('button', { name: 'Pay $19.80' })).toBeOnTheScreen();
});

test('Back does not leave a payment that is being sent', async () => {
  const { server } = await renderPayment();
  server.addFault({ method: 'POST', path: '/sales', fault: STALL_FAULT });
  await pressControl('Confirm payment');
  await waitFor(() => expect(getConfirmButton()).toBeBusy());

  pressBackButton();

  expect(getConfirmButton()).toBeBusy();
});
