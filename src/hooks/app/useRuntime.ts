import { useEffect, useState } from 'react';
import type { DeviceAdapters } from '../../adapters/types';
import type { AppConfig } from '../../config';
import { createRuntime } from '../../store/createRuntime';
import type { ReduxStore } from '../../store/types';

interface RuntimeHandle {
  /** Null during the first render. */
  store: ReduxStore | null;
  /** Replaces the runtime with one that reads storage afresh. */
  restartRuntime(): void;
}

/** Runs one runtime for as long as the component is mounted. */
export function useRuntime(adapters: DeviceAdapters, config: AppConfig): RuntimeHandle {
  const [store, setStore] = useState<ReduxStore | null>(null);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    const handle = createRuntime(adapters, config);
    setStore(handle.store);
    return handle.stopRuntime;
  }, [adapters, config, restartCount]);

  return { store, restartRuntime: () => setRestartCount(count => count + 1) };
}
