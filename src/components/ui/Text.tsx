import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextStyle,
  type TextProps as NativeTextProps,
} from 'react-native';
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
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        variantStyles[variant],
        weight && weightStyles[weight],
        colorStyles[color],
        align && styles[align],
        style,
      ]}
      {...textProps}
    />
  );
}

/** Text is the most frequent element, so each of its styles is created once. */
function createStyles(values: Record<string, string>, property: keyof TextStyle) {
  const entries = Object.entries(values).map(([name, value]) => [name, { [property]: value }]);
  return StyleSheet.create<Record<string, TextStyle>>(Object.fromEntries(entries));
}

const variantStyles = StyleSheet.create(typography);
const weightStyles = createStyles(fonts, 'fontFamily');
const colorStyles = createStyles(colors, 'color');

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
