import type { ApprovalSubject } from '../auth/approvalSubject';
import { CASH_MOVEMENT_LABELS } from '../register/cashMovement';
import type { AuditDetails } from './auditEvent';

/** What a manager was asked to approve, for the audit event of a wrong PIN. */
export function describeApproval(
  subject: ApprovalSubject,
): Pick<AuditDetails, 'amount' | 'description'> {
  switch (subject.type) {
    case 'settings':
      return { amount: 0, description: 'Settings' };
    case 'shift_report':
      return { amount: 0, description: 'Shift report' };
    case 'rule':
      return { amount: subject.amount, description: subject.rule.name };
    case 'price_change': {
      const { line, listPrice } = subject;
      const amount = Math.abs(listPrice - line.unitPrice) * line.qty;
      return { amount, description: `Price of ${line.nameSnapshot}` };
    }
    case 'refund':
      return { amount: subject.amount, description: 'Refund' };
    case 'cash_difference':
      return { amount: Math.abs(subject.difference), description: 'Closing difference' };
    case 'cash_movement': {
      const { type, amount } = subject.movement;
      return { amount, description: CASH_MOVEMENT_LABELS[type] };
    }
  }
}
