import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { IconButton } from '../ui/IconButton';

/** Replaces the menu while a locked register builds carts offline. */
export function BackToLockButton(): ReactElement {
  const navigation = useAppNavigation();
  return <IconButton icon={Lock} label="Back to lock screen" onPress={navigation.goBack} />;
}
