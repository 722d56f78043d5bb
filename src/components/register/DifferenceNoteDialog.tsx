import { zodResolver } from '@hookform/resolvers/zod';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { MAX_DIFFERENCE_NOTE_LENGTH } from '../../domain/register/cashDifference';
import { normalizeTypedText } from '../../utils/normalizeTypedText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ControlledTextField } from '../ui/ControlledTextField';

const noteFormSchema = z.object({
  note: z.string().overwrite(normalizeTypedText).min(1, 'Say what happened.'),
});

interface DifferenceNoteDialogProps {
  isOpen: boolean;
  onSubmit: (note: string) => void;
  onCancel: () => void;
}

/** Stays mounted while closed, so that the note survives a cancelled approval or a failed close. */
export function DifferenceNoteDialog({
  isOpen,
  onSubmit,
  onCancel,
}: DifferenceNoteDialogProps): ReactElement | null {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { note: '' },
  });

  const submitNote = handleSubmit(({ note }) => onSubmit(note));

  return isOpen ? (
    <ConfirmDialog
      icon={NotebookPen}
      tone="warning"
      title="Explain the difference"
      message="The note is kept with this shift. A manager approves it next."
      confirmLabel="Continue"
      onConfirm={submitNote}
      onCancel={onCancel}
    >
      <ControlledTextField
        control={control}
        name="note"
        label="Note"
        multiline
        autoFocus
        autoCapitalize="sentences"
        maxLength={MAX_DIFFERENCE_NOTE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => submitNote()}
      />
    </ConfirmDialog>
  ) : null;
}
