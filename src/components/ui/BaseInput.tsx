import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyleHook, useColors } from '../../hooks/ui/useTheme';
import { fonts, MAX_FONT_SCALE } from '../../theme';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An unframed input that fills a row. Its parent draws the border and the focus ring. */
export function BaseInput({ style, ...inputProps }: BaseInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      disableFullscreenUI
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
