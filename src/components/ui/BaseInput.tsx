import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, MAX_FONT_SCALE } from '../../theme';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An unframed input that fills a row. Its parent draws the border and the focus ring. */
export function BaseInput({ style, ...inputProps }: BaseInputProps): ReactElement {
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

const styles = StyleSheet.create({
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
});
