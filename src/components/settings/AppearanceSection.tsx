import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import {
  appearanceSelected,
  selectAppearanceSetting,
} from '../../store/slices/displaySettingsSlice';
import { ChoiceSection } from './ChoiceSection';

const OPTIONS = [
  { value: 'system', label: 'Auto', icon: SunMoon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
] as const;

export function AppearanceSection(): ReactElement {
  const dispatch = useAppDispatch();
  const setting = useAppSelector(selectAppearanceSetting);
  return (
    <ChoiceSection
      label="Appearance"
      options={OPTIONS}
      value={setting}
      onChange={value => dispatch(appearanceSelected(value))}
      caption="Applies at once. Auto follows this device’s dark mode."
    />
  );
}
