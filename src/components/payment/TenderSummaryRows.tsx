import type { ReactElement } from 'react';
import type { Cents } from '../../domain/money/money';
import { sumReceived, type RecordedTender } from '../../domain/payment/tender';
import { useMoney } from '../../hooks/app/useMoney';
import { SummaryRow } from '../ui/SummaryRow';

interface TenderSummaryRowsProps {
  tenders: readonly RecordedTender[];
  cashRounding?: Cents | null;
}

/** One row for each card charge, one for any rounding, and one for all the cash. */
export function TenderSummaryRows({ tenders, cashRounding }: TenderSummaryRowsProps): ReactElement {
  const money = useMoney();
  const cardTenders = tenders.filter(tender => tender.method === 'card');
  const cashReceived = sumReceived(tenders, 'cash');

  return (
    <>
      {cardTenders.map(({ reference, amount }, index) => (
        <SummaryRow
          key={index}
          label={reference ? `Card · ${reference}` : 'Card'}
          value={money.format(amount)}
        />
      ))}
      {!!cashRounding && <SummaryRow label="Cash rounding" value={money.format(cashRounding)} />}
      {cashReceived > 0 && <SummaryRow label="Cash received" value={money.format(cashReceived)} />}
    </>
  );
}
