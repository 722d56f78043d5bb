import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { getPaidOutAmount } from '../../domain/refund/calculateRefund';
import type { RefundSummary } from '../../domain/refund/refund';
import { RecordRow, type RowPlacement } from './RecordRow';

function describeMethods({ card, cash }: RefundSummary): string {
  if (card === 0) {
    return 'Cash';
  }
  return cash === 0 ? 'Card' : 'Split';
}

export const RefundRow = memo(function RefundRowView({
  refund,
  ...placement
}: RowPlacement & { refund: RefundSummary }): ReactElement {
  return (
    <RecordRow
      {...placement}
      record={refund}
      recordName="Refund"
      icon={Undo2}
      amount={-getPaidOutAmount(refund)}
      methodLabel={describeMethods(refund)}
      origins={[refund.cashierName, refund.reason]}
      badges={[
        { label: refund.saleNumber ? `Sale #${refund.saleNumber}` : 'No receipt', tone: 'neutral' },
      ]}
    />
  );
});
