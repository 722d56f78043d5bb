import type { ReactElement } from 'react';
import { useGetSaleQuery } from '../api/salesApi';
import { SaleDetailPane } from '../components/sales/SaleDetailPane';
import { useReceiptLookup } from '../components/sales/useReceiptLookup';
import { StatusScreen } from '../components/status/StatusScreen';
import type { ScreenProps } from '../navigation/types';

export function SaleDetailScreen({ navigation, route }: ScreenProps<'SaleDetail'>): ReactElement {
  const { currentData: sale } = useGetSaleQuery(route.params.saleId);
  useReceiptLookup(saleId => navigation.setParams({ saleId }));

  return (
    <StatusScreen layout="full" title={sale ? `Sale #${sale.number}` : 'Sale'}>
      <SaleDetailPane saleId={route.params.saleId} />
    </StatusScreen>
  );
}
