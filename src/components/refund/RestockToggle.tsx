import type { ReactElement } from 'react';
import type { RefundForm } from '../../hooks/refund/useRefundForm';
import { Card } from '../ui/Card';
import { ToggleRow } from '../ui/ToggleRow';

export function RestockToggle({ form }: { form: RefundForm }): ReactElement {
  return (
    <Card variant="list">
      <ToggleRow
        title="Put back in stock"
        value={form.isRestocked}
        onValueChange={form.changeRestocked}
      />
    </Card>
  );
}
