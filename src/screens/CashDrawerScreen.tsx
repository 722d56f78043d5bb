import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MovementActions } from '../components/cashDrawer/MovementActions';
import { PendingMovementCard } from '../components/cashDrawer/PendingMovementCard';
import { SessionMovements } from '../components/cashDrawer/SessionMovements';
import { TWO_COLUMN_MAX_WIDTH } from '../components/layout/Columns';
import { Panes } from '../components/layout/Panes';
import { StatusScreen } from '../components/status/StatusScreen';
import { ScrollArea } from '../components/ui/ScrollArea';
import { hideToast } from '../components/ui/showToast';
import type { CashMovementType } from '../domain/register/cashMovement';
import { useAppSelector } from '../hooks/app/reduxHooks';
import { useIsScreenFocused } from '../hooks/app/useIsScreenFocused';
import { useBottomInset } from '../hooks/ui/useBottomInset';
import { useLayout } from '../hooks/ui/useLayout';
import type { ScreenProps } from '../navigation/types';
import { selectIsOffline } from '../store/slices/connectionSlice';
import { selectPendingMovement } from '../store/slices/registerSlice';

/** Shows no expected cash, because the closing count is blind. */
export function CashDrawerScreen({ navigation }: ScreenProps<'CashDrawer'>): ReactElement {
  const { isTablet, isTwoPane } = useLayout();
  const paddingBottom = useBottomInset();
  const isOffline = useAppSelector(selectIsOffline);
  const pendingMovement = useAppSelector(selectPendingMovement);
  // A movement is also pending while the form above this screen sends it for the first time.
  const isScreenFocused = useIsScreenFocused();

  function openForm(type: CashMovementType): void {
    hideToast();
    navigation.navigate('CashMovement', { type });
  }

  const actions =
    pendingMovement && isScreenFocused ? (
      <PendingMovementCard request={pendingMovement.request} isOffline={isOffline} />
    ) : (
      <MovementActions disabled={isOffline} onSelect={openForm} />
    );

  return (
    <StatusScreen
      layout="full"
      title="Cash drawer"
      offlineMessage="Recording needs the store server."
    >
      <Panes sidePane={<ScrollArea contentStyle={{ paddingBottom }}>{actions}</ScrollArea>}>
        <ScrollArea contentStyle={[isTablet && styles.wide, { paddingBottom }]}>
          {!isTwoPane && actions}
          <SessionMovements isEmptyStateHidden={Boolean(pendingMovement) && !isTwoPane} />
        </ScrollArea>
      </Panes>
    </StatusScreen>
  );
}

const styles = StyleSheet.create({ wide: { maxWidth: TWO_COLUMN_MAX_WIDTH } });
