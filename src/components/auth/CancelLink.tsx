import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { LinkButton } from '../ui/LinkButton';

/** Leaves Pair again, from the banner. */
export function CancelLink(): ReactElement {
  const navigation = useAppNavigation();
  return <LinkButton label="Cancel" color="onFill" onPress={navigation.goBack} />;
}
