import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderComponent } from '../../../tests/support/renderComponent';
import { Button } from './Button';
import { Keypad } from './Keypad';
import { PinDots } from './PinDots';
import { TextField } from './TextField';
import { ToggleRow } from './ToggleRow';

afterEach(() => jest.restoreAllMocks());

describe('Button', () => {
  test('ignores a press while busy', async () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Pay" busy onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Pay' }));

    expect(onPress).not.toHaveBeenCalled();
  });

  test('cannot take the keyboard focus from the scanner', () => {
    renderComponent(<Button label="Pay" amount="$32.80" onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Pay $32.80' })).toHaveProp('focusable', false);
  });

  test("responds to Android's activate action", () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const onPress = jest.fn();
    renderComponent(<Button label="Pay" onPress={onPress} />);

    fireEvent(screen.getByRole('button', { name: 'Pay' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('Keypad', () => {
  test('reports the pressed key', async () => {
    const onKeyPress = jest.fn();
    renderComponent(<Keypad variant="money" onKeyPress={onKeyPress} />);

    await userEvent.press(screen.getByRole('button', { name: '00' }));

    expect(onKeyPress.mock.calls).toEqual([['00']]);
  });

  test('gives haptic feedback for a press', async () => {
    const { adapters } = renderComponent(<Keypad variant="pin" onKeyPress={jest.fn()} />);

    await userEvent.press(screen.getByRole('button', { name: 'Backspace' }));

    expect(adapters.haptics.triggeredHaptics).toEqual(['tap']);
  });
});

test('PinDots tells screen readers how many digits are entered', () => {
  renderComponent(<PinDots length={5} rejectionCount={1} />);

  expect(screen.getByRole('img', { name: '5 digits entered' })).toBeOnTheScreen();
});

test('TextField reveals a password on request', async () => {
  renderComponent(<TextField label="Password" secureTextEntry />);

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('ToggleRow reports the opposite of its value', async () => {
  const onValueChange = jest.fn();
  renderComponent(<ToggleRow title="Happy hour" value onValueChange={onValueChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Happy hour', checked: true }));

  expect(onValueChange.mock.calls).toEqual([[false]]);
});
