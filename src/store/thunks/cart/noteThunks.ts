import { MAX_NOTE_LENGTH } from '../../../domain/cart/cart';
import { normalizeTypedText } from '../../../utils/normalizeTypedText';
import type { Result } from '../../../utils/result';
import type { AppThunk } from '../../types';
import { editCart } from './editCart';

/** Sets the order note. A blank `text` removes it. */
export function saveOrderNote(text: string): AppThunk<Result> {
  const note = normalizeTypedText(text).slice(0, MAX_NOTE_LENGTH);
  return editCart({ note: note || undefined });
}
