import type { ReactElement } from 'react';
import { useGetSaleQuery } from '../api/salesApi';
import { SaleDetailPane } from '../components/sales/SaleDetailPane';
import { useReceiptLookup } from '../components/sales/useReceiptLookup';
import { StatusBadges } from '../components/status/StatusBadges';
import { StatusBanner } from '../components/status/StatusBanner';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import type { ScreenProps } from '../navigation/types';

export function SaleDetailScreen({ navigation, route }: ScreenProps<'SaleDetail'>): ReactElement {
  const { currentData: sale } = useGetSaleQuery(route.params.saleId);
  useReceiptLookup(saleId => navigation.setParams({ saleId }));

  return (
    <Screen
      layout="full"
      header={
        <Header
          title={sale ? `Sale #${sale.number}` : 'Sale'}
          onBack={navigation.goBack}
          trailing={<StatusBadges />}
        />
      }
      banner={<StatusBanner />}
    >
      <SaleDetailPane saleId={route.params.saleId} />
    </Screen>
  );
}
