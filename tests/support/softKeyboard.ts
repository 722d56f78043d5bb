import { useKeyboardState } from 'react-native-keyboard-controller';
import { addCleanup } from './testStore';

/** Call before rendering. Reports the soft keyboard as open for the rest of the test. */
export function openSoftKeyboard(): void {
  const mock = jest.mocked(useKeyboardState);
  const original = mock.getMockImplementation();
  mock.mockImplementation(selector => selector({ isVisible: true, height: 200 }));
  addCleanup(() => mock.mockImplementation(original));
}
