import type { ReactElement } from 'react';
import { getLineTotal } from '../../domain/cart/cart';
import { sumAmounts } from '../../domain/money/money';
import { getPaidOutAmount } from '../../domain/refund/calculateRefund';
import type { RefundAmounts, RefundContent } from '../../domain/refund/refund';
import { useMoney } from '../../hooks/app/useMoney';
import { SummaryRow } from '../ui/SummaryRow';

/** What goes back by each method. */
export function RefundMethodRows({ amounts }: { amounts: RefundAmounts }): ReactElement {
  const { format } = useMoney();
  const { card, cash } = amounts;
  const cashLabel = getPaidOutAmount(amounts) === amounts.total ? 'In cash' : 'In cash, rounded';
  return (
    <>
      {card > 0 && <SummaryRow label="To card" value={format(card)} />}
      {(cash > 0 || card === 0) && <SummaryRow label={cashLabel} value={format(cash)} />}
    </>
  );
}

/** What a refund is made of, and its methods. */
export function RefundAmountRows({ content }: { content: RefundContent }): ReactElement {
  const { format } = useMoney();
  const itemTotal = sumAmounts(content.lines.map(line => line.net));
  const isDiscounted = itemTotal < sumAmounts(content.lines.map(getLineTotal));
  const feeTotal = sumAmounts(content.fees.map(fee => fee.amount));
  return (
    <>
      <SummaryRow
        label={isDiscounted ? 'Items, after discounts' : 'Items'}
        value={format(itemTotal)}
      />
      {feeTotal > 0 && <SummaryRow label="Fees" value={format(feeTotal)} />}
      <SummaryRow
        label={content.pricesIncludeTax ? 'Includes tax' : 'Tax'}
        value={format(content.taxTotal)}
      />
      <RefundMethodRows amounts={content} />
    </>
  );
}
