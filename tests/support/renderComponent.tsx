import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { createFakeAdapters, type FakeAdapters } from '../../dev/adapters/fakeAdapters';
import { AdaptersContext } from '../../src/adapters/AdaptersContext';
import { OverlayProvider } from '../../src/components/ui/OverlayProvider';
import { DEFAULT_CONFIG } from '../../src/config';
import { ConfigContext } from '../../src/hooks/app/useConfig';

/** Consecutive tests press the same position faster than a double tap. */
const CONFIG = { ...DEFAULT_CONFIG, pressGuardMs: 0 };

/** Renders a component that needs no store. */
export function renderComponent(element: ReactElement): { adapters: FakeAdapters } {
  const adapters = createFakeAdapters();

  function Providers({ children }: PropsWithChildren) {
    return (
      <AdaptersContext value={adapters}>
        <ConfigContext value={CONFIG}>
          <OverlayProvider>{children}</OverlayProvider>
        </ConfigContext>
      </AdaptersContext>
    );
  }

  render(element, { wrapper: Providers });
  return { adapters };
}
