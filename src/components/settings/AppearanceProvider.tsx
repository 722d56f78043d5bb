import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { AppearanceContext } from '../../hooks/ui/useTheme';
import { selectAppearanceSetting } from '../../store/slices/displaySettingsSlice';
import type { Appearance } from '../../theme';

/** Overrides the system's appearance with the setting, in the app and in the native views. */
export function AppearanceProvider({
  systemAppearance,
  children,
}: PropsWithChildren<{ systemAppearance: Appearance }>): ReactElement {
  const { appearance } = useAdapters();

  const setting = useAppSelector(selectAppearanceSetting);
  useEffect(() => appearance.applySetting(setting), [appearance, setting]);

  return (
    <AppearanceContext value={setting === 'system' ? systemAppearance : setting}>
      {children}
    </AppearanceContext>
  );
}
