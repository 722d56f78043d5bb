import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { selectAgeCheck } from '../../store/selectors/lineSelectors';
import { ageCheckPostponed, selectPostponedAge } from '../../store/slices/cartFeedbackSlice';
import { Dialog } from '../ui/Dialog';
import { AgeCheckButtons } from './AgeCheckButtons';
import { describeAgeCheck } from './describeAgeCheck';
import { LatestBirthDate } from './LatestBirthDate';

/** Open while the cart has an unchecked age. A tap outside postpones the question until Pay. */
export function AgeCheckDialog(): ReactElement | null {
  const dispatch = useAppDispatch();
  const check = useAppSelector(selectAgeCheck);
  const postponedAge = useAppSelector(selectPostponedAge);
  if (!check || check.age <= (postponedAge ?? 0)) {
    return null;
  }
  return (
    <Dialog
      icon={IdCard}
      tone="warning"
      {...describeAgeCheck(check)}
      dismissOnBackdropPress
      onDismiss={() => dispatch(ageCheckPostponed(check.age))}
      actions={<AgeCheckButtons isMainFirst check={check} />}
    >
      <LatestBirthDate age={check.age} />
    </Dialog>
  );
}
