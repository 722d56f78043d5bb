import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';
import { RefundFormLayout } from '../components/refund/RefundFormLayout';
import { StatusScreen } from '../components/status/StatusScreen';
import { EmptyState } from '../components/ui/EmptyState';
import { ListRow } from '../components/ui/ListRow';
import { showFailure } from '../components/ui/showFailure';
import { Text } from '../components/ui/Text';
import { getLineTitle } from '../domain/cart/describeLine';
import { hasPayment } from '../domain/cart/localCart';
import { formatWeight } from '../domain/cart/weight';
import { createReturnDraft } from '../domain/refund/refundDraft';
import { useAppSelector } from '../hooks/app/reduxHooks';
import { useAppNavigation } from '../hooks/app/useAppNavigation';
import { useLocale } from '../hooks/app/useLocale';
import { useMoney } from '../hooks/app/useMoney';
import { useRefundForm } from '../hooks/refund/useRefundForm';
import { selectReturnLines } from '../store/selectors/refundSelectors';
import { selectReceiptProfile } from '../store/selectors/storeSelectors';
import { selectCart } from '../store/slices/cartsSlice';

const TITLE = 'Return without receipt';

/** A return without a receipt, of whatever the cart has. */
export function ReturnScreen(): ReactElement {
  const navigation = useAppNavigation();
  const money = useMoney();
  const locale = useLocale();
  const form = useRefundForm(showFailure);
  const lines = useAppSelector(selectReturnLines);
  const isPaying = useAppSelector(state => hasPayment(selectCart(state)));
  const storeProfile = useAppSelector(selectReceiptProfile);
  const draft = createReturnDraft(lines, storeProfile);

  if (lines.length === 0 || isPaying) {
    return (
      <StatusScreen title={TITLE} offlineMessage="A refund needs the store server.">
        <EmptyState
          icon={PackageOpen}
          title={isPaying ? 'The cart has a payment' : 'Scan what is coming back'}
          message={
            isPaying
              ? 'Finish that sale or set it aside first.'
              : 'Or add it to the cart, then open this screen again. With a receipt, refund from Recent sales instead.'
          }
          action={{ label: 'Back to selling', onPress: navigation.goBack }}
        />
      </StatusScreen>
    );
  }
  return (
    <RefundFormLayout
      title={TITLE}
      form={form}
      draft={draft}
      items={draft.content.lines}
      getItemKey={line => line.id}
      renderItem={line => (
        <ListRow
          title={getLineTitle(line)}
          subtitle={
            line.details?.weight
              ? formatWeight(line.details.weight, locale)
              : `${line.qty} × ${money.format(line.unitPrice)}`
          }
          trailing={<Text weight="semibold">{money.format(line.net)}</Text>}
        />
      )}
    >
      <Text variant="caption" color="textSecondary">
        The items in the cart, at today’s prices and in cash only.
      </Text>
    </RefundFormLayout>
  );
}
