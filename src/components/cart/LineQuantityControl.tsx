import Trash2 from 'lucide-react-native/icons/trash-2';
import WeightIcon from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import type { CartLine } from '../../domain/cart/cart';
import { getLineTitle } from '../../domain/cart/describeLine';
import { formatWeight } from '../../domain/cart/weight';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { cartDialogOpened } from '../../store/slices/cartFeedbackSlice';
import { radii, sizes, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { QuantityStepper } from '../ui/QuantityStepper';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useLineActions } from './useLineActions';

/** The stepper of a line, or the weight of a weighed one. A scale label can only be removed. */
export function LineQuantityControl({ line }: { line: CartLine }): ReactElement {
  const { id: lineId, qty, details } = line;
  const title = getLineTitle(line);
  const styles = useStyles();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const { removeWithUndo, setQty } = useLineActions(lineId);

  if (details?.labelCode) {
    return (
      <IconButton
        icon={Trash2}
        iconSize={sizes.iconSmall}
        color="textSecondary"
        label={`Remove ${title}`}
        onPress={removeWithUndo}
      />
    );
  }
  if (details?.weight) {
    const weightText = formatWeight(details.weight, locale);
    return (
      <Touchable
        aria-label={`Weight of ${title}, ${weightText}`}
        onPress={() => dispatch(cartDialogOpened({ type: 'weight', lineId }))}
        style={styles.weight}
      >
        <Icon icon={WeightIcon} size={sizes.iconSmall} color="textSecondary" />
        <Text weight="semibold">{weightText}</Text>
      </Touchable>
    );
  }
  return (
    <QuantityStepper
      itemId={lineId}
      itemName={title}
      value={qty}
      onDecrement={() => setQty(qty - 1)}
      onIncrement={() => setQty(qty + 1)}
      onValuePress={() => dispatch(cartDialogOpened({ type: 'quantity', lineId }))}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  // As wide as a stepper.
  weight: {
    minWidth: 3 * sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.controlSurface,
  },
}));
