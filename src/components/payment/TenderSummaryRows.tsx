import type { ReactElement } from 'react';
import { sumReceived, type RecordedTender } from '../../domain/payment/tender';
import { useMoney } from '../../hooks/app/useMoney';
import { SummaryRow } from '../ui/SummaryRow';

/** One row for each card charge, and one for all the cash. */
export function TenderSummaryRows({
  tenders,
}: {
  tenders: readonly RecordedTender[];
}): ReactElement {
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
      {cashReceived > 0 && <SummaryRow label="Cash received" value={money.format(cashReceived)} />}
    </>
  );
}
