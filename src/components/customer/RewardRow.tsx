import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Customer, LoyaltyReward } from '../../domain/customer';
import { formatCount } from '../../domain/formatCount';
import { getMissingPoints, getUnusedRewardAmount } from '../../domain/loyalty';
import { formatInteger } from '../../domain/money';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useMoney } from '../../hooks/useMoney';
import { selectCartTotals } from '../../store/selectors/cartSelectors';
import { redeemReward, removeReward } from '../../store/thunks/loyaltyThunks';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { showFailure } from '../ui/showFailure';

/** Formats "100 points", or "100 points · $2.50 would go unused". */
function useRewardSubtitle(reward: LoyaltyReward): string {
  const money = useMoney();
  const unusedAmount = useAppSelector(state => {
    const totals = selectCartTotals(state);
    return totals.lines.length > 0 ? getUnusedRewardAmount(reward, totals) : 0;
  });
  const cost = formatCount(reward.pointsCost, 'point');
  return unusedAmount > 0 ? `${cost} · ${money.format(unusedAmount)} would go unused` : cost;
}

export function RedeemedRewardRow({ reward }: { reward: LoyaltyReward }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ListRow
      title={`${reward.name} redeemed`}
      subtitle={useRewardSubtitle(reward)}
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
  const dispatch = useAppDispatch();
  const subtitle = useRewardSubtitle(reward);
  const missingPoints = getMissingPoints(customer, reward);

  if (missingPoints > 0) {
    return (
      <ListRow
        disabled
        title={reward.name}
        subtitle={`${formatCount(reward.pointsCost, 'point')} · needs ${formatInteger(missingPoints)} more`}
        leading={<IconTile icon={Lock} tone="neutral" />}
      />
    );
  }
  return (
    <ListRow
      title={reward.name}
      subtitle={subtitle}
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

const styles = StyleSheet.create({ button: { minWidth: 88 } });
