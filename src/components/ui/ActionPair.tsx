import type { ReactElement, ReactNode } from 'react';
import { useLayout } from '../../hooks/ui/useLayout';
import { ButtonRow } from './ButtonRow';

interface ActionPairProps {
  mainAction: ReactNode;
  secondaryAction: ReactNode;
  /** Whether the main action is above the other one when they are stacked. */
  isMainFirst?: boolean;
}

/** Two buttons in their parent's column, or in one row on a phone in landscape. */
export function ActionPair({
  mainAction,
  secondaryAction,
  isMainFirst = false,
}: ActionPairProps): ReactElement {
  if (useLayout().isPhoneLandscape) {
    return (
      <ButtonRow>
        {secondaryAction}
        {mainAction}
      </ButtonRow>
    );
  }
  return (
    <>
      {isMainFirst ? mainAction : secondaryAction}
      {isMainFirst ? secondaryAction : mainAction}
    </>
  );
}
