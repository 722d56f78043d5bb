import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cents } from '../../domain/money/money';
import type { RegisterSummary } from '../../domain/register/registerSession';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing } from '../../theme';
import { formatInteger } from '../../utils/formatCount';
import { formatDayAndTime } from '../../utils/formatTime';
import { getFirstName } from '../../utils/getFirstName';
import { AmountDisplay } from '../ui/AmountDisplay';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { SectionHeading } from '../ui/SectionHeading';
import { StatusBadge } from '../ui/StatusBadge';
import { SummaryRow } from '../ui/SummaryRow';
import { UnusedCountNotice } from './UnusedCountNotice';

function DifferenceBadge({ difference }: { difference: Cents }): ReactElement {
  if (difference === 0) {
    return <StatusBadge tone="success" icon={Check} label="Drawer balances" />;
  }
  return difference > 0 ? (
    <StatusBadge tone="warning" icon={ArrowUp} label="Drawer is over" />
  ) : (
    <StatusBadge tone="error" icon={ArrowDown} label="Drawer is short" />
  );
}

interface CountReviewProps {
  summary: RegisterSummary;
  enteredCash: Cents;
}

/** The count beside the server's figures. For a closed register, the count is the server's too. */
export function CountReview({ summary, enteredCash }: CountReviewProps): ReactElement {
  const locale = useLocale();
  const { format } = useMoney();
  const { isPhoneLandscape, isTwoPane } = useLayout();
  const isSideBySide = isPhoneLandscape || isTwoPane;
  const countedCash = summary.status === 'closed' ? (summary.countedCash ?? null) : enteredCash;
  const difference = countedCash === null ? null : countedCash - summary.expectedCash;

  return (
    <>
      {countedCash !== enteredCash && (
        <UnusedCountNotice enteredCash={enteredCash} recordedCash={countedCash} />
      )}
      <View style={[styles.cards, isSideBySide && styles.row]}>
        {difference !== null && (
          <Card style={[styles.difference, isSideBySide && styles.fill]}>
            <AmountDisplay
              label="Difference"
              amount={`${difference > 0 ? '+' : ''}${format(difference)}`}
            />
            <DifferenceBadge difference={difference} />
          </Card>
        )}
        <Card style={isSideBySide && styles.fill}>
          <SummaryRow label="Opening float" value={format(summary.openingFloat)} />
          <SummaryRow label="Cash received" value={format(summary.cashReceived)} />
          <SummaryRow label="Change given" value={format(-summary.changeGiven)} />
          {summary.cashInTotal ? (
            <SummaryRow label="Cash in" value={format(summary.cashInTotal)} />
          ) : null}
          {summary.cashOutTotal ? (
            <SummaryRow label="Cash out" value={format(-summary.cashOutTotal)} />
          ) : null}
          {summary.cashRefunded ? (
            <SummaryRow label="Cash refunded" value={format(-summary.cashRefunded)} />
          ) : null}
          <Divider />
          <SummaryRow
            variant="emphasized"
            label="Expected cash"
            value={format(summary.expectedCash)}
          />
          <SummaryRow
            variant="emphasized"
            label="Counted cash"
            value={countedCash === null ? 'Not counted' : format(countedCash)}
            valueColor="accentText"
          />
        </Card>
      </View>
      <SectionHeading title="This session" />
      <Card>
        <SummaryRow
          label="Opened"
          value={`${formatDayAndTime(summary.openedAt, locale)} by ${getFirstName(summary.cashierName)}`}
        />
        <SummaryRow label="Sales" value={formatInteger(summary.saleCount, locale)} />
        <SummaryRow label="Card payments" value={format(summary.cardTotal)} />
        {summary.refundCount ? (
          <SummaryRow label="Refunds" value={formatInteger(summary.refundCount, locale)} />
        ) : null}
        {summary.cardRefunded ? (
          <SummaryRow label="Refunded to cards" value={format(-summary.cardRefunded)} />
        ) : null}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  difference: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
