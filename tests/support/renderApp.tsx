import { configure, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createFakeAdapters, type FakeAdapters } from '../../dev/adapters/fakeAdapters';
import type { FakeStore } from '../../dev/fakeStore';
import { getProductByName } from '../../dev/fixtures';
import type { FakeServerOptions } from '../../dev/server/fakeServer';
import { App } from '../../src/App';
import { setUpRegister, type HeadlessRegister, type RegisterOptions } from './headlessRegister';
import { addCleanup, startTestStore, TEST_CONFIG } from './testStore';
import { waitUntil } from './waitUntil';

const DEVICES = {
  phone: { deviceType: 'phone', width: 390, height: 844 },
  smallPhone: { deviceType: 'phone', width: 360, height: 640 },
  tablet: { deviceType: 'tablet', width: 1180, height: 820 },
} as const;

/** A catalog of a few tiles renders several times faster than the whole fixture. */
const PRODUCTS = ['Canvas Tote Bag', 'Hass Avocado', 'Sourdough Loaf', 'Whole Milk 1 gal'].map(
  getProductByName,
);

export interface AppOptions extends Omit<RegisterOptions, 'adapters'> {
  serverOptions?: FakeServerOptions;
  /** `tablet` has two panes. Defaults to `phone`. */
  device?: keyof typeof DEVICES;
  /** Prepares state through thunks before the app launches, such as a filled cart. */
  arrange?(register: HeadlessRegister, testStore: FakeStore): unknown;
  /** Replaces `config` until the app launches. */
  arrangeConfig?: RegisterOptions['config'];
}

export interface RenderedApp extends FakeStore {
  adapters: FakeAdapters;
  /** Kills the app and launches it again on the same storage. */
  restart(): Promise<void>;
}

// React's development build captures a stack for every element, and Jest raises the limit to 100.
Error.stackTraceLimit = 6;

configure({ asyncUtilTimeout: 15_000, concurrentRoot: true });

// Real sockets and timers update the tree at any moment, as on a phone, so act() cannot wrap them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Renders the whole App against its own server and printer, and resolves once it has launched. */
export async function renderApp(options: AppOptions = {}): Promise<RenderedApp> {
  const testStore = await startTestStore({
    products: PRODUCTS,
    ...options.serverOptions,
    // The fixture's favorites would hide part of a small catalog.
    storeProfile: { favoriteProductIds: null, ...options.serverOptions?.storeProfile },
  });
  const adapters = createFakeAdapters();
  const { deviceType, width, height } = DEVICES[options.device ?? 'phone'];
  adapters.deviceInfo.deviceType = deviceType;
  const size = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });

  const register = await setUpRegister(testStore.server, {
    ...options,
    adapters,
    config: options.arrangeConfig ?? options.config,
  });
  await options.arrange?.(register, testStore);
  await register.quit();

  const config = { ...TEST_CONFIG, ...options.config };
  let unmount: () => void;

  async function launchApp(): Promise<void> {
    unmount = render(<App adapters={adapters} config={config} />).unmount;
    await waitUntil(() => screen.queryByLabelText('Starting Tillway') === null);
  }

  addCleanup(() => unmount());
  await launchApp();
  return {
    ...testStore,
    adapters,
    restart() {
      unmount();
      return launchApp();
    },
  };
}
