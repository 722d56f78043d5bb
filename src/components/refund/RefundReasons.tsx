import type { ReactElement } from 'react';
import {
  RETURN_REASONS,
  SALE_REFUND_REASONS,
  type RefundForm,
} from '../../hooks/refund/useRefundForm';
import { useLayout } from '../../hooks/ui/useLayout';
import { ChipGroup } from '../ui/ChipGroup';
import { SectionHeading } from '../ui/SectionHeading';

interface RefundReasonsProps {
  form: RefundForm;
  hasSale: boolean;
}

export function RefundReasons({ form, hasSale }: RefundReasonsProps): ReactElement {
  const { isTablet } = useLayout();
  const reasons = hasSale ? SALE_REFUND_REASONS : RETURN_REASONS;
  return (
    <>
      {isTablet && <SectionHeading title="Reason" />}
      <ChipGroup
        label="Reason"
        columnCount={2}
        options={reasons.map(reason => ({ value: reason, label: reason }))}
        value={form.reason}
        onChange={form.changeReason}
      />
    </>
  );
}
