import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { typography, type ColorName } from '../../theme';
import { Text } from './Text';

/** A generous average width of a character in an amount, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.62;

interface AmountDisplayProps {
  label?: string;
  /** A formatted amount. */
  amount: string;
  /** Explains the amount, below it. */
  caption?: string;
  size?: 'title' | 'display' | 'displayLarge';
  color?: ColorName;
  align?: 'center' | 'left' | 'right';
  /** The accessible name of an amount that has no visible `label`. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** A large amount that shrinks to stay on one line. In a row it needs a `style` with a width or flex. */
export const AmountDisplay = memo(
  ({
    label,
    amount,
    caption,
    size = 'display',
    color,
    align = 'center',
    'aria-label': ariaLabel = label,
    style,
  }: AmountDisplayProps): ReactElement => {
    const [width, setWidth] = useState(0);
    const fittingFontSize = width > 0 ? width / (amount.length * CHARACTER_WIDTH_EM) : Infinity;
    const fontSize = Math.min(typography[size].fontSize, fittingFontSize);
    const textAlign = align === 'left' ? undefined : align;
    const description = ariaLabel ? `${ariaLabel} ${amount}` : amount;

    return (
      <View
        accessible
        role="group"
        aria-label={caption ? `${description}. ${caption}` : description}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={[styles.container, style]}
      >
        {label !== undefined && (
          <Text
            variant={size === 'title' ? 'caption' : 'body'}
            color="textSecondary"
            align={textAlign}
          >
            {label}
          </Text>
        )}
        <Text
          variant={size}
          color={color}
          align={textAlign}
          numberOfLines={1}
          allowFontScaling={false}
          style={{ fontSize }}
        >
          {amount}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary" align={textAlign}>
            {caption}
          </Text>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', justifyContent: 'center' },
});
