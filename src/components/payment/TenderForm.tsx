import Split from 'lucide-react-native/icons/split';
import type { ReactElement } from 'react';
import type { Payment } from '../../hooks/payment/usePayment';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CardChargePanel } from './CardChargePanel';
import { CardReferenceField } from './CardReferenceField';
import { EntryAmounts } from './EntryAmounts';
import { QuickAmounts } from './QuickAmounts';
import { TENDER_METHODS } from './tenderMethods';

const SPLIT_OPTIONS = [TENDER_METHODS.cash, TENDER_METHODS.card];
const ALL_OPTIONS = [...SPLIT_OPTIONS, { value: 'split', label: 'Split', icon: Split } as const];

function MethodFields({ payment }: { payment: Payment }): ReactElement {
  const { method, isSplit } = payment.entry;
  if (method === 'cash') {
    return (
      <>
        <QuickAmounts payment={payment} />
        <EntryAmounts payment={payment} />
      </>
    );
  }
  if (!isSplit) {
    return <CardChargePanel payment={payment} />;
  }
  return (
    <>
      <EntryAmounts payment={payment} />
      <CardReferenceField payment={payment} isInline />
    </>
  );
}

/** The payment method and its fields, without the keypad. */
export function TenderForm({ payment }: { payment: Payment }): ReactElement {
  const { entry, updateEntry, isSending } = payment;
  return (
    <>
      <SegmentedControl
        label="Payment method"
        options={entry.isSplit ? SPLIT_OPTIONS : ALL_OPTIONS}
        value={entry.method}
        disabled={isSending}
        onChange={method =>
          updateEntry(
            method === 'split' ? { type: 'splitStarted' } : { type: 'methodSelected', method },
          )
        }
      />
      <MethodFields payment={payment} />
    </>
  );
}
