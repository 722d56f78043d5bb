import { randomUUID } from 'node:crypto';
import type { ApprovalRequest } from '../../../src/api/schemas/auth';
import type { Cashier } from '../../../src/domain/auth/cashier';
import type { Cents } from '../../../src/domain/money/money';
import { ApiError } from '../errors';
import type { Approval } from '../state/records';
import type { ServerState } from '../state/serverState';

/** The subject names no device, so a rule's approval survives a recall on another one. */
function formatSubject(request: ApprovalRequest): string {
  switch (request.approvalType) {
    case 'settings':
      return JSON.stringify([request.approvalType]);
    case 'rule':
      return JSON.stringify([request.approvalType, request.ruleId, request.cartId]);
    case 'price_change': {
      const { approvalType, cartId, lineId, productId, unitPrice, qty } = request;
      return JSON.stringify([approvalType, cartId, lineId, productId, unitPrice, qty]);
    }
    case 'refund':
      return JSON.stringify([request.approvalType, request.attemptId, request.amount]);
    case 'cash_movement':
      return JSON.stringify([request.approvalType, request.movementId]);
    case 'cash_difference':
      return JSON.stringify([request.approvalType, request.registerSessionId, request.countedCash]);
    case 'shift_report':
      return JSON.stringify([request.approvalType, request.registerSessionId]);
  }
}

function getSubtotal(request: ApprovalRequest): Cents | undefined {
  return request.approvalType === 'rule' ? request.subtotal : undefined;
}

/** Returns the approval's id, which is the same for a repeated request. */
export function grantApproval(
  state: ServerState,
  request: ApprovalRequest,
  manager: Cashier,
): string {
  const subject = formatSubject(request);
  const maxSubtotal = getSubtotal(request);
  const requestKey = `${manager.id} ${subject} ${maxSubtotal}`;
  const approvalId = state.approvalIdsByRequest.get(requestKey) ?? randomUUID();
  state.approvalIdsByRequest.set(requestKey, approvalId);
  state.approvals.set(approvalId, { subject, maxSubtotal, managerName: manager.name });
  return approvalId;
}

/** Throws approval_required, naming `actionName`, unless `approvalId` approves `request`. */
export function requireApproval(
  state: ServerState,
  approvalId: string | null | undefined,
  request: ApprovalRequest,
  actionName: string,
): Approval {
  const approval = approvalId ? state.approvals.get(approvalId) : undefined;
  const exceedsSubtotal = (getSubtotal(request) ?? 0) > (approval?.maxSubtotal ?? Infinity);
  if (approval?.subject !== formatSubject(request) || exceedsSubtotal) {
    throw new ApiError('approval_required', {
      message: `${actionName} needs a manager’s approval.`,
    });
  }
  return approval;
}
