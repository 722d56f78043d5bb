import type { ReactElement } from 'react';
import type { Cents } from '../../domain/money/money';
import { getQuickCashAmounts } from '../../domain/payment/quickCashAmounts';
import { useMoney } from '../../hooks/app/useMoney';
import type { Payment } from '../../hooks/payment/usePayment';
import { ChoiceButtons } from '../ui/ChoiceButtons';

export function QuickAmounts({ payment }: { payment: Payment }): ReactElement {
  const money = useMoney();
  const { entry, settlement, updateEntry, isSending } = payment;
  const roundOptions = getQuickCashAmounts(settlement.remaining).map(amount => ({
    value: amount,
    label: money.formatShort(amount),
  }));

  return (
    <ChoiceButtons<Cents | 'exact'>
      label="Quick amounts"
      options={[{ value: 'exact', label: 'Exact' }, ...roundOptions]}
      value={entry.amount.source === 'exact' ? 'exact' : entry.amount.value}
      disabled={isSending}
      onChange={amount => updateEntry({ type: 'quickAmountSelected', amount })}
    />
  );
}
