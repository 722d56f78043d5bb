import type { ReactElement } from 'react';
import type { Sale } from '../../domain/sale/sale';
import { useLocale } from '../../hooks/app/useLocale';
import { formatCount } from '../../utils/formatCount';
import { truncateText } from '../../utils/truncateText';
import { SummaryRow } from '../ui/SummaryRow';

/** Leaves room for the word that follows the customer's name. */
const MAX_NAME_LENGTH = 24;

/** What `sale` did to its customer's points. Renders nothing without a customer. */
export function PointsRows({ sale }: { sale: Sale }): ReactElement | null {
  const locale = useLocale();
  const { customerName, pointsEarned, pointsSpent, pointsBalance } = sale;
  if (!customerName) {
    return null;
  }
  return (
    <>
      <SummaryRow
        label={`${truncateText(customerName, MAX_NAME_LENGTH)} earned`}
        value={pointsEarned > 0 ? `+${formatCount(pointsEarned, 'point', locale)}` : 'No points'}
        valueColor={pointsEarned > 0 ? 'accentText' : 'text'}
      />
      {pointsSpent ? (
        <SummaryRow label="Spent on the reward" value={formatCount(pointsSpent, 'point', locale)} />
      ) : null}
      {typeof pointsBalance === 'number' && (
        <SummaryRow label="Balance" value={formatCount(pointsBalance, 'point', locale)} />
      )}
    </>
  );
}
