import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sumReceived } from '../../domain/payment/tender';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectSettlement } from '../../store/selectors/cartSelectors';
import { spacing } from '../../theme';
import { Scroller } from '../ui/Scroller';
import { SummaryRow } from '../ui/SummaryRow';
import { TotalsSummary } from './TotalsSummary';

/** The share of the window that the rows may take before they scroll. */
const MAX_HEIGHT_RATIO = 0.34;

/** The totals, even of an empty cart, and what recorded payments leave to pay. */
export function CartSummary(): ReactElement {
  const money = useMoney();
  const { height, isShort, isTwoPane } = useLayout();
  const { tenders, remaining } = useAppSelector(selectSettlement);
  // A low pane needs the row for its lines, and Pay repeats the total until a payment is recorded.
  const hasTotal = !(isTwoPane && isShort) || tenders.length > 0;

  return (
    <Scroller style={{ maxHeight: height * MAX_HEIGHT_RATIO }} contentContainerStyle={styles.rows}>
      <TotalsSummary hasTotal={hasTotal} />
      {tenders.length > 0 && (
        <>
          <SummaryRow
            label="Paid so far"
            value={money.format(sumReceived(tenders))}
            valueColor="success"
          />
          <SummaryRow label="Left to pay" value={money.format(remaining)} />
        </>
      )}
    </Scroller>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.xs } });
