import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
} from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import {
  HardwareScannerContext,
  type HardwareScanner,
  type ScanHandler,
} from '../../hooks/scanning/useHardwareScan';
import { selectIsForeground } from '../../store/slices/appSlice';
import { findProductsByBarcode } from '../../store/thunks/catalog/catalogThunks';
import { findLabeledProduct } from '../../store/thunks/scanning/scaleLabelThunks';
import { signalScan } from '../../store/thunks/scanning/scanThunks';
import type { AppDispatch } from '../../store/types';
import { removeItem } from '../../utils/removeItem';
import { HiddenScannerInput } from './HiddenScannerInput';

/**
 * A move of the focus reports its blur and then its focus, both before the next frame. That frame
 * therefore sees which field has it, however slow the device is.
 */
function restoreFocusAfterBlur(scanner: HardwareScanner): void {
  requestAnimationFrame(scanner.restoreFocus);
}

function createHardwareScanner(
  inputRef: RefObject<TextInput | null>,
  dispatch: AppDispatch,
): HardwareScanner {
  const handlers: ScanHandler[] = [];
  // Not React state, which a slow render would leave behind the events.
  const focusedFieldIds = new Set<string>();

  const scanner: HardwareScanner = {
    addHandler(handler) {
      handlers.push(handler);
      return () => removeItem(handlers, handler);
    },
    hasHandler: () => handlers.length > 0,
    submitScan(scan) {
      const handler = handlers.at(-1) ?? (() => dispatch(signalScan(false)));
      handler(scan);
    },
    isKnownCode: text =>
      dispatch(findProductsByBarcode(text)).length > 0 ||
      Boolean(dispatch(findLabeledProduct(text))?.ok),
    setFieldFocus(fieldId, isFocused) {
      if (isFocused) {
        focusedFieldIds.add(fieldId);
      } else if (focusedFieldIds.delete(fieldId)) {
        restoreFocusAfterBlur(scanner);
      }
    },
    restoreFocus() {
      const input = inputRef.current;
      if (input && !input.isFocused() && focusedFieldIds.size === 0) {
        // Android leaves the soft keyboard open when the focus only moves to another input.
        Keyboard.dismiss();
        input.focus();
      }
    },
  };
  return scanner;
}

/**
 * Bluetooth and USB scanners type like keyboards. One hidden input outlives every screen and
 * dialog, so that a scan during a transition is not lost.
 */
export function HardwareScannerProvider({ children }: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const inputRef = useRef<TextInput>(null);
  const [scanner] = useState(() => createHardwareScanner(inputRef, dispatch));

  useEffect(() => {
    if (isForeground) {
      // React Native ignores focus() while it believes that the input still has the focus.
      inputRef.current?.blur();
      scanner.restoreFocus();
    }
  }, [isForeground, scanner]);

  return (
    <HardwareScannerContext value={scanner}>
      {children}
      <HiddenScannerInput
        ref={inputRef}
        onScan={scanner.submitScan}
        onBlur={() => restoreFocusAfterBlur(scanner)}
      />
    </HardwareScannerContext>
  );
}
