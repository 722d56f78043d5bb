import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useGetCustomerQuery } from '../../api/customersApi';
import { sortRewards } from '../../domain/customer/loyalty';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import type { AttachedCustomer } from '../../hooks/customer/useAttachedCustomer';
import { selectCart } from '../../store/slices/cartsSlice';
import { selectLoyaltyRewards } from '../../store/slices/catalogSlice';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { RequestErrorNotice } from '../status/RequestErrorNotice';
import { Card } from '../ui/Card';
import { SkeletonList } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { RedeemedRewardRow, RewardRow } from './RewardRow';

/** The loading, error or offline state of the attached customer's record. */
function PointsRequestStatus(): ReactElement {
  const customerId = useAppSelector(state => selectCart(state).customerId);
  const isOffline = useAppSelector(selectIsOffline);
  const query = useGetCustomerQuery(customerId ?? skipToken);
  return query.error || isOffline ? (
    <RequestErrorNotice subject="Points" query={query} />
  ) : (
    <SkeletonList label="Loading rewards" />
  );
}

/** The store's rewards, cheapest first. A redeemed reward can be removed without the server. */
export function RewardList({ attached }: { attached: AttachedCustomer }): ReactElement {
  const rewards = useAppSelector(selectLoyaltyRewards);
  const { customer, redeemedReward } = attached;

  if (!customer) {
    return (
      <>
        {redeemedReward && (
          <Card variant="list">
            <RedeemedRewardRow reward={redeemedReward} />
          </Card>
        )}
        <PointsRequestStatus />
      </>
    );
  }
  if (rewards.length === 0) {
    return (
      <Card>
        <Text color="textSecondary">The store offers no rewards right now.</Text>
      </Card>
    );
  }
  return (
    <Card variant="list">
      {sortRewards(rewards).map(reward =>
        reward.id === redeemedReward?.id ? (
          <RedeemedRewardRow key={reward.id} reward={reward} />
        ) : (
          <RewardRow key={reward.id} customer={customer} reward={reward} />
        ),
      )}
    </Card>
  );
}
