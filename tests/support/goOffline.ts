import { screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import type { FakeServer } from '../../dev/server/fakeServer';
import { offlineTimerElapsed } from '../../src/store/slices/connectionSlice';
import type { ReduxStore } from '../../src/store/types';
import { waitUntil } from './waitUntil';

/**
 * Stops `server`, and expires the rendered app's offline timer. A short `offlineAfterMs` is no
 * substitute: it also expires during a slow render, while the server is up.
 */
export async function goOffline(server: FakeServer): Promise<void> {
  const store: ReduxStore = screen.UNSAFE_getByType(Provider).props.store;
  await server.stop();
  // Health checks are serial, so after a miss no earlier response can restore Online.
  await waitUntil(() => store.getState().connection.missedCheckCount > 0);
  store.dispatch(offlineTimerElapsed());
}
