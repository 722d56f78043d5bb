import { useState } from 'react';
import type { HeldCart } from '../../domain/cart/cart';
import { hasContent } from '../../domain/cart/localCart';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useAsyncAction } from '../../hooks/app/useAsyncAction';
import { useLocale } from '../../hooks/app/useLocale';
import type { HeldOrder } from '../../store/selectors/heldOrderSelectors';
import { selectCart } from '../../store/slices/cartsSlice';
import { deleteHeldOrder, recallHeldOrder } from '../../store/thunks/heldOrders/holdThunks';
import { showFailure } from '../ui/showFailure';
import { showToast } from '../ui/showToast';
import { quoteHeldCartTitle } from './heldCartSummary';

const OPERATIONS = {
  recall: { createThunk: recallHeldOrder, pastTense: 'Recalled' },
  hold_and_recall: { createThunk: recallHeldOrder, pastTense: 'Recalled' },
  delete: { createThunk: deleteHeldOrder, pastTense: 'Deleted' },
};

interface HeldOrderRequest {
  type: keyof typeof OPERATIONS;
  /** As listed when it was tapped, so that the server rejects a revision that changed since. */
  cart: HeldCart;
}

interface HeldOrderActions {
  /** The request that is waiting for confirmation or in progress. */
  request: HeldOrderRequest | null;
  isBusy: boolean;
  requestRecall(order: HeldOrder): void;
  requestDeletion(order: HeldOrder): void;
  confirmRequest(): void;
  cancelRequest(): void;
}

/** Runs one recall or deletion at a time, and shows its outcome in a toast. */
export function useHeldOrderActions(): HeldOrderActions {
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const hasCurrentCart = useAppSelector(state => hasContent(selectCart(state)));
  const [request, setRequest] = useState<HeldOrderRequest | null>(null);

  const { runAction, isBusy } = useAsyncAction(async ({ type, cart }: HeldOrderRequest) => {
    const { createThunk, pastTense } = OPERATIONS[type];
    setRequest({ type, cart });
    const result = await dispatch(createThunk(cart));
    setRequest(null);
    if (result.ok) {
      showToast({ message: `${pastTense} ${quoteHeldCartTitle(cart, locale)}` });
    }
    showFailure(result);
    return result;
  });

  return {
    request,
    isBusy,
    requestRecall: ({ cart }) =>
      hasCurrentCart
        ? setRequest({ type: 'hold_and_recall', cart })
        : runAction({ type: 'recall', cart }),
    requestDeletion: ({ cart }) => setRequest({ type: 'delete', cart }),
    confirmRequest: () => request && runAction(request),
    cancelRequest: () => setRequest(null),
  };
}
