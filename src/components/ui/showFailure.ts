import type { Result } from '../../utils/result';
import { showToast } from './showToast';

/** Shows the message of a failed `result` in a toast, unless the cashier cancelled. */
export function showFailure(result: Result<unknown>): void {
  if (!result.ok && result.error.code !== 'cancelled') {
    showToast({ tone: 'error', message: result.error.message });
  }
}
