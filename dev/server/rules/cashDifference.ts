import type { z } from 'zod';
import type { closeRegisterRequestSchema } from '../../../src/api/schemas/registerSessions';
import type { RegisterRecord } from '../state/records';
import type { ServerState } from '../state/serverState';
import { requireApproval } from './approvals';

/**
 * Returns `register` with the note and the manager of `request`. A close without an approval is
 * accepted at any difference, because an older app sends none.
 */
export function addDifferenceApproval(
  state: ServerState,
  register: RegisterRecord,
  request: z.infer<typeof closeRegisterRequestSchema>,
): RegisterRecord {
  const { countedCash, differenceNote, approvalId } = request;
  if (register.status === 'closed' || approvalId === undefined) {
    return register;
  }
  const subject = {
    approvalType: 'cash_difference',
    registerSessionId: register.id,
    countedCash,
  } as const;
  const { managerName } = requireApproval(state, approvalId, subject, 'This difference');
  return { ...register, differenceNote, differenceManagerName: managerName };
}
