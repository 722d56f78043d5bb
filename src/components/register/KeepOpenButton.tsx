import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { cancelClose } from '../../store/thunks/register/closingThunks';
import { LinkButton } from '../ui/LinkButton';
import { useToastAction } from '../ui/useToastAction';

/** Returns to selling after a close that the server does not confirm. */
export function KeepOpenButton(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { runAction, isBusy } = useToastAction(
    () => dispatch(cancelClose()),
    () => navigation.popTo('Sell'),
  );

  return (
    <LinkButton
      label="Keep register open"
      weight="semibold"
      disabled={isBusy}
      onPress={runAction}
    />
  );
}
