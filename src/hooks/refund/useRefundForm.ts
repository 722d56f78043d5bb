import { useState } from 'react';
import type { Refund } from '../../domain/refund/refund';
import type { RefundDraft } from '../../domain/refund/refundDraft';
import { submitRefund, type RefundInput } from '../../store/thunks/refund/refundThunks';
import type { Failure, Result } from '../../utils/result';
import { useAppDispatch } from '../app/reduxHooks';
import { useAsyncAction } from '../app/useAsyncAction';

export const SALE_REFUND_REASONS = ['Changed mind', 'Damaged', 'Rung up wrong', 'Other'] as const;
export const RETURN_REASONS = ['Empty bottles', 'Changed mind', 'Damaged', 'Other'] as const;

type RefundReason = (typeof SALE_REFUND_REASONS | typeof RETURN_REASONS)[number];

const UNSELLABLE_REASONS: readonly RefundReason[] = ['Damaged', 'Empty bottles'];

export interface RefundForm {
  reason: RefundReason | null;
  changeReason(reason: RefundReason): void;
  /** Follows the reason until the cashier sets it. */
  isRestocked: boolean;
  changeRestocked(isRestocked: boolean): void;
  /** Without a reason, it only sets `isReasonMissing`. */
  submitDraft(draft: RefundDraft, confirmPayout: RefundInput['confirmPayout']): void;
  isReasonMissing: boolean;
  isBusy: boolean;
  failure: Failure | null;
  clearFailure(): void;
}

/** `onRegisterClosed` gets the one failure that removes the form before it can show it. */
export function useRefundForm(onRegisterClosed: (result: Result<unknown>) => void): RefundForm {
  const dispatch = useAppDispatch();
  const [reason, setReason] = useState<RefundReason | null>(null);
  const [restockChoice, setRestockChoice] = useState<boolean | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isRestocked = restockChoice ?? !(reason && UNSELLABLE_REASONS.includes(reason));
  const { runAction, ...submission } = useAsyncAction(
    async (input: RefundInput): Promise<Result<Refund>> => {
      const result = await dispatch(submitRefund(input));
      if (!result.ok && result.error.code === 'register_closed') {
        onRegisterClosed(result);
      }
      return result;
    },
  );

  return {
    ...submission,
    reason,
    changeReason: setReason,
    isRestocked,
    changeRestocked: setRestockChoice,
    isReasonMissing: wasSubmitted && reason === null,
    submitDraft(draft, confirmPayout) {
      setWasSubmitted(true);
      if (reason !== null) {
        runAction({ draft, reason, isRestocked, confirmPayout });
      }
    },
  };
}
