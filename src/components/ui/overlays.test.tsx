import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { renderComponent } from '../../../tests/support/renderComponent';
import { pressControl } from '../../../tests/support/userActions';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Screen } from './Screen';
import { showToast } from './showToast';

function ClearCartScreen() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Screen footer={<Button label="Clear" onPress={() => setIsOpen(true)} />}>
      {isOpen && (
        <ConfirmDialog
          title="Clear the cart?"
          confirmLabel="Clear cart"
          onConfirm={jest.fn()}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Screen>
  );
}

describe('Dialog', () => {
  test('hides the screen behind it from screen readers', async () => {
    renderComponent(<ClearCartScreen />);

    await userEvent.press(screen.getByRole('button', { name: 'Clear' }));

    expect(screen.getByRole('heading', { name: 'Clear the cart?' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Clear' })).toBeNull();
  });

  test('returns to the screen when it is cancelled', async () => {
    renderComponent(<ClearCartScreen />);
    await pressControl('Clear');

    await pressControl('Cancel');

    expect(screen.queryByText('Clear the cart?')).toBeNull();
    expect(screen.getByRole('button', { name: 'Clear' })).toBeOnTheScreen();
  });
});

describe('showToast', () => {
  test('shows the message as an alert', () => {
    renderComponent(<ClearCartScreen />);

    act(() => showToast({ message: 'Order held' }));

    expect(screen.getByRole('alert', { name: 'Order held' })).toBeOnTheScreen();
  });

  test('offers its action only once', async () => {
    const onPress = jest.fn();
    renderComponent(<ClearCartScreen />);
    act(() => showToast({ message: 'Removed Milk', action: { label: 'Undo', onPress } }));

    await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

test('a toast offers no action over a dialog', async () => {
  renderComponent(<ClearCartScreen />);
  act(() => showToast({ message: 'Removed Milk', action: { label: 'Undo', onPress: jest.fn() } }));

  await pressControl('Clear');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
