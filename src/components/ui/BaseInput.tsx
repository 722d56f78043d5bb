import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { TextInput } from 'react-native';
import {
  useScannableInput,
  type ScannableInputProps,
} from '../../hooks/scanning/useScannableInput';
import { useReportInput } from '../../hooks/ui/useReportInput';
import { createStyleHook, useColors } from '../../hooks/ui/useTheme';
import { fonts, MAX_FONT_SCALE } from '../../theme';

export interface BaseInputProps extends ScannableInputProps {
  ref?: Ref<TextInput>;
}

/**
 * An unframed input that fills a row. Its parent draws the border and the focus ring. A hardware
 * scan is taken out of its `value`, and goes to the screen's `useHardwareScan` handler.
 */
export function BaseInput({ ref, style, ...props }: BaseInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const reportInput = useReportInput();
  const inputRef = useRef<TextInput>(null);
  const inputProps = useScannableInput(inputRef, props);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  return (
    <TextInput
      ref={inputRef}
      autoCapitalize="none"
      autoCorrect={false}
      disableFullscreenUI
      onChange={reportInput}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    color: colors.text,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
