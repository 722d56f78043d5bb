import type { LucideIcon } from 'lucide-react-native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { heldCartsApi } from '../../api/heldCartsApi';
import { hasContent } from '../../domain/cart/localCart';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useOpenOrderScreen } from '../../hooks/cart/useOpenOrderScreen';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { selectHeldOrders } from '../../store/selectors/heldOrderSelectors';
import { selectIsLocked } from '../../store/slices/authSlice';
import { cartDialogOpened } from '../../store/slices/cartFeedbackSlice';
import { selectCart } from '../../store/slices/cartsSlice';
import { radii, sizes, spacing } from '../../theme';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** In a narrower window or a side column, "Discount/Fees" is wider than a quarter of the row. */
const FULL_LABEL_MIN_WIDTH = 390;

interface ActionButtonProps {
  label: string;
  /** Shown in place of `label`, which stays the accessible name. */
  shortLabel?: string;
  icon: LucideIcon;
  onPress: () => void;
  count?: number;
  /** Tints the button, to show that the cart has a customer or a rule. */
  isInUse?: boolean;
  disabled?: boolean;
}

function ActionButton({
  label,
  shortLabel,
  icon,
  onPress,
  count = 0,
  isInUse,
  disabled,
}: ActionButtonProps): ReactElement {
  const styles = useStyles();
  const color = isInUse ? 'accentText' : 'text';
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count}` : label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isInUse && styles.inUse, disabled && styles.disabled]}
    >
      <Icon icon={icon} color={color} />
      <Text
        variant="small"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
      >
        {shortLabel ?? label}
      </Text>
      {count > 0 && <CountBadge size="small" count={count} style={styles.count} />}
    </Touchable>
  );
}

export const CartActions = memo((): ReactElement => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { width, isPhoneLandscape } = useLayout();
  const openScreen = useOpenOrderScreen();
  const hasCustomer = useAppSelector(state => Boolean(selectCart(state).customerId));
  const hasRules = useAppSelector(state => selectCart(state).appliedRuleIds.length > 0);
  const isLocked = useAppSelector(selectIsLocked);
  const canHold = useAppSelector(state => hasContent(selectCart(state)));
  const heldOrderCount = useAppSelector(state => selectHeldOrders(state).length);
  heldCartsApi.endpoints.listHeldCarts.useQuerySubscription();

  return (
    <View style={styles.row}>
      <ActionButton
        label="Customer"
        icon={UserRound}
        isInUse={hasCustomer}
        disabled={isLocked}
        onPress={() => openScreen('Customer')}
      />
      <ActionButton
        label="Discount/Fees"
        shortLabel={isPhoneLandscape || width < FULL_LABEL_MIN_WIDTH ? 'Discount' : undefined}
        icon={BadgePercent}
        isInUse={hasRules}
        disabled={isLocked}
        onPress={() => openScreen('Discounts')}
      />
      <ActionButton
        label="Hold"
        icon={CirclePause}
        disabled={!canHold}
        onPress={() => dispatch(cartDialogOpened({ type: 'hold' }))}
      />
      <ActionButton
        label="Held Orders"
        icon={ListOrdered}
        count={heldOrderCount}
        disabled={isLocked}
        onPress={() => openScreen('HeldOrders')}
      />
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', flexGrow: 1, gap: 6 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,

    borderRadius: radii.control,
    backgroundColor: colors.controlSurface,
  },
  inUse: { backgroundColor: colors.accentSurface },
  disabled: { opacity: 0.5 },
  count: { position: 'absolute', top: spacing.xs, left: '50%', marginLeft: 14 },
}));
