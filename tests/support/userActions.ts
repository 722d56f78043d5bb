import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sleep } from '../../src/utils/sleep';
import { TEST_CONFIG } from './testStore';

/**
 * Presses the control once it exists and is enabled. The query and the press share one task,
 * because a render between them could unmount the control and lose the press. Like a screen
 * reader's, the press has no position, so it is never part of a double tap.
 */
export function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  return waitFor(() => {
    fireEvent.press(screen.getByRole(role, { name, disabled: false }));
  });
}

/** Like `pressControl`, with a touch at a fixed point and at `timestampMs` on the device's clock. */
export function tapControl(name: string | RegExp, timestampMs: number): Promise<void> {
  return waitFor(() => {
    fireEvent.press(screen.getByRole('button', { name, disabled: false }), {
      nativeEvent: { pageX: 200, pageY: 400, timestamp: timestampMs },
    });
  });
}

/** Presses one keypad key for each character of `digits`. */
export async function pressDigits(digits: string): Promise<void> {
  for (const digit of digits) {
    await pressControl(digit);
  }
}

export function typeText(label: string | RegExp, text: string): Promise<void> {
  return waitFor(() => {
    fireEvent.changeText(screen.getByLabelText(label), text);
  });
}

/** Sends `text` and Enter to a field that is already on the screen, at a scanner's speed. */
export function submitText(label: string | RegExp, text: string): void {
  const field = screen.getByLabelText(label);
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing', { nativeEvent: { text } });
}

/** Types `text`, and presses Enter after a pause, as a person does. */
export async function typeAndSubmit(label: string | RegExp, text: string): Promise<void> {
  await typeText(label, text);
  await sleep(TEST_CONFIG.scanPauseMs);
  fireEvent(screen.getByLabelText(label), 'submitEditing', { nativeEvent: { text } });
}

/** Types `typedText`, and scans `code` into the same field after a pause. */
export async function scanAfterText(
  label: string | RegExp,
  typedText: string,
  code: string,
): Promise<void> {
  await typeText(label, typedText);
  await sleep(TEST_CONFIG.scanPauseMs);
  submitText(label, typedText + code);
}

/** Types `code` and Enter into the hidden input, as a hardware scanner does. */
export function scanBarcode(code: string): void {
  submitText('Barcode scanner input', code);
}

export async function openMenuItem(name: string): Promise<void> {
  await pressControl('Menu');
  await pressControl(name);
}

export async function signInWithPin(pin: string): Promise<void> {
  await pressDigits(pin);
  await pressControl('Sign in');
}

export async function approveWithPin(pin: string): Promise<void> {
  await pressDigits(pin);
  await pressControl('Approve');
}
