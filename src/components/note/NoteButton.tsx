import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { cartDialogOpened } from '../../store/slices/cartFeedbackSlice';
import { selectHasFeature } from '../../store/slices/catalogSlice';
import { LinkButton } from '../ui/LinkButton';

export function NoteButton(): ReactElement | null {
  const dispatch = useAppDispatch();
  return useAppSelector(state => selectHasFeature(state, 'sale_details')) ? (
    <LinkButton label="Note" onPress={() => dispatch(cartDialogOpened({ type: 'note' }))} />
  ) : null;
}
