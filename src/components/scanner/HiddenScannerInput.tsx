import { useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useConfig } from '../../hooks/app/useConfig';
import type { ScanHandler } from '../../hooks/scanning/useHardwareScan';
import { KEEP_FOCUS_ON_SUBMIT } from '../../hooks/scanning/useScannableInput';
import { useScanReader } from '../../hooks/scanning/useScanReader';
import { useRestartableTimer } from '../../hooks/ui/useRestartableTimer';

interface HiddenScannerInputProps {
  ref: RefObject<TextInput | null>;
  onScan: ScanHandler;
  onBlur: () => void;
}

/** Receives a scanner's keys while no visible field has the focus. */
export function HiddenScannerInput({ ref, onScan, onBlur }: HiddenScannerInputProps): ReactElement {
  const reader = useScanReader();
  const lastChangeRef = useRef({ inputText: '', text: '' });
  const restartExpiryTimer = useRestartableTimer(
    () => discardText(lastChangeRef.current.inputText),
    useConfig().unterminatedScanExpiryMs,
  );

  function discardText(inputText: string): void {
    reader.consumeText(inputText, '');
    lastChangeRef.current = { inputText, text: '' };
    ref.current?.clear();
  }

  function changeText(inputText: string): void {
    const text = reader.readChange(inputText, lastChangeRef.current.text);
    lastChangeRef.current = { inputText, text };
    restartExpiryTimer();
  }

  function submitText(inputText: string): void {
    // Null for the second Enter of a scanner that ends with CR and LF.
    const extracted = reader.readScan(inputText, () => true);
    discardText(inputText);
    if (extracted) {
      onScan(extracted.scan);
    }
  }

  return (
    <TextInput
      ref={ref}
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
      onBlur={onBlur}
      onChangeText={changeText}
      onSubmitEditing={event => submitText(event.nativeEvent.text)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // A view without area cannot take the focus.
  input: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, padding: 0, opacity: 0 },
});
