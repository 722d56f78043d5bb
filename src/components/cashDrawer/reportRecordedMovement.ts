import type { RecordedMovement } from '../../store/thunks/cashMovementThunks';
import { showToast } from '../ui/showToast';
import { MOVEMENT_APPEARANCES } from './movementAppearances';

/** Confirms the movement at once, and warns later if the printer could not open the drawer. */
export async function reportRecordedMovement(recorded: RecordedMovement): Promise<void> {
  const { recordedMessage } = MOVEMENT_APPEARANCES[recorded.movement.type];
  showToast({ message: recordedMessage });
  if (!(await recorded.drawerOutcome).isDrawerPulseSent) {
    showToast({
      tone: 'warning',
      message: `${recordedMessage}, but the drawer did not open. Use its key.`,
    });
  }
}
