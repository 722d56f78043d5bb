import type { ReactElement } from 'react';
import type { AgeCheck } from '../../domain/cart/ageCheck';
import { countItems } from '../../domain/cart/cart';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { confirmAgeCheck, declineAgeCheck } from '../../store/thunks/cart/ageCheckThunks';
import { ActionPair } from '../ui/ActionPair';
import { Button } from '../ui/Button';
import { showFailure } from '../ui/showFailure';

interface AgeCheckButtonsProps {
  check: AgeCheck;
  /** True in a dialog. A footer has its main action last. */
  isMainFirst?: boolean;
}

export function AgeCheckButtons({ check, isMainFirst }: AgeCheckButtonsProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ActionPair
      isMainFirst={isMainFirst}
      mainAction={
        <Button label="ID checked" onPress={() => showFailure(dispatch(confirmAgeCheck(check)))} />
      }
      secondaryAction={
        <Button
          variant="outline"
          label={countItems(check.lines) > 1 ? 'Remove items' : 'Remove item'}
          onPress={() => dispatch(declineAgeCheck(check))}
        />
      }
    />
  );
}
