import type { ReactElement } from 'react';
import { useGetRefundQuery } from '../api/refundsApi';
import { RefundDetailPane } from '../components/sales/RefundDetailPane';
import { StatusScreen } from '../components/status/StatusScreen';
import type { ScreenProps } from '../navigation/types';

export function RefundDetailScreen({ route }: ScreenProps<'RefundDetail'>): ReactElement {
  const { currentData: refund } = useGetRefundQuery(route.params.refundId);
  return (
    <StatusScreen layout="full" title={refund ? `Refund #${refund.number}` : 'Refund'}>
      <RefundDetailPane refundId={route.params.refundId} />
    </StatusScreen>
  );
}
