import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import {
  useAttachedCustomer,
  type AttachedCustomer,
} from '../../hooks/customer/useAttachedCustomer';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { selectIsLocked } from '../../store/slices/authSlice';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import type { Locale } from '../../utils/locale';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CustomerStripProps {
  trailing?: ReactNode;
  /** Makes the strip a button, in which case `trailing` must not contain another. */
  onPress?: () => void;
}

function describeLoyalty(
  { customer, affordableRewards, redeemedReward }: AttachedCustomer,
  locale: Locale,
): string {
  const points = customer
    ? formatCount(customer.loyaltyPoints, 'point', locale)
    : 'Points not loaded';
  if (redeemedReward) {
    return `${points} · ${redeemedReward.name} redeemed`;
  }
  return affordableRewards.length > 0
    ? `${points} · ${formatCount(affordableRewards.length, 'reward')} ready`
    : points;
}

/** The cart's customer with their points. Renders nothing without one. */
export function CustomerStrip({ trailing, onPress }: CustomerStripProps): ReactElement | null {
  const styles = useStyles();
  const locale = useLocale();
  const isLocked = useAppSelector(selectIsLocked);
  const attachedCustomer = useAttachedCustomer();
  if (attachedCustomer === null) {
    return null;
  }
  const content = (
    <>
      <Avatar variant="solid" name={attachedCustomer.name} />
      <View style={styles.text}>
        <Text weight="semibold" color="accentText" numberOfLines={1}>
          {attachedCustomer.name}
        </Text>
        <Text variant="caption" color="accentText" numberOfLines={1}>
          {describeLoyalty(attachedCustomer, locale)}
        </Text>
      </View>
      {trailing ?? (onPress && !isLocked && <Icon icon={ChevronRight} color="accentText" />)}
    </>
  );
  return onPress && !isLocked ? (
    <Touchable onPress={onPress} style={styles.strip}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.strip}>{content}</View>
  );
}

const useStyles = createStyleHook(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.accentSurface,
  },
  text: { flex: 1 },
}));
