import type { AgeCheck } from '../../../domain/cart/ageCheck';
import type { Result } from '../../../utils/result';
import type { AppThunk } from '../../types';
import { removeCartLine } from './cartThunks';
import { editCart } from './editCart';

export function confirmAgeCheck({ age }: AgeCheck): AppThunk<Result> {
  return editCart({ checkedAge: age });
}

/** Removes the lines that need the age. Those with a lower minimum age are asked about next. */
export function declineAgeCheck({ lines }: AgeCheck): AppThunk {
  return dispatch => lines.forEach(line => dispatch(removeCartLine(line.id)));
}
