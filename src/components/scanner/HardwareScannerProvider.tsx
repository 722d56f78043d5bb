import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { createScanBuffer } from '../../domain/scanning/scanBuffer';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import {
  HardwareScannerContext,
  type HardwareScanner,
  type ScanHandler,
} from '../../hooks/scanning/useHardwareScan';
import { selectIsForeground } from '../../store/slices/appSlice';
import { signalScan } from '../../store/thunks/scanThunks';
import { KEEP_FOCUS_ON_SUBMIT } from './keepFocusOnSubmit';

/** Lets a tapped text field report its focus before the hidden input would take it back. */
const REFOCUS_DELAY_MS = 50;

function focusInput(input: TextInput | null): void {
  if (input && !input.isFocused()) {
    // Android leaves the soft keyboard open when the focus only moves to another input.
    Keyboard.dismiss();
    input.focus();
  }
}

/**
 * Bluetooth and USB scanners type like keyboards. One hidden input outlives every screen and
 * dialog, so that a scan during a transition is not lost.
 */
export function HardwareScannerProvider({ children }: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const inputRef = useRef<TextInput>(null);
  const handlersRef = useRef<ScanHandler[]>([]);
  const [scanBuffer] = useState(createScanBuffer);
  const [focusedFieldCount, setFocusedFieldCount] = useState(0);
  const [blurCount, setBlurCount] = useState(0);
  const shouldHoldFocusRef = useRef(false);

  const scanner = useMemo<HardwareScanner>(
    () => ({
      addHandler(handler) {
        handlersRef.current.push(handler);
        return () => {
          handlersRef.current = handlersRef.current.filter(other => other !== handler);
        };
      },
      releaseFocus() {
        setFocusedFieldCount(count => count + 1);
        return () => setFocusedFieldCount(count => count - 1);
      },
      restoreFocus() {
        if (shouldHoldFocusRef.current) {
          focusInput(inputRef.current);
        }
      },
    }),
    [],
  );

  useEffect(() => {
    shouldHoldFocusRef.current = focusedFieldCount === 0 && isForeground;
    if (!shouldHoldFocusRef.current) {
      // React Native ignores focus() while it believes that the input still has the focus.
      inputRef.current?.blur();
      return undefined;
    }
    const timer = setTimeout(() => focusInput(inputRef.current), REFOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [blurCount, focusedFieldCount, isForeground]);

  function submitScan(text: string): void {
    const scan = scanBuffer.consumeScan(text);
    inputRef.current?.clear();
    const handler = handlersRef.current.at(-1) ?? (() => dispatch(signalScan(false)));
    // A scanner that ends with CR and LF submits twice.
    if (scan !== '') {
      handler(scan);
    }
  }

  return (
    <HardwareScannerContext value={scanner}>
      {children}
      <TextInput
        ref={inputRef}
        aria-label="Barcode scanner input"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        caretHidden
        contextMenuHidden
        disableFullscreenUI
        // Otherwise an iPad shows its shortcut bar for as long as the input has the focus.
        disableKeyboardShortcuts
        showSoftInputOnFocus={false}
        {...KEEP_FOCUS_ON_SUBMIT}
        onBlur={() => setBlurCount(count => count + 1)}
        onChangeText={scanBuffer.noteChange}
        onSubmitEditing={event => submitScan(event.nativeEvent.text)}
        style={styles.input}
      />
    </HardwareScannerContext>
  );
}

const styles = StyleSheet.create({
  // A view without area cannot take the focus.
  input: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, padding: 0, opacity: 0 },
});
