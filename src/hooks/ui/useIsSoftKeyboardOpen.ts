import { useKeyboardState } from 'react-native-keyboard-controller';

/** With a scanner connected, iOS reports its low shortcut bar as a visible keyboard. */
const MIN_KEYBOARD_HEIGHT = 120;

export function useIsSoftKeyboardOpen(): boolean {
  return useKeyboardState(state => state.isVisible && state.height >= MIN_KEYBOARD_HEIGHT);
}
