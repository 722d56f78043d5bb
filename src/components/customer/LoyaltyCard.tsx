import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Customer } from '../../domain/customer/customer';
import { getRewardProgress } from '../../domain/customer/loyalty';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import type { AttachedCustomer } from '../../hooks/customer/useAttachedCustomer';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { selectLoyaltyRewards } from '../../store/slices/catalogSlice';
import { radii, spacing } from '../../theme';
import { formatCount, formatInteger } from '../../utils/formatCount';
import { BrandPattern } from '../ui/BrandPattern';
import { Text } from '../ui/Text';
import { formatPhoneAndCard } from './formatPhoneAndCard';

function RewardProgressBar({ customer }: { customer: Customer }): ReactElement | null {
  const locale = useLocale();
  const styles = useStyles();
  const rewards = useAppSelector(selectLoyaltyRewards);
  if (rewards.length === 0) {
    return null;
  }
  const progress = getRewardProgress(customer, rewards);
  const fillWidth = { width: `${100 * (progress?.fraction ?? 1)}%` } as const;
  return (
    <View style={styles.progress}>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, fillWidth]} />
      </View>
      <Text variant="caption" color="onFill" numberOfLines={2}>
        {progress
          ? `${formatCount(progress.missingPoints, 'more point', locale)} to ${progress.nextReward.name}`
          : 'Enough points for every reward'}
      </Text>
    </View>
  );
}

/** The attached customer. Only the name shows until the server has sent the record. */
export function LoyaltyCard({ attached }: { attached: AttachedCustomer }): ReactElement {
  const locale = useLocale();
  const styles = useStyles();
  const { name, customer } = attached;
  useAnnouncement(`${name} is attached to this sale`);

  return (
    <View style={styles.card}>
      <BrandPattern />
      <View style={styles.summary}>
        <View style={styles.identity}>
          <Text role="heading" variant="heading" color="onFill" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="onFill" numberOfLines={2}>
            {(customer && formatPhoneAndCard(customer)) || 'Attached to this sale'}
          </Text>
        </View>
        {customer && (
          <View
            accessible
            role="group"
            aria-label={formatCount(customer.loyaltyPoints, 'point', locale)}
          >
            <Text variant="title" color="onFill" align="right">
              {formatInteger(customer.loyaltyPoints, locale)}
            </Text>
            <Text variant="caption" color="onFill" align="right">
              {customer.loyaltyPoints === 1 ? 'point' : 'points'}
            </Text>
          </View>
        )}
      </View>
      {customer && <RewardProgressBar customer={customer} />}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    gap: spacing.lg,
    padding: 20,
    borderRadius: radii.card,
    backgroundColor: colors.brand,
    overflow: 'hidden',
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1 },
  progress: { gap: spacing.sm },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.loyaltyTrack },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.loyalty },
}));
