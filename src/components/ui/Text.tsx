import { memo, type ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useColors } from '../../hooks/ui/useTheme';
import { fonts, MAX_FONT_SCALE, typography, type ColorName } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof fonts;
  color?: ColorName;
  align?: 'center' | 'right';
}

export const Text = memo(
  ({
    variant = 'body',
    weight,
    color = 'text',
    align,
    style,
    ...textProps
  }: TextProps): ReactElement => {
    const textStyle: TextStyle = {
      ...typography[variant],
      ...(weight && { fontFamily: fonts[weight] }),
      color: useColors()[color],
      textAlign: align,
      includeFontPadding: false,
    };
    return (
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[textStyle, style]}
        {...textProps}
      />
    );
  },
);
