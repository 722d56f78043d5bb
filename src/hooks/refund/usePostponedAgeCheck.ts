import { useLayoutEffect } from 'react';
import { selectAgeCheck } from '../../store/selectors/lineSelectors';
import { ageCheckPostponed } from '../../store/slices/cartFeedbackSlice';
import { useAppDispatch, useAppSelector } from '../app/reduxHooks';

/** While `isActive`, no ID is asked for. If the cart is sold after all, Pay still asks. */
export function usePostponedAgeCheck(isActive: boolean): void {
  const dispatch = useAppDispatch();
  const age = useAppSelector(state => (isActive ? selectAgeCheck(state)?.age : undefined));
  // A layout effect, so that the dialog is never painted.
  useLayoutEffect(() => {
    if (age !== undefined) {
      dispatch(ageCheckPostponed(age));
    }
  }, [age, dispatch]);
}
