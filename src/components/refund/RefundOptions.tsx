import type { ReactElement } from 'react';
import {
  RETURN_REASONS,
  SALE_REFUND_REASONS,
  type RefundForm,
} from '../../hooks/refund/useRefundForm';
import { useLayout } from '../../hooks/ui/useLayout';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { SectionHeading } from '../ui/SectionHeading';
import { ToggleRow } from '../ui/ToggleRow';

interface RefundOptionsProps {
  form: RefundForm;
  hasSale: boolean;
}

/** The reason, and whether the goods go back in stock. */
export function RefundOptions({ form, hasSale }: RefundOptionsProps): ReactElement {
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
      <Card variant="list">
        <ToggleRow
          title="Put back in stock"
          value={form.isRestocked}
          onValueChange={form.changeRestocked}
        />
      </Card>
    </>
  );
}
