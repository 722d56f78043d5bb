import { Fragment, useState, type ReactElement } from 'react';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import type { AsyncAction } from '../../hooks/app/useAsyncAction';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectIsCloseUnconfirmed } from '../../store/slices/registerSlice';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ErrorText } from '../ui/ErrorText';
import { DifferenceNoteDialog } from './DifferenceNoteDialog';
import { KeepOpenButton } from './KeepOpenButton';

interface CloseActionsProps {
  closing: AsyncAction<[note?: string]>;
  needsNote: boolean;
  /** True when the server has closed the register, so that it takes no other count. */
  isAlreadyClosed: boolean;
  onCountAgain: () => void;
}

/** The footer of the count's review. */
export function CloseActions({
  closing,
  needsNote,
  isAlreadyClosed,
  onCountAgain,
}: CloseActionsProps): ReactElement {
  const { isShort } = useLayout();
  const Buttons = isShort ? ButtonRow : Fragment;
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const isCloseUnconfirmed = useAppSelector(selectIsCloseUnconfirmed);

  function submitNote(note: string): void {
    setIsNoteOpen(false);
    closing.runAction(note);
  }

  return (
    <>
      <ErrorText message={closing.failure?.message} align="center" />
      {!isAlreadyClosed && isCloseUnconfirmed && closing.failure && <KeepOpenButton />}
      <Buttons>
        {!isAlreadyClosed && (
          <Button
            variant="outline"
            label="Count again"
            disabled={closing.isBusy}
            onPress={onCountAgain}
          />
        )}
        <Button
          label={isAlreadyClosed ? 'Finish closing' : 'Close register'}
          busy={closing.isBusy}
          onPress={() => (needsNote ? setIsNoteOpen(true) : closing.runAction())}
        />
      </Buttons>
      <DifferenceNoteDialog
        isOpen={isNoteOpen}
        onSubmit={submitNote}
        onCancel={() => setIsNoteOpen(false)}
      />
    </>
  );
}
