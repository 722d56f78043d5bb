import type { Cents } from '../money/money';

export const MAX_DIFFERENCE_NOTE_LENGTH = 200;

/** What a close carries when its count differs by more than the store's limit. */
export interface DifferenceApproval {
  differenceNote: string;
  approvalId: string;
}

/** Whether a drawer that is over or short by `difference` needs a note and a manager. */
export function exceedsDifferenceLimit(difference: Cents, limit: Cents | null): boolean {
  return limit !== null && Math.abs(difference) > limit;
}
