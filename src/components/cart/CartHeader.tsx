import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useCartHeading } from '../../hooks/cart/useCartHeading';
import { NoteButton } from '../note/NoteButton';
import { StatusBadges } from '../status/StatusBadges';
import { Header } from '../ui/Header';
import { ClearCartButton } from './ClearCartButton';

export function CartHeader(): ReactElement {
  const navigation = useAppNavigation();
  const heading = useCartHeading();
  return (
    <Header
      {...heading}
      onBack={navigation.goBack}
      trailing={
        <>
          <StatusBadges />
          <NoteButton />
          <ClearCartButton />
        </>
      }
    />
  );
}
