import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Customer, LoyaltyReward } from '../../domain/customer/customer';
import { getMissingPoints } from '../../domain/customer/loyalty';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { selectUnusedRewardAmount } from '../../store/selectors/cartSelectors';
import { redeemReward, removeReward } from '../../store/thunks/customer/loyaltyThunks';
import { spacing } from '../../theme';
import { formatCount, formatInteger } from '../../utils/formatCount';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { showFailure } from '../ui/showFailure';
import { Text } from '../ui/Text';

interface SelectableRewardProps extends Pick<ListRowProps, 'title' | 'leading' | 'trailing'> {
  reward: LoyaltyReward;
}

/** A row with the cost of `reward`, and the part of its value that the order is too small for. */
function SelectableReward({ reward, ...rowProps }: SelectableRewardProps): ReactElement {
  const locale = useLocale();
  const money = useMoney();
  const unusedAmount = useAppSelector(state => selectUnusedRewardAmount(state, reward));
  return (
    <View>
      <ListRow subtitle={formatCount(reward.pointsCost, 'point', locale)} {...rowProps} />
      {unusedAmount > 0 && (
        <Text variant="caption" weight="medium" color="warning" style={styles.unusedAmount}>
          {`${money.format(unusedAmount)} would go unused`}
        </Text>
      )}
    </View>
  );
}

export function RedeemedRewardRow({ reward }: { reward: LoyaltyReward }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <SelectableReward
      reward={reward}
      title={`${reward.name} redeemed`}
      leading={<IconTile icon={Check} tone="success" />}
      trailing={
        <Button
          variant="outline"
          size="small"
          label="Remove"
          aria-label={`Remove ${reward.name}`}
          onPress={() => showFailure(dispatch(removeReward()))}
          style={styles.button}
        />
      }
    />
  );
}

interface RewardRowProps {
  customer: Customer;
  reward: LoyaltyReward;
}

/** A reward that is not redeemed. It has no button while `customer` cannot afford it. */
export function RewardRow({ customer, reward }: RewardRowProps): ReactElement {
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const missingPoints = getMissingPoints(customer, reward);

  if (missingPoints > 0) {
    return (
      <ListRow
        disabled
        title={reward.name}
        subtitle={`${formatCount(reward.pointsCost, 'point', locale)} · needs ${formatInteger(missingPoints, locale)} more`}
        leading={<IconTile icon={Lock} tone="neutral" />}
      />
    );
  }
  return (
    <SelectableReward
      reward={reward}
      title={reward.name}
      leading={<IconTile icon={Gift} />}
      trailing={
        <Button
          variant="tinted"
          size="small"
          label="Redeem"
          aria-label={`Redeem ${reward.name}`}
          onPress={() => showFailure(dispatch(redeemReward(customer, reward)))}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 88 },
  // Starts under the row's title.
  unusedAmount: {
    paddingLeft: 68,
    paddingRight: spacing.lg,
    paddingBottom: spacing.sm,
    marginTop: -spacing.xs,
  },
});
