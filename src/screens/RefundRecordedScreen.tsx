import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckoutLayout } from '../components/payment/CheckoutLayout';
import { OutcomePane } from '../components/payment/OutcomePane';
import { ReceiptPane } from '../components/receipt/ReceiptPane';
import { RefundSlipNotice } from '../components/refund/RefundSlipNotice';
import { AmountDisplay } from '../components/ui/AmountDisplay';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { CenteredHeading } from '../components/ui/CenteredHeading';
import { IconTile } from '../components/ui/IconTile';
import { ListRow } from '../components/ui/ListRow';
import { showFailure } from '../components/ui/showFailure';
import { showToast } from '../components/ui/showToast';
import { Text } from '../components/ui/Text';
import { hasContent } from '../domain/cart/localCart';
import type { Cents } from '../domain/money/money';
import { getPaidOutAmount } from '../domain/refund/calculateRefund';
import type { RecordedRefund } from '../domain/refund/localRefund';
import type { Refund } from '../domain/refund/refund';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { useMoney } from '../hooks/app/useMoney';
import { useRefundSlip } from '../hooks/refund/useRefundSlip';
import { useAnnouncement } from '../hooks/ui/useAnnouncement';
import { useLayout } from '../hooks/ui/useLayout';
import { selectCart } from '../store/slices/cartsSlice';
import { finishRefund, startCartFromRefund } from '../store/thunks/refund/recordedRefundThunks';
import { spacing } from '../theme';

const TITLE = 'Refund recorded';

function Headline({ refund }: { refund: Refund }): ReactElement {
  const { isShort } = useLayout();
  const amount = useMoney().format(getPaidOutAmount(refund));
  const source = refund.saleNumber ? `Sale ${refund.saleNumber}` : 'No receipt';
  useAnnouncement(`${TITLE}, ${amount}`);
  return (
    <View style={[styles.headline, isShort && styles.compact]}>
      <IconTile icon={Undo2} tone="success" size={isShort ? 'small' : 'large'} />
      <CenteredHeading title={TITLE} message={`${source} · approved by ${refund.managerName}`} />
      <AmountDisplay
        size={isShort ? 'display' : 'displayLarge'}
        color="accentText"
        aria-label="Refund"
        amount={amount}
      />
    </View>
  );
}

/** What the cashier has to pay out. */
function Payouts({ refund }: { refund: Refund }): ReactElement {
  const money = useMoney();
  const references = refund.cardReferences?.join(', ');
  const renderAmount = (amount: Cents) => (
    <Text variant="subheading" weight="semibold">
      {money.format(amount)}
    </Text>
  );
  return (
    <Card variant="list">
      {refund.card > 0 && (
        <ListRow
          leading={<IconTile icon={CreditCard} />}
          title="Refund on the card terminal"
          subtitle={references && `Reference ${references}`}
          trailing={renderAmount(refund.card)}
        />
      )}
      {(refund.cash > 0 || refund.card === 0) && (
        <ListRow
          leading={<IconTile icon={Banknote} tone="success" />}
          title="Give back in cash"
          trailing={renderAmount(refund.cash)}
        />
      )}
    </Card>
  );
}

/** Stays until the cashier has paid the refund out. */
export function RefundRecordedScreen({ recorded }: { recorded: RecordedRefund }): ReactElement {
  const { refund } = recorded;
  const dispatch = useAppDispatch();
  const slip = useRefundSlip(refund);
  const willHoldCart = useAppSelector(state => hasContent(selectCart(state)));
  const size = useLayout().isShort ? 'medium' : 'large';

  async function sellAgain(): Promise<void> {
    const result = await dispatch(startCartFromRefund());
    showFailure(result);
    if (result.ok && willHoldCart) {
      showToast({ message: 'The previous cart is in Held Orders.' });
    }
  }

  return (
    <CheckoutLayout sidePane={<ReceiptPane receipt={slip} />}>
      <OutcomePane
        headline={<Headline refund={refund} />}
        details={
          <>
            <Payouts refund={refund} />
            <RefundSlipNotice recorded={recorded} />
          </>
        }
        // The payouts come first, also on a short screen.
        notice={null}
        secondaryAction={
          refund.lines.length > 0 && (
            <Button
              variant="outline"
              size={size}
              label="Ring these items again"
              onPress={sellAgain}
            />
          )
        }
        mainAction={<Button size={size} label="Done" onPress={() => dispatch(finishRefund())} />}
      />
    </CheckoutLayout>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  compact: { gap: spacing.sm },
});
