import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, Keyboard } from 'react-native';
import { renderComponent } from '../../../tests/support/renderComponent';
import { openSoftKeyboard } from '../../../tests/support/softKeyboard';
import { Button } from './Button';
import { KeypadLayout } from './KeypadLayout';
import { SearchField } from './SearchField';
import { TextField } from './TextField';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

function renderForm(windowSize: typeof PORTRAIT, { hasTextField = true } = {}): void {
  Dimensions.set({ window: { ...windowSize, scale: 2, fontScale: 1 } });
  renderComponent(
    <KeypadLayout
      hasTextField={hasTextField}
      onKeyPress={jest.fn()}
      footer={<Button label="Save" onPress={jest.fn()} />}
    >
      <TextField label="Reason" />
    </KeypadLayout>,
  );
}

function getFocusedFieldOffset(): number | undefined {
  return screen.UNSAFE_getByProps({ keyboardShouldPersistTaps: 'always' }).props.bottomOffset;
}

beforeEach(openSoftKeyboard);

test('the soft keyboard replaces the keypad', () => {
  renderForm(PORTRAIT);

  expect(screen.queryByRole('button', { name: 'Backspace' })).toBeNull();
});

test('in portrait the footer stays above the keyboard, and the field above the footer', () => {
  renderForm(PORTRAIT);

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  expect(getFocusedFieldOffset()).toBe(110);
});

test('in landscape the field takes the space of the footer', () => {
  renderForm(LANDSCAPE);

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  expect(getFocusedFieldOffset()).toBe(24);
});

test('a screen without a text field does not follow the keyboard', () => {
  renderForm(PORTRAIT, { hasTextField: false });

  expect(getFocusedFieldOffset()).toBeUndefined();
});

test('an empty search field offers to hide the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderComponent(<SearchField placeholder="Search" value="" onClear={jest.fn()} />);
  fireEvent(screen.getByLabelText('Search'), 'focus');

  await userEvent.press(screen.getByRole('button', { name: 'Hide keyboard' }));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
