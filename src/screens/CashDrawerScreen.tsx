import type { ReactElement } from 'react';
import { MovementActions } from '../components/cashDrawer/MovementActions';
import { PendingMovementCard } from '../components/cashDrawer/PendingMovementCard';
import { SessionMovements } from '../components/cashDrawer/SessionMovements';
import { StatusScreen } from '../components/status/StatusScreen';
import { hideToast } from '../components/ui/showToast';
import type { CashMovementType } from '../domain/register/cashMovement';
import { useAppSelector } from '../hooks/app/reduxHooks';
import { useIsScreenFocused } from '../hooks/app/useIsScreenFocused';
import type { ScreenProps } from '../navigation/types';
import { selectIsOffline } from '../store/slices/connectionSlice';
import { selectPendingMovement } from '../store/slices/registerSlice';

/** Shows no expected cash, because the closing count is blind. */
export function CashDrawerScreen({ navigation }: ScreenProps<'CashDrawer'>): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  const pendingMovement = useAppSelector(selectPendingMovement);
  // A movement is also pending while the form above this screen sends it for the first time.
  const isFocused = useIsScreenFocused();

  function openForm(type: CashMovementType): void {
    hideToast();
    navigation.navigate('CashMovement', { type });
  }

  return (
    <StatusScreen title="Cash drawer" offlineMessage="Recording needs the store server.">
      {pendingMovement && isFocused ? (
        <PendingMovementCard request={pendingMovement.request} isOffline={isOffline} />
      ) : (
        <MovementActions disabled={isOffline} onSelect={openForm} />
      )}
      <SessionMovements />
    </StatusScreen>
  );
}
