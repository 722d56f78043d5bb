import JsBarcode from 'jsbarcode';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../hooks/ui/useTheme';
import { spacing } from '../../theme';
import { Text } from '../ui/Text';

const MODULE_WIDTH = 2;
const BAR_HEIGHT = 48;

/** Returns the modules of `value` in Code 128, where "1" is dark and "0" is light. */
function encodeCode128(value: string): string {
  const output: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(output, value, { format: 'CODE128' });
  return output.encodings.map(({ data }) => data).join('');
}

/** The barcode that ends a printed receipt, above its number. */
export function ReceiptBarcode({ value }: { value: string }): ReactElement {
  const colors = useColors();
  const modules = encodeCode128(value);
  const barsPath = [...modules.matchAll(/1+/g)]
    .map(({ 0: bar, index }) => `M${index} 0h${bar.length}v1h${-bar.length}z`)
    .join('');

  return (
    <View accessible role="img" aria-label={`Receipt number ${value}`} style={styles.container}>
      <View style={[styles.bars, { maxWidth: modules.length * MODULE_WIDTH }]}>
        <Svg
          width="100%"
          height={BAR_HEIGHT}
          viewBox={`0 0 ${modules.length} 1`}
          preserveAspectRatio="none"
        >
          <Path d={barsPath} fill={colors.text} />
        </Svg>
      </View>
      <Text variant="caption" weight="medium" color="textSecondary">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
  bars: { width: '100%' },
});
