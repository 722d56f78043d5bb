import X from 'lucide-react-native/icons/x';
import { Fragment, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { getReceivedAmount, type Tender } from '../../domain/payment/tender';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import type { Payment } from '../../hooks/payment/usePayment';
import { useLayout } from '../../hooks/ui/useLayout';
import { removeTender } from '../../store/thunks/tenderThunks';
import { sizes, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Scroller } from '../ui/Scroller';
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
  const { isPhoneLandscape } = useLayout();
  const [isConfirming, setIsConfirming] = useState(false);
  const { label, icon } = TENDER_METHODS[tender.method];

  return (
    <>
      <ListRow
        title={label}
        subtitle={tender.reference ? `Reference ${tender.reference}` : undefined}
        leading={
          isPhoneLandscape ? <Icon icon={icon} color="accentText" /> : <IconTile icon={icon} />
        }
        style={[styles.row, isPhoneLandscape && styles.compactRow]}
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

/** The recorded tenders. Above a keypad the list scrolls, and follows the newest tender. */
export function TenderList({ payment }: { payment: Payment }): ReactElement | null {
  const dispatch = useAppDispatch();
  const { isPhoneLandscape, isShort, isTablet, isTwoPane } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const { tenders, remaining } = payment.settlement;
  const isAboveKeypad = remaining > 0 && !isPhoneLandscape;
  const listStyle = isTablet && !isTwoPane ? styles.tallList : styles.list;

  if (tenders.length === 0) {
    return null;
  }
  return (
    <Card variant="list">
      <Scroller
        ref={scrollRef}
        nestedScrollEnabled
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        style={isAboveKeypad && (isShort ? styles.shortList : listStyle)}
      >
        {tenders.map((tender, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <TenderRow
              tender={tender}
              isDisabled={payment.isSending}
              onRemove={() => showFailure(dispatch(removeTender(index)))}
            />
          </Fragment>
        ))}
      </Scroller>
    </Card>
  );
}

const ROW_HEIGHT = 58;

const styles = StyleSheet.create({
  // Half a row shows that the list scrolls.
  list: { maxHeight: 2.5 * ROW_HEIGHT },
  tallList: { maxHeight: 5.5 * ROW_HEIGHT },
  shortList: { maxHeight: 1.5 * ROW_HEIGHT },
  row: { minHeight: ROW_HEIGHT, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  compactRow: { minHeight: sizes.touchTarget, paddingVertical: 0 },
  removeButton: { marginLeft: -spacing.md },
});
