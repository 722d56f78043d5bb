import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getReceivedAmount, sumReceived, type Tender } from '../../domain/payment/tender';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import type { Payment } from '../../hooks/payment/usePayment';
import { useLayout } from '../../hooks/ui/useLayout';
import { removeTender } from '../../store/thunks/sale/tenderThunks';
import { sizes, spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { showFailure } from '../ui/showFailure';
import { Text } from '../ui/Text';
import { TENDER_METHODS } from './tenderMethods';

interface TenderRowProps {
  tender: Tender;
  isDisabled: boolean;
  onRemove: () => void;
}

function TenderRow({ tender, isDisabled, onRemove }: TenderRowProps): ReactElement {
  const amount = useMoney().format(getReceivedAmount(tender));
  const { isShort } = useLayout();
  const [isConfirming, setIsConfirming] = useState(false);
  const { label, icon } = TENDER_METHODS[tender.method];

  return (
    <>
      <ListRow
        title={label}
        subtitle={tender.reference ? `Reference ${tender.reference}` : undefined}
        leading={isShort ? <Icon icon={icon} color="accentText" /> : <IconTile icon={icon} />}
        style={[styles.row, isShort && styles.compactRow]}
        trailing={
          <>
            <Text variant="subheading">{amount}</Text>
            <IconButton
              icon={X}
              iconSize={sizes.iconSmall}
              color="textSecondary"
              label={`Remove ${amount} ${tender.method} payment`}
              disabled={isDisabled}
              onPress={() => setIsConfirming(true)}
              style={styles.removeButton}
            />
          </>
        }
      />
      {isConfirming && (
        <ConfirmDialog
          icon={icon}
          tone="warning"
          title={`Remove this ${tender.method} payment?`}
          message={
            tender.method === 'card'
              ? `Void the ${amount} charge on the card terminal. Removing it here does not refund the card.`
              : `Give ${amount} back to the customer.`
          }
          confirmLabel="Remove payment"
          cancelLabel="Keep payment"
          onConfirm={() => {
            setIsConfirming(false);
            onRemove();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The rows that fit above the tender form. */
function useMaxRowCount(): number {
  const { isShort, isTablet, isTwoPane } = useLayout();
  if (isShort) {
    return 1;
  }
  return isTablet && !isTwoPane ? 5 : 2;
}

/** The recorded tenders. While more is due, those that do not fit share one row, which opens a dialog. */
export function TenderList({ payment }: { payment: Payment }): ReactElement | null {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const { isShort } = useLayout();
  const maxRowCount = useMaxRowCount();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { tenders, remaining } = payment.settlement;
  const isCollapsed = remaining > 0 && tenders.length > maxRowCount;
  const collapsedTenders = isCollapsed ? tenders.slice(0, tenders.length - maxRowCount + 1) : [];
  const collapsedLabel = formatCount(
    collapsedTenders.length,
    maxRowCount > 1 ? 'earlier payment' : 'payment',
  );
  const collapsedAmount = money.format(sumReceived(collapsedTenders));

  if (tenders.length === 0) {
    return null;
  }

  const closeDialog = () => setIsDialogOpen(false);
  const rows = tenders.map((tender, index) => (
    <TenderRow
      key={index}
      tender={tender}
      isDisabled={payment.isSending}
      onRemove={() => {
        closeDialog();
        showFailure(dispatch(removeTender(index)));
      }}
    />
  ));
  return (
    <>
      <Card variant="list">
        {isCollapsed && (
          <ListRow
            aria-label={`Show ${collapsedLabel}, ${collapsedAmount}`}
            title={collapsedLabel}
            leading={
              isShort ? <Icon icon={Layers} color="accentText" /> : <IconTile icon={Layers} />
            }
            trailing={
              <>
                <Text variant="subheading">{collapsedAmount}</Text>
                <Icon icon={ChevronRight} color="textSecondary" />
              </>
            }
            onPress={() => setIsDialogOpen(true)}
            style={[styles.row, styles.collapsedRow, isShort && styles.compactRow]}
          />
        )}
        {rows.slice(collapsedTenders.length)}
      </Card>
      {isDialogOpen && (
        <Dialog
          title="Payments so far"
          message={`${money.format(payment.amountDue)} remaining`}
          dismissOnBackdropPress
          onDismiss={closeDialog}
          actions={<Button label="Done" onPress={closeDialog} />}
        >
          <Card variant="list">{rows}</Card>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  collapsedRow: { paddingRight: spacing.lg },
  row: { minHeight: 58, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  compactRow: { minHeight: sizes.touchTarget, paddingVertical: 0 },
  removeButton: { marginLeft: -spacing.md },
});
