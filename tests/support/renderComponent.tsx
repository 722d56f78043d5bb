import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { createFakeAdapters, type FakeAdapters } from '../../dev/adapters/fakeAdapters';
import { AdaptersContext } from '../../src/adapters/AdaptersContext';
import { OverlayProvider } from '../../src/components/ui/OverlayProvider';
import { TapFilterProvider } from '../../src/components/ui/TapFilterProvider';

/** Renders a component that needs no store. */
export function renderComponent(element: ReactElement): { adapters: FakeAdapters } {
  const adapters = createFakeAdapters();

  function Providers({ children }: PropsWithChildren) {
    return (
      <AdaptersContext value={adapters}>
        <TapFilterProvider>
          <OverlayProvider>{children}</OverlayProvider>
        </TapFilterProvider>
      </AdaptersContext>
    );
  }

  render(element, { wrapper: Providers });
  return { adapters };
}
