import type { ApprovalSubject } from '../domain/auth/approvalSubject';
import type { CartLine, HeldCart, Line } from '../domain/cart/cart';
import type { CartTotals } from '../domain/pricing/pricing';
import type { Totals } from '../domain/pricing/totals';
import type { ApprovalRequest } from './schemas/auth';
import type { WireHeldCart } from './schemas/heldCarts';

/* A mapper to the wire lists its fields, so that a new local field is never sent by accident. */

/** A field that a store does not use is undefined, and so is not sent. */
export function toWireLine(line: CartLine, shouldSendId = false): Line {
  const { productId, nameSnapshot, unitPrice, qty, taxRate } = line;
  const { isExemptFromRules, minimumAge, details } = line;
  const optionalFields = {
    id: shouldSendId ? line.id : undefined,
    isExemptFromRules,
    minimumAge,
    details,
  };
  return { productId, nameSnapshot, unitPrice, qty, taxRate, ...optionalFields };
}

export function toWireTotals(totals: CartTotals): Totals {
  const { subtotal, discountTotal, feeTotal, taxTotal, total } = totals;
  return { subtotal, discountTotal, feeTotal, taxTotal, total };
}

export function toWireHeldCart(cart: HeldCart): WireHeldCart {
  const { id, revision, label, total, cashierName, createdAt, updatedAt } = cart;
  const { customerId, customerName, appliedRuleIds, approvals, redeemedRewardId } = cart;
  const header = { id, revision, label, total, cashierName, createdAt, updatedAt };
  const pricing = { customerId, customerName, appliedRuleIds, approvals, redeemedRewardId };
  // Details refer to lines by id.
  const hasDetails = cart.lines.some(line => line.details);
  const lines = cart.lines.map(line => ({
    ...toWireLine(line, hasDetails),
    declinedPrice: line.declinedPrice,
  }));
  return {
    ...header,
    ...pricing,
    status: 'held',
    lines,
    note: cart.note,
    checkedAge: cart.checkedAge,
  };
}

export function fromWireHeldCart({ status, lines, ...cart }: WireHeldCart): HeldCart {
  return {
    ...cart,
    lines: lines.map((line, index) => ({
      ...line,
      id: line.id ?? `line-${index + 1}`,
      declinedPrice: line.declinedPrice ?? undefined,
    })),
  };
}

export function toApprovalRequest(subject: ApprovalSubject): ApprovalRequest {
  switch (subject.type) {
    case 'settings':
      return { approvalType: subject.type };
    case 'shift_report':
      return { approvalType: subject.type, registerSessionId: subject.registerSessionId };
    case 'rule': {
      const { rule, cartId, subtotal } = subject;
      return { approvalType: subject.type, ruleId: rule.id, cartId, subtotal };
    }
    case 'cash_difference': {
      const { registerSessionId, countedCash } = subject;
      return { approvalType: subject.type, registerSessionId, countedCash };
    }
    case 'price_change': {
      const { id: lineId, productId, unitPrice, qty } = subject.line;
      return {
        approvalType: subject.type,
        cartId: subject.cartId,
        lineId,
        productId,
        unitPrice,
        qty,
      };
    }
    case 'refund':
      return { approvalType: subject.type, attemptId: subject.attemptId, amount: subject.amount };
    case 'cash_movement':
      return { approvalType: subject.type, movementId: subject.movementId };
  }
}
