import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import type { CashCountForm } from '../../hooks/register/useCashCountForm';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, spacing } from '../../theme';
import { formatInteger } from '../../utils/formatCount';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The characters that a tile holds when the grid has six columns instead of four. */
const NARROW_LABEL_MAX_LENGTH = 6;

/** One tile per note or coin. The keypad edits the quantity of the selected tile. */
export function DenominationGrid({ form }: { form: CashCountForm }): ReactElement {
  const locale = useLocale();
  const styles = useStyles();
  const money = useMoney();
  const { isShort, isVeryShort } = useLayout();
  const hasSixColumns =
    isVeryShort &&
    form.denominations.every(
      denomination => money.formatShort(denomination).length <= NARROW_LABEL_MAX_LENGTH,
    );

  return (
    <View role="radiogroup" aria-label="Notes and coins" style={styles.grid}>
      {form.denominations.map(denomination => {
        const quantity = form.count.quantities[denomination] ?? 0;
        const isSelected = denomination === form.count.selectedDenomination;
        const label = money.formatShort(denomination);
        const quantityColor = quantity > 0 ? 'accentText' : 'textSecondary';
        return (
          <View key={denomination} style={[styles.cell, hasSixColumns && styles.narrowCell]}>
            <Touchable
              role="radio"
              aria-label={`${label}, ${quantity} counted`}
              aria-checked={isSelected}
              onPress={() => form.selectDenomination(denomination)}
              style={[
                styles.tile,
                !isShort && styles.tallTile,
                quantity > 0 && styles.countedTile,
                isSelected && styles.selectedTile,
              ]}
            >
              <Text weight="semibold" color={isSelected ? 'onFill' : 'text'} numberOfLines={1}>
                {label}
              </Text>
              <Text weight="medium" color={isSelected ? 'onFill' : quantityColor} numberOfLines={1}>
                × {formatInteger(quantity, locale)}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  narrowCell: { width: '16.66%' },
  tile: {
    alignItems: 'center',
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  tallTile: { paddingVertical: spacing.sm },
  countedTile: { borderColor: colors.accentSurface, backgroundColor: colors.accentSurface },
  selectedTile: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
