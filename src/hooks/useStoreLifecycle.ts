import { useEffect, useState } from 'react';
import type { DeviceAdapters } from '../adapters/types';
import type { AppConfig } from '../config';
import { createStore } from '../store/createStore';
import type { AppStore } from '../store/types';

interface StoreLifecycle {
  /** Null during the first render. */
  store: AppStore | null;
  /** Replaces the store with one that reads storage afresh. */
  restartStore(): void;
}

/** Runs one store for as long as the component is mounted. */
export function useStoreLifecycle(adapters: DeviceAdapters, config: AppConfig): StoreLifecycle {
  const [store, setStore] = useState<AppStore | null>(null);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    const handle = createStore(adapters, config);
    setStore(handle.store);
    return handle.stop;
  }, [adapters, config, restartCount]);

  return { store, restartStore: () => setRestartCount(count => count + 1) };
}
