import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { cartDialogOpened } from '../../store/slices/cartFeedbackSlice';
import { selectCart } from '../../store/slices/cartsSlice';
import { sizes, spacing } from '../../theme';
import { Touchable } from '../ui/Touchable';
import { NoteText } from './NoteText';

/** The cart's note, which a tap edits. Renders nothing without one. */
export function NoteStrip(): ReactElement | null {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const note = useAppSelector(state => selectCart(state).note);
  return note ? (
    <Touchable
      aria-label={`Note: ${note}`}
      onPress={() => dispatch(cartDialogOpened({ type: 'note' }))}
      style={styles.strip}
    >
      <NoteText note={note} />
    </Touchable>
  ) : null;
}

const useStyles = createStyleHook(colors => ({
  strip: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.controlSurface,
  },
}));
