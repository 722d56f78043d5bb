import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { Text } from './Text';

const VARIANTS = {
  regular: {
    textVariant: 'body',
    labelColor: 'textSecondary',
    labelWeight: 'regular',
    valueWeight: 'medium',
  },
  emphasized: {
    textVariant: 'subheading',
    labelColor: 'text',
    labelWeight: 'medium',
    valueWeight: 'medium',
  },
  strong: {
    textVariant: 'subheading',
    labelColor: 'text',
    labelWeight: 'semibold',
    valueWeight: 'semibold',
  },
} as const;

interface SummaryRowProps {
  label: string;
  value: string;
  variant?: keyof typeof VARIANTS;
  valueColor?: ColorName;
}

/** A label and its value, which screen readers read as one item. */
export const SummaryRow = memo(
  ({ label, value, variant = 'regular', valueColor }: SummaryRowProps): ReactElement => {
    const { textVariant, labelColor, labelWeight, valueWeight } = VARIANTS[variant];
    return (
      <View accessible role="group" aria-label={`${label} ${value}`} style={styles.row}>
        <Text
          variant={textVariant}
          weight={labelWeight}
          color={labelColor}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
        <Text
          variant={textVariant}
          weight={valueWeight}
          color={valueColor}
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: '70%' },
});
