import { useState } from 'react';
import { attachCustomerByCard } from '../../store/thunks/customerCardThunks';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { Result } from '../../utils/result';
import { useAppDispatch } from '../app/reduxHooks';

interface CardLookup {
  attachByCard(scan: string): Promise<Result>;
  isBusy: boolean;
}

/** Looks cards up one at a time, so that the card scanned last is the one that stays attached. */
export function useCardLookup(): CardLookup {
  const dispatch = useAppDispatch();
  const [enqueueLookup] = useState(createSerialQueue);
  const [pendingCount, setPendingCount] = useState(0);

  async function attachByCard(scan: string): Promise<Result> {
    setPendingCount(count => count + 1);
    const result = await enqueueLookup(() => dispatch(attachCustomerByCard(scan)));
    setPendingCount(count => count - 1);
    return result;
  }

  return { attachByCard, isBusy: pendingCount > 0 };
}
