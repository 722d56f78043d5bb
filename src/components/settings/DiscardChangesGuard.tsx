import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ConfirmDialog } from '../ui/ConfirmDialog';

/** Asks before the screen closes while `hasChanges`, whether by button, gesture or Android's Back. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmDialog
      icon={TriangleAlert}
      tone="warning"
      title="Discard your changes?"
      message="The printer settings are not saved yet."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
