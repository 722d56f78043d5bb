import { usePreventRemove, type NavigationAction } from '@react-navigation/native';

interface ExitGuardProps {
  isActive: boolean;
  onBlockedExit?: (action: NavigationAction) => void;
}

/**
 * Keeps its screen from closing. `usePreventRemove` renders its caller whenever any guard changes,
 * so a screen that called it directly would render twice.
 */
export function ExitGuard({ isActive, onBlockedExit }: ExitGuardProps): null {
  usePreventRemove(isActive, ({ data }) => onBlockedExit?.(data.action));
  return null;
}
