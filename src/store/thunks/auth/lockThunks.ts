import { registerLocked } from '../../slices/authSlice';
import { cartDialogClosed } from '../../slices/cartFeedbackSlice';
import type { AppThunk } from '../../types';

/** Locks at once and keeps the cart. Any cashier's sign-in unlocks. */
export function lockRegister(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    dispatch(cartDialogClosed());
    dispatch(registerLocked());
    await persistence.save();
  };
}
