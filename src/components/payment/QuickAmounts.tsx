import type { ReactElement } from 'react';
import type { Cents } from '../../domain/money/money';
import { getQuickCashAmounts } from '../../domain/payment/quickCashAmounts';
import { useMoney } from '../../hooks/app/useMoney';
import type { Payment } from '../../hooks/payment/usePayment';
import { ChoiceButtons } from '../ui/ChoiceButtons';

/** The characters that the round amounts' equal buttons hold together on the narrowest phone. */
const MAX_CHARACTER_COUNT = 22;

export function QuickAmounts({ payment }: { payment: Payment }): ReactElement {
  const money = useMoney();
  const { entry, amountDue, updateEntry, isSending } = payment;
  const roundOptions = getQuickCashAmounts(amountDue).map(amount => ({
    value: amount,
    label: money.formatShort(amount),
  }));

  const longestLabelLength = Math.max(1, ...roundOptions.map(({ label }) => label.length));
  const fittingOptions = roundOptions.slice(
    0,
    Math.floor(MAX_CHARACTER_COUNT / longestLabelLength),
  );

  return (
    <ChoiceButtons<Cents | 'exact'>
      label="Quick amounts"
      options={[{ value: 'exact', label: 'Exact' }, ...fittingOptions]}
      value={entry.amount.source === 'exact' ? 'exact' : entry.amount.value}
      disabled={isSending}
      onChange={amount => updateEntry({ type: 'quickAmountSelected', amount })}
    />
  );
}
