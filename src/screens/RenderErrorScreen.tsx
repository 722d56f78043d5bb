import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';

export function RenderErrorScreen({ onContinue }: { onContinue: () => void }): ReactElement {
  return (
    <Screen footer={<Button label="Back to the register" onPress={onContinue} />}>
      <EmptyState
        icon={RotateCcw}
        tone="warning"
        titleVariant="title"
        title="This screen stopped working"
        message="Your cart, payments and held orders are kept. Go back to the register to carry on."
      />
    </Screen>
  );
}
