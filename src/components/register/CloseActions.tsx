import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import type { AsyncAction } from '../../hooks/app/useAsyncAction';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectIsCloseUnconfirmed } from '../../store/slices/registerSlice';
import { cancelClose } from '../../store/thunks/register/closingThunks';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ErrorText } from '../ui/ErrorText';
import { LinkButton } from '../ui/LinkButton';
import { useToastAction } from '../ui/useToastAction';
import { DifferenceNoteDialog } from './DifferenceNoteDialog';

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
  const canKeepOpen = !isAlreadyClosed && isCloseUnconfirmed && Boolean(closing.failure);

  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const cancellation = useToastAction(
    () => dispatch(cancelClose()),
    () => navigation.popTo('Sell'),
  );

  function submitNote(note: string): void {
    setIsNoteOpen(false);
    closing.runAction(note);
  }

  return (
    <>
      {canKeepOpen ? (
        <View style={styles.failure}>
          <View style={styles.message}>
            <ErrorText message={closing.failure?.message} />
          </View>
          <LinkButton
            label="Keep register open"
            weight="semibold"
            disabled={cancellation.isBusy}
            onPress={cancellation.runAction}
          />
        </View>
      ) : (
        <ErrorText message={closing.failure?.message} align="center" />
      )}
      <Buttons>
        {!isAlreadyClosed && (
          <Button
            variant="outline"
            label="Count again"
            disabled={closing.isBusy || cancellation.isBusy}
            onPress={onCountAgain}
          />
        )}
        <Button
          label={isAlreadyClosed ? 'Finish closing' : 'Close register'}
          busy={closing.isBusy}
          disabled={cancellation.isBusy}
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

const styles = StyleSheet.create({
  failure: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
