import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the control once it exists and is enabled. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Presses one keypad key for each character of `digits`. */
export async function pressDigits(digits: string): Promise<void> {
  for (const digit of digits) {
    await press(digit);
  }
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Types `text` and Enter into the hidden input, as a hardware scanner does. */
export function scanBarcode(text: string): void {
  const input = screen.getByLabelText('Barcode scanner input');
  fireEvent.changeText(input, text);
  fireEvent(input, 'submitEditing', { nativeEvent: { text } });
}
