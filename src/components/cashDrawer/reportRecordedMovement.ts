import { isDelivered } from '../../domain/receipt/delivery';
import type { RecordedMovement } from '../../store/thunks/register/cashMovementThunks';
import { showToast } from '../ui/showToast';
import { MOVEMENT_PRESENTATIONS } from './movementPresentations';

/** Confirms the movement at once, and warns later if the printer could not open the drawer. */
export async function reportRecordedMovement(recorded: RecordedMovement): Promise<void> {
  const { recordedMessage } = MOVEMENT_PRESENTATIONS[recorded.movement.type];
  showToast({ message: recordedMessage });
  const drawerPulse = await recorded.drawerPulse;
  if (!isDelivered(drawerPulse)) {
    const problem = drawerPulse === 'not_sent' ? 'did not open' : 'may not have opened';
    showToast({
      tone: 'warning',
      message: `${recordedMessage}, but the drawer ${problem}. Use its key.`,
    });
  }
}
