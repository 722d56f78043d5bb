import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CartLine } from '../../domain/cart/cart';
import { getLineTitle } from '../../domain/cart/describeLine';
import { getGroupTotal } from '../../domain/cart/lineGroups';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { selectDeposit } from '../../store/selectors/lineSelectors';
import { spacing } from '../../theme';
import { ListPrice } from '../priceChange/ListPrice';
import { PriceChangeReason } from '../priceChange/PriceChangeReason';
import { Text } from '../ui/Text';
import { WarningText } from '../ui/WarningText';
import { describeLinePrice } from './describeLinePrice';
import { selectLineWarning } from './getLineWarning';
import { LineQuantityControl } from './LineQuantityControl';
import { LineTextArea } from './LineTextArea';
import { useLineActions } from './useLineActions';

/** A longer total, from "$1,000.00", moves above the stepper and leaves its width to the name. */
const MAX_INLINE_TOTAL_LENGTH = 8;

interface CartLineRowProps {
  line: CartLine;
  /** Keeps every line at the same height, with a warning in place of the unit price. */
  isCompact?: boolean;
  /** Makes the name and the price a button. */
  onPress?: () => void;
}

export function CartLineRow({ line, isCompact = false, onPress }: CartLineRowProps): ReactElement {
  const money = useMoney();
  const locale = useLocale();
  const { removeWithUndo } = useLineActions(line.id);
  const warning = useAppSelector(state => selectLineWarning(state, line));
  const deposit = useAppSelector(state => selectDeposit(state, line.id));
  const priceChange = line.details?.priceChange;
  const total = money.format(getGroupTotal({ line, deposit }));
  const isStacked = !isCompact && total.length > MAX_INLINE_TOTAL_LENGTH;

  return (
    <View style={styles.row}>
      <LineTextArea onPress={onPress} onRemove={removeWithUndo}>
        <Text weight="medium" numberOfLines={isCompact ? 1 : 2}>
          {getLineTitle(line)}
        </Text>
        {(!isCompact || warning === null) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {priceChange && (
              <>
                <ListPrice amount={priceChange.listPrice} />{' '}
              </>
            )}
            {describeLinePrice(line, locale)}
            {isCompact && deposit && ' + deposit'}
          </Text>
        )}
        {!isCompact && deposit && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            + {deposit.nameSnapshot} {money.format(deposit.unitPrice)}
          </Text>
        )}
        {!isCompact && priceChange && <PriceChangeReason reason={priceChange.reason} />}
        {warning !== null && <WarningText icon={TriangleAlert} message={warning} />}
      </LineTextArea>
      <View style={isStacked ? styles.stacked : styles.inline}>
        <LineQuantityControl line={line} />
        <Text weight="semibold" align="right" style={styles.total}>
          {total}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },

  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 2 },
  total: { minWidth: 58 },
});
