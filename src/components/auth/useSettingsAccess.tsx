import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useManagerGate } from './useManagerGate';

interface SettingsAccess {
  openSettings(): void;
  approvalDialog: ReactNode;
}

export function useSettingsAccess(): SettingsAccess {
  const navigation = useAppNavigation();
  const { requireManager, approvalDialog } = useManagerGate();
  return {
    openSettings: () =>
      requireManager({
        subject: 'Settings',
        request: { approvalType: 'settings' },
        onGranted: () => navigation.navigate('Settings'),
      }),
    approvalDialog,
  };
}
