import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DiscardChangesGuardProps {
  hasChanges: boolean;
  /** Keeps the screen open without asking, because the changes may already be stored. */
  isSaving: boolean;
  title: string;
  message: string;
}

/** Asks before the screen closes while `hasChanges`, whether by button, gesture or Android's Back. */
export function DiscardChangesGuard({
  hasChanges,
  isSaving,
  title,
  message,
}: DiscardChangesGuardProps): ReactElement | null {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(isSaving ? null : data.action));

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmDialog
      icon={TriangleAlert}
      tone="warning"
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
