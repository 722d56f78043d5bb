import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { EmptyState } from '../ui/EmptyState';

export function OfflineState({ message }: { message: string }): ReactElement {
  return (
    <EmptyState icon={WifiOff} tone="error" title="The register is offline" message={message} />
  );
}
