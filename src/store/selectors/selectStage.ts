import { selectCashier } from '../slices/authSlice';
import { selectServerPairing } from '../slices/pairingSlice';
import { selectRegisterSession } from '../slices/registerSlice';
import type { RootState } from '../types';

/** Decides which screens exist. */
export function selectStage(state: RootState): 'unpaired' | 'signed_out' | 'closed' | 'open' {
  if (selectServerPairing(state) === null) {
    return 'unpaired';
  }
  if (selectCashier(state) === null) {
    return 'signed_out';
  }
  return selectRegisterSession(state) === null ? 'closed' : 'open';
}
