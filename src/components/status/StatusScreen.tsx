import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { StatusBadges } from './StatusBadges';
import { StatusBanner } from './StatusBanner';

interface StatusScreenProps extends ComponentProps<typeof Screen> {
  title: string;
  subtitle?: string;
  offlineMessage?: string;
  isBackDisabled?: boolean;
  /** Shown after the status badges. */
  headerAction?: ReactNode;
}

/** A screen with Back, the status badges and the status banner. */
export function StatusScreen({
  title,
  subtitle,
  offlineMessage,
  isBackDisabled,
  headerAction,
  ...props
}: StatusScreenProps): ReactElement {
  const { goBack } = useAppNavigation();
  const header = (
    <Header
      title={title}
      subtitle={subtitle}
      onBack={goBack}
      isBackDisabled={isBackDisabled}
      trailing={
        <>
          <StatusBadges />
          {headerAction}
        </>
      }
    />
  );
  return (
    <Screen header={header} banner={<StatusBanner offlineMessage={offlineMessage} />} {...props} />
  );
}
