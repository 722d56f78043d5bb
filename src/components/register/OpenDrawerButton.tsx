import type { ReactElement } from 'react';
import { isDelivered } from '../../domain/receipt/delivery';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useAsyncAction } from '../../hooks/app/useAsyncAction';
import { selectHasPrinter } from '../../store/selectors/printerSelectors';
import { openDrawerForCount } from '../../store/thunks/printing/printThunks';
import { SUCCESS } from '../../utils/result';
import { DRAWER_FAILURE_TEXT } from '../status/printFailureText';
import { LinkButton } from '../ui/LinkButton';
import { hideToast, showToast } from '../ui/showToast';

/** Opens the drawer to count it. A register without a printer has no button. */
export function OpenDrawerButton(): ReactElement | null {
  const dispatch = useAppDispatch();
  const hasPrinter = useAppSelector(selectHasPrinter);
  const opening = useAsyncAction(async () => {
    hideToast();
    const drawerPulse = await dispatch(openDrawerForCount());
    if (!isDelivered(drawerPulse)) {
      showToast({ tone: 'warning', message: `${DRAWER_FAILURE_TEXT[drawerPulse]} Use its key.` });
    }
    return SUCCESS;
  });

  return hasPrinter ? (
    <LinkButton label="Open drawer" disabled={opening.isBusy} onPress={opening.runAction} />
  ) : null;
}
