import { useContext, useEffect, useId, useLayoutEffect, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { useIsScreenFocused } from '../app/useIsScreenFocused';
import { HardwareScannerContext } from './useHardwareScan';
import { useScanReader } from './useScanReader';

export interface ScannableInputProps extends Omit<TextInputProps, 'defaultValue'> {
  /** Which text counts as a scan on Enter even if it was typed. */
  isTypedCode?: (text: string) => boolean;
  /** Called after a scan is taken out of the text, before it goes to the screen's handler. */
  onScan?: () => void;
}

/** For an input that receives scans: by default Enter blurs it, and the next scan is lost. */
export const KEEP_FOCUS_ON_SUBMIT = {
  submitBehavior: 'submit',
  blurOnSubmit: false,
} as const satisfies TextInputProps;

/** Keeps the hidden input from taking the focus while the field has it, on a focused screen. */
function useFocusReport(
  inputRef: RefObject<TextInput | null>,
  { autoFocus = false, onFocus, onBlur }: TextInputProps,
): TextInputProps {
  const scanner = useContext(HardwareScannerContext);
  const fieldId = useId();
  const isScreenFocused = useIsScreenFocused();
  const [isAutoFocused] = useState(autoFocus);

  // A phone applies `autoFocus` only once the screen is attached, so it is reported in advance.
  useLayoutEffect(
    () => scanner?.setFieldFocus(fieldId, isAutoFocused),
    [fieldId, isAutoFocused, scanner],
  );

  // A field that is covered or removed gets no blur event.
  useEffect(() => {
    if (!isScreenFocused) {
      inputRef.current?.blur();
      return undefined;
    }
    return () => {
      scanner?.setFieldFocus(fieldId, false);
      scanner?.restoreFocus();
    };
  }, [fieldId, inputRef, isScreenFocused, scanner]);

  return {
    onFocus(event) {
      scanner?.setFieldFocus(fieldId, true);
      onFocus?.(event);
    },
    onBlur(event) {
      scanner?.setFieldFocus(fieldId, false);
      onBlur?.(event);
    },
  };
}

/** Returns the props of a controlled TextInput that passes scans on and keeps what was typed. */
export function useScannableInput(
  inputRef: RefObject<TextInput | null>,
  { isTypedCode, onScan, maxLength, ...props }: ScannableInputProps,
): TextInputProps {
  const { value = '', onChangeText } = props;
  const scanner = useContext(HardwareScannerContext);
  const focusHandlers = useFocusReport(inputRef, props);
  // Rewriting the input while keys arrive would cut a scan, so `maxLength` waits for a pause.
  const [pending, setPending] = useState<{ inputText: string; value: string } | null>(null);
  const reader = useScanReader(() => setPending(null));

  return {
    ...props,
    ...focusHandlers,
    ...KEEP_FOCUS_ON_SUBMIT,
    // Where `submitBehavior` is not supported, a multiline input submits on Enter only with this.
    blurOnSubmit: Boolean(props.multiline),
    value: pending?.value === value ? pending.inputText : props.value,
    onChangeText(inputText) {
      const nextValue = reader.readChange(inputText, value).slice(0, maxLength);
      setPending(nextValue === inputText ? null : { inputText, value: nextValue });
      onChangeText?.(nextValue);
    },
    onSubmitEditing(event) {
      const inputText = event.nativeEvent.text;
      // A password manager fills a field as fast as a scanner.
      const canScan = scanner?.hasHandler() && !props.secureTextEntry;
      const extracted = canScan ? reader.readScan(inputText, isTypedCode) : null;
      if (extracted) {
        reader.consumeText(inputText, extracted.typedText);
        setPending(null);
        onChangeText?.(extracted.typedText.slice(0, maxLength));
        onScan?.();
        scanner?.submitScan(extracted.scan);
        return;
      }
      if (props.submitBehavior !== 'submit') {
        inputRef.current?.blur();
      }
      props.onSubmitEditing?.(event);
    },
  };
}
