import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useCartHeading } from '../../hooks/cart/useCartHeading';
import { useLayout } from '../../hooks/ui/useLayout';
import { NoteButton } from '../note/NoteButton';
import { StatusBadges } from '../status/StatusBadges';
import { Header } from '../ui/Header';
import { ClearCartButton } from './ClearCartButton';

/** A phone in portrait has no room for the badges. The banner still reports a lost connection. */
export function CartHeader(): ReactElement {
  const navigation = useAppNavigation();
  const { isLandscape, isTablet } = useLayout();
  const heading = useCartHeading();
  return (
    <Header
      {...heading}
      onBack={navigation.goBack}
      trailing={
        <>
          {(isTablet || isLandscape) && <StatusBadges />}
          <NoteButton />
          <ClearCartButton />
        </>
      }
    />
  );
}
