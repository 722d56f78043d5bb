import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import {
  selectRedeemedReward,
  selectUnusedRewardAmount,
} from '../../store/selectors/cartSelectors';
import { removeReward } from '../../store/thunks/customer/loyaltyThunks';
import { formatCount } from '../../utils/formatCount';
import { Notice } from '../ui/Notice';
import { showFailure } from '../ui/showFailure';

/** Warns that the redeemed reward is worth more than the order, since it costs its full points. */
export function UnusedRewardNotice(): ReactElement | null {
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const money = useMoney();
  const reward = useAppSelector(state => selectRedeemedReward(state));
  const unusedAmount = useAppSelector(state =>
    reward ? selectUnusedRewardAmount(state, reward) : 0,
  );
  if (!reward || unusedAmount === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Gift}
      title={`${money.format(unusedAmount)} of the reward goes unused`}
      message={`It still costs ${formatCount(reward.pointsCost, 'point', locale)}.`}
      action={{ label: 'Remove', onPress: () => showFailure(dispatch(removeReward())) }}
    />
  );
}
