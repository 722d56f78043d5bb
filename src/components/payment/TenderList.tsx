import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sumReceived } from '../../domain/payment/tender';
import { useMoney } from '../../hooks/app/useMoney';
import type { Payment } from '../../hooks/payment/usePayment';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { TenderRow, tenderRowStyles } from './TenderRow';
import { TendersDialog } from './TendersDialog';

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
            style={[
              tenderRowStyles.row,
              isShort && tenderRowStyles.compactRow,
              styles.collapsedRow,
            ]}
          />
        )}
        {tenders.map(
          (tender, index) =>
            index >= collapsedTenders.length && (
              <TenderRow key={index} tender={tender} index={index} isDisabled={payment.isSending} />
            ),
        )}
      </Card>
      {isDialogOpen && <TendersDialog payment={payment} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ collapsedRow: { paddingRight: spacing.lg } });
