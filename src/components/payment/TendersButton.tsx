import { useState, type ReactElement } from 'react';
import type { Payment } from '../../hooks/payment/usePayment';
import { formatCount } from '../../utils/formatCount';
import { LinkButton } from '../ui/LinkButton';
import { TendersDialog } from './TendersDialog';

/** Counts the recorded tenders, and opens their dialog. */
export function TendersButton({ payment }: { payment: Payment }): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const label = formatCount(payment.settlement.tenders.length, 'payment');
  return (
    <>
      <LinkButton label={`Show ${label}`} weight="semibold" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <TendersDialog payment={payment} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
