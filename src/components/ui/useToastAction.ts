import { useAsyncAction, type AsyncAction } from '../../hooks/app/useAsyncAction';
import type { Result } from '../../utils/result';
import { showFailure } from './showFailure';

/** Like `useAsyncAction`, for a control that may be gone when `action` fails: a toast shows why. */
export function useToastAction<Value>(
  action: () => Promise<Result<Value>>,
  onSuccess?: (value: Value) => void,
): AsyncAction<[]> {
  return useAsyncAction(async () => {
    const result = await action();
    showFailure(result);
    return result;
  }, onSuccess);
}
