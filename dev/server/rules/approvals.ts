import { randomUUID } from 'node:crypto';
import type { ApprovalRequest } from '../../../src/api/schemas/auth';
import type { Cashier } from '../../../src/domain/auth/cashier';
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
    case 'shift_report':
      return JSON.stringify([request.approvalType, request.registerSessionId]);
  }
}

/** Returns the approval's id, which is the same for a repeated request. */
export function grantApproval(
  state: ServerState,
  request: ApprovalRequest,
  manager: Cashier,
): string {
  const subject = formatSubject(request);
  const requestKey = `${manager.id} ${subject}`;
  const approvalId = state.approvalIdsByRequest.get(requestKey) ?? randomUUID();
  state.approvalIdsByRequest.set(requestKey, approvalId);
  state.approvals.set(approvalId, { subject, managerName: manager.name });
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
  if (approval?.subject !== formatSubject(request)) {
    throw new ApiError('approval_required', {
      message: `${actionName} needs a manager’s approval.`,
    });
  }
  return approval;
}
