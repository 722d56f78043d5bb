import { skipToken } from '@reduxjs/toolkit/query';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useListCashMovementsQuery } from '../../api/cashMovementsApi';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { selectRegisterSession } from '../../store/slices/registerSlice';
import { formatCount } from '../../utils/formatCount';
import { RequestErrorState } from '../status/RequestErrorState';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeading } from '../ui/SectionHeading';
import { SkeletonList } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { MovementList } from './MovementList';

interface SessionMovementsProps {
  /** True under a pending movement, which the empty state would contradict. */
  isEmptyStateHidden: boolean;
}

/** The cash movements of the open register session, newest first. */
export function SessionMovements({
  isEmptyStateHidden,
}: SessionMovementsProps): ReactElement | null {
  const locale = useLocale();
  const sessionId = useAppSelector(state => selectRegisterSession(state)?.id);
  const query = useListCashMovementsQuery(sessionId ?? skipToken);
  const { data, error } = query;

  if (error) {
    return <RequestErrorState subject="Cash movements" query={query} />;
  }
  if (!data) {
    return <SkeletonList label="Loading cash movements" />;
  }
  if (data.movements.length === 0) {
    return isEmptyStateHidden ? null : (
      <EmptyState
        icon={Inbox}
        title="No cash movements yet"
        message="Record cash that goes in or out without a sale, so that the drawer balances at closing."
      />
    );
  }
  return (
    <>
      <SectionHeading
        title="This session"
        trailing={
          <Text variant="caption" color="textSecondary">
            {formatCount(data.movements.length, 'movement', locale)}
          </Text>
        }
      />
      <MovementList movements={data.movements} />
    </>
  );
}
