import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { MAX_NOTE_LENGTH } from '../../domain/cart/cart';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { selectCart } from '../../store/slices/cartsSlice';
import { saveOrderNote } from '../../store/thunks/cart/noteThunks';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ControlledTextField } from '../ui/ControlledTextField';
import { showFailure } from '../ui/showFailure';

export function NoteDialog({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const note = useAppSelector(state => selectCart(state).note ?? '');
  const { control, getValues } = useForm({ defaultValues: { note } });

  function saveNote(): void {
    onClose();
    showFailure(dispatch(saveOrderNote(getValues('note'))));
  }

  return (
    <ConfirmDialog
      icon={StickyNote}
      title="Order note"
      message={note ? 'Delete the text to remove the note.' : 'It prints on the receipt.'}
      confirmLabel="Save note"
      onConfirm={saveNote}
      onCancel={onClose}
    >
      <ControlledTextField
        control={control}
        name="note"
        label="Note"
        multiline
        autoFocus
        autoCapitalize="sentences"
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={saveNote}
      />
    </ConfirmDialog>
  );
}
