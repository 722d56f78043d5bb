import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, fonts, MAX_FONT_SCALE, typography, type ColorName } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof fonts;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const appearance = {
    ...typography[variant],
    ...(weight && { fontFamily: fonts[weight] }),
    color: colors[color],
    textAlign: align,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, appearance, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
});
