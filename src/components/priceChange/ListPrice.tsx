import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Cents } from '../../domain/money/money';
import { useMoney } from '../../hooks/app/useMoney';
import { Text } from '../ui/Text';

/** A replaced price, struck through. It is nested in a caption. */
export function ListPrice({ amount }: { amount: Cents }): ReactElement {
  const price = useMoney().format(amount);
  return (
    <Text variant="caption" color="textSecondary" style={styles.price}>
      {price}
    </Text>
  );
}

const styles = StyleSheet.create({
  price: { textDecorationLine: 'line-through' },
});
