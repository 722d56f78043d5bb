import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useGetSaleQuery } from '../api/salesApi';
import { RefundFormLayout } from '../components/refund/RefundFormLayout';
import { SaleItemRow } from '../components/refund/SaleItemRow';
import { RequestErrorState } from '../components/status/RequestErrorState';
import { StatusScreen } from '../components/status/StatusScreen';
import { EmptyState } from '../components/ui/EmptyState';
import { LinkButton } from '../components/ui/LinkButton';
import { Notice } from '../components/ui/Notice';
import { showFailure } from '../components/ui/showFailure';
import { SkeletonList } from '../components/ui/Skeleton';
import { Text } from '../components/ui/Text';
import type { RefundSelection } from '../domain/refund/refund';
import { getRefundBasis, getUnrefunded, type RefundBasis } from '../domain/refund/refundBasis';
import { createSaleDraft } from '../domain/refund/refundDraft';
import { getRefundItemKey, listRefundItems } from '../domain/refund/refundItems';
import {
  EMPTY_SELECTION,
  isSelectionEmpty,
  isSelectionWithin,
} from '../domain/refund/refundSelection';
import type { Sale } from '../domain/sale/sale';
import { useAppNavigation } from '../hooks/app/useAppNavigation';
import { useLocale } from '../hooks/app/useLocale';
import { useRefundForm } from '../hooks/refund/useRefundForm';
import { useRefundSelection } from '../hooks/refund/useRefundSelection';
import { formatDayAndTime } from '../utils/formatTime';

function SaleRefundForm({ sale, basis }: { sale: Sale; basis: RefundBasis }): ReactElement {
  const locale = useLocale();
  const form = useRefundForm(showFailure);
  const { selection, changeSelection, wasRefundedMeanwhile } = useRefundSelection(basis);
  const unrefunded = getUnrefunded(basis);
  const isNothingLeft = isSelectionEmpty(unrefunded);
  const isAllSelected = isSelectionWithin(unrefunded, selection);
  const origin = [formatDayAndTime(sale.createdAt, locale), sale.cashierName, sale.customerName];

  function updateSelection(nextSelection: RefundSelection): void {
    form.clearFailure();
    changeSelection(nextSelection);
  }

  return (
    <RefundFormLayout
      title={`Refund #${sale.number}`}
      headerAction={
        !isNothingLeft && (
          <LinkButton
            label={isAllSelected ? 'Select none' : 'Select all'}
            disabled={form.isBusy}
            onPress={() => updateSelection(isAllSelected ? EMPTY_SELECTION : unrefunded)}
          />
        )
      }
      form={form}
      draft={createSaleDraft(sale, basis, selection)}
      items={listRefundItems(basis)}
      getItemKey={getRefundItemKey}
      renderItem={item => (
        <SaleItemRow item={item} basis={basis} selection={selection} onChange={updateSelection} />
      )}
    >
      {wasRefundedMeanwhile && (
        <Notice
          tone="warning"
          title="This sale has a new refund"
          message={
            isNothingLeft ? 'Nothing is left to refund.' : 'This is what is left. Choose again.'
          }
        />
      )}
      <Text variant="caption" color="textSecondary">
        {origin.filter(Boolean).join(' · ')}
      </Text>
    </RefundFormLayout>
  );
}

/** Chooses what to refund of the sale `saleId`. */
export function SaleRefundScreen({ saleId }: { saleId: string }): ReactElement {
  const navigation = useAppNavigation();
  const query = useGetSaleQuery(saleId, { refetchOnMountOrArgChange: true });
  const { currentData: sale, error } = query;
  const basis = sale && getRefundBasis(sale);
  if (sale && basis) {
    return <SaleRefundForm sale={sale} basis={basis} />;
  }
  return (
    <StatusScreen title="Refund" offlineMessage="A refund needs the store server.">
      {sale && (
        <EmptyState
          icon={Ban}
          title="This sale cannot be refunded here"
          message="The store server did not record what each item cost, or it was paid another way. Refund it on the admin server."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
      {!sale &&
        (error ? (
          <RequestErrorState subject="The sale" query={query} />
        ) : (
          <SkeletonList label="Loading the sale" rowCount={4} />
        ))}
    </StatusScreen>
  );
}
