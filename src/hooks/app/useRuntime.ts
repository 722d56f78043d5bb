import { useEffect, useState } from 'react';
import type { DeviceAdapters } from '../../adapters/types';
import type { AppConfig } from '../../config';
import { createRuntime, type Runtime } from '../../store/createRuntime';

interface RuntimeHandle {
  /** Null during the first render. */
  runtime: Runtime | null;
  /** Replaces the runtime with one that reads storage afresh. */
  restartRuntime(): void;
}

/** Runs one runtime for as long as the component is mounted. */
export function useRuntime(adapters: DeviceAdapters, config: AppConfig): RuntimeHandle {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    const newRuntime = createRuntime(adapters, config);
    setRuntime(newRuntime);
    return newRuntime.stopRuntime;
  }, [adapters, config, restartCount]);

  return { runtime, restartRuntime: () => setRestartCount(count => count + 1) };
}
