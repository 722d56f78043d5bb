import type { ReactElement } from 'react';
import type { ApprovalSubject } from '../../domain/auth/approvalSubject';
import { getLineTitle } from '../../domain/cart/describeLine';
import { CASH_MOVEMENT_LABELS, hasAmount } from '../../domain/register/cashMovement';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useMoney, type MoneyFormatter } from '../../hooks/app/useMoney';
import { approvalEnded } from '../../store/slices/approvalSlice';
import { selectCart } from '../../store/slices/cartsSlice';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { submitApprovalPin } from '../../store/thunks/auth/approvalThunks';
import { truncateText } from '../../utils/truncateText';
import { ManagerPinDialog } from './ManagerPinDialog';

/** Completes "Enter a manager PIN for …". */
function describeSubject(subject: ApprovalSubject, money: MoneyFormatter): string {
  switch (subject.type) {
    case 'settings':
      return 'Settings';
    case 'shift_report':
      return 'the shift report';
    case 'rule':
      return truncateText(subject.rule.name);
    case 'price_change': {
      const { qty, unitPrice } = subject.line;
      return `${qty} × ${truncateText(getLineTitle(subject.line))} at ${money.format(unitPrice)} instead of ${money.format(subject.listPrice)}`;
    }
    case 'refund':
      return `a refund of ${money.format(subject.amount)}`;
    case 'cash_difference':
      return 'closing the register';
    case 'cash_movement':
      return CASH_MOVEMENT_LABELS[subject.movement.type];
  }
}

/** The money that the approval covers, and the cashier's reason. */
function describeAmount(subject: ApprovalSubject, money: MoneyFormatter): string | undefined {
  if (subject.type === 'rule') {
    const effect = subject.rule.kind === 'discount' ? 'off' : 'on';
    return `${money.format(subject.amount)} ${effect} a subtotal of ${money.format(subject.subtotal)}`;
  }
  if (subject.type === 'cash_movement') {
    const { type, amount, reason } = subject.movement;
    return hasAmount(type) ? `${money.format(amount)} · ${reason}` : reason;
  }
  if (subject.type === 'cash_difference') {
    const { difference, note } = subject;
    return `${money.format(Math.abs(difference))} ${difference > 0 ? 'over' : 'short'} · ${note}`;
  }
  return undefined;
}

/** The dialog behind `requestApproval`. */
export function ManagerApprovalDialog({ subject }: { subject: ApprovalSubject }): ReactElement {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const isOffline = useAppSelector(selectIsOffline);
  const ruleId = subject.type === 'rule' ? subject.rule.id : null;
  const isRuleOn = useAppSelector(state =>
    selectCart(state).appliedRuleIds.some(id => id === ruleId),
  );
  const wrongPinMessage =
    subject.type === 'rule' && !isRuleOn
      ? `Wrong PIN. The ${subject.rule.kind === 'discount' ? 'discount' : 'fee'} is still off.`
      : undefined;

  return (
    <ManagerPinDialog
      message={`Enter a manager PIN for ${describeSubject(subject, money)}.`}
      detail={describeAmount(subject, money)}
      warning={isOffline ? 'Offline. Checking a PIN needs the store server.' : undefined}
      wrongPinMessage={wrongPinMessage}
      verifyPin={pin => dispatch(submitApprovalPin(subject, pin))}
      onCancel={() => dispatch(approvalEnded(null))}
    />
  );
}
