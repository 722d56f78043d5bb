import { selectCashier, selectIsLocked } from '../slices/authSlice';
import { selectIsOffline } from '../slices/connectionSlice';
import { selectServerPairing } from '../slices/pairingSlice';
import { selectRegisterSession } from '../slices/registerSlice';
import type { RootState } from '../types';

type Stage = 'unpaired' | 'signed_out' | 'locked' | 'locked_offline' | 'closed' | 'open';

/** Decides which screens exist. No PIN can be checked in `locked_offline`, so carts stay editable. */
export function selectStage(state: RootState): Stage {
  if (selectServerPairing(state) === null) {
    return 'unpaired';
  }
  if (selectCashier(state) === null) {
    return 'signed_out';
  }
  const isOpen = selectRegisterSession(state) !== null;
  if (selectIsLocked(state)) {
    return isOpen && selectIsOffline(state) ? 'locked_offline' : 'locked';
  }
  return isOpen ? 'open' : 'closed';
}

export function selectCanBuildCart(state: RootState): boolean {
  const stage = selectStage(state);
  return stage === 'open' || stage === 'locked_offline';
}
