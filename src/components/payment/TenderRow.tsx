import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getReceivedAmount, type Tender } from '../../domain/payment/tender';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import { useLayout } from '../../hooks/ui/useLayout';
import { removeTender } from '../../store/thunks/sale/tenderThunks';
import { sizes, spacing } from '../../theme';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { showFailure } from '../ui/showFailure';
import { Text } from '../ui/Text';
import { TENDER_METHODS } from './tenderMethods';

interface TenderRowProps {
  tender: Tender;
  /** The position of `tender` among the cart's tenders. */
  index: number;
  isDisabled: boolean;
}

export function TenderRow({ tender, index, isDisabled }: TenderRowProps): ReactElement {
  const dispatch = useAppDispatch();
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
        style={[tenderRowStyles.row, isShort && tenderRowStyles.compactRow]}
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
            showFailure(dispatch(removeTender(index)));
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export const tenderRowStyles = StyleSheet.create({
  row: { minHeight: 58, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  compactRow: { minHeight: sizes.touchTarget, paddingVertical: 0 },
});

const styles = StyleSheet.create({ removeButton: { marginLeft: -spacing.md } });
