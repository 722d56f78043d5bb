import type { Result } from '../../../src/utils/result';

/** Whether the app has told the cashier that no try of the write took effect. */
export function isRejectedWrite(result: Result<unknown>): boolean {
  return 'status' in result && result.status === 'rejected';
}
