import { selectIsLocked } from '../slices/authSlice';
import { selectCart } from '../slices/cartsSlice';
import { selectIsOffline } from '../slices/connectionSlice';
import { selectIsCloseUnconfirmed } from '../slices/registerSlice';
import type { RootState } from '../types';
import { selectRulesToApprove } from './approvalSelectors';
import { selectPriceUpdates } from './cartSelectors';
import { selectAgeCheck } from './lineSelectors';
import { selectFailedScans } from './scanSelectors';

/** What Pay asks before it opens Payment, in order. Each step is a screen that calls `usePayStep`. */
const PAY_STEPS = [
  { screen: 'NotAdded', isPending: (state: RootState) => selectFailedScans(state).length > 0 },
  { screen: 'PriceUpdates', isPending: (state: RootState) => selectPriceUpdates(state).length > 0 },
  { screen: 'AgeCheck', isPending: (state: RootState) => selectAgeCheck(state) !== null },
  // Last, because an earlier step can change the subtotal.
  {
    screen: 'RuleApprovals',
    isPending: (state: RootState) => selectRulesToApprove(state).length > 0,
  },
] as const;

export type PayStepScreen = (typeof PAY_STEPS)[number]['screen'];

/** The screen of the first step that waits for the cashier, or null if Payment can open. */
export function selectNextPayStep(state: RootState): PayStepScreen | null {
  return PAY_STEPS.find(step => step.isPending(state))?.screen ?? null;
}

export function selectIsPayStepPending(state: RootState, screen: PayStepScreen): boolean {
  return PAY_STEPS.some(step => step.screen === screen && step.isPending(state));
}

/** Recorded tenders are removed on Payment, so it stays reachable while the cart has any. */
export function selectCanOpenPayment(state: RootState): boolean {
  const { lines, tenders } = selectCart(state);
  const canSell = !selectIsOffline(state) && !selectIsCloseUnconfirmed(state);
  return !selectIsLocked(state) && (tenders.length > 0 || (lines.length > 0 && canSell));
}
