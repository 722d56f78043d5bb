import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CartLine } from '../../domain/cart/cart';
import { getLineTitle } from '../../domain/cart/describeLine';
import { getListPrice } from '../../domain/cart/priceChange';
import { useMoney } from '../../hooks/app/useMoney';
import type { PriceChangeForm } from '../../hooks/cart/usePriceChangeForm';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing } from '../../theme';
import { AmountDisplay } from '../ui/AmountDisplay';
import { ErrorText } from '../ui/ErrorText';
import { Text } from '../ui/Text';
import { ListPrice } from './ListPrice';

interface NewPriceSummaryProps {
  line: CartLine;
  form: PriceChangeForm;
}

function PriceCaption({ line, form: { entry, unitPrice } }: NewPriceSummaryProps): ReactElement {
  const isPercent = entry.mode !== 'price';
  if (unitPrice === null || (isPercent && entry.value === null)) {
    return (
      <Text variant="caption" color="textSecondary">
        {isPercent ? 'Type the percentage off' : 'Choose or type a price'}
      </Text>
    );
  }
  return (
    <Text variant="caption" color="textSecondary">
      <ListPrice amount={getListPrice(line)} />
      {isPercent && ` · ${entry.value}% off`}
    </Text>
  );
}

/** The new unit price. An error replaces its caption, so that no control moves. */
export function NewPriceSummary({ line, form }: NewPriceSummaryProps): ReactElement {
  const { isShort, isTwoPane } = useLayout();
  const isCompact = isShort && !isTwoPane;
  const align = isCompact ? undefined : 'center';
  const name = (
    <Text weight="medium" align={align} numberOfLines={isCompact ? 1 : 2}>
      {getLineTitle(line)}
    </Text>
  );
  const amount = (
    <AmountDisplay
      aria-label="New price"
      amount={useMoney().format(form.unitPrice ?? line.unitPrice)}
      size={isCompact ? 'title' : 'display'}
      align={isCompact ? 'right' : 'center'}
      color={form.unitPrice === null ? 'textSecondary' : 'accentText'}
      style={isCompact ? styles.rowAmount : styles.columnAmount}
    />
  );
  const caption = form.errorMessage ? (
    <ErrorText message={form.errorMessage} align={align} />
  ) : (
    <PriceCaption line={line} form={form} />
  );

  return isCompact ? (
    <View style={styles.row}>
      <View style={styles.rowText}>
        {name}
        {caption}
      </View>
      {amount}
    </View>
  ) : (
    <View style={styles.column}>
      {name}
      {amount}
      {caption}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowText: { flex: 1 },
  rowAmount: { width: 112 },
  column: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  columnAmount: { alignSelf: 'stretch' },
});
