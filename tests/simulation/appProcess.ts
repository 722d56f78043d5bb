import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { DeviceAdapters, KeyValueStorage, TcpSocket } from '../../src/adapters/types';
import type { AppConfig } from '../../src/config';
import { createRuntime, type Runtime } from '../../src/store/createRuntime';
import type { AppThunk, RootState } from '../../src/store/types';

/** Ends a cashier's step: a killed app shows no result. */
export class ProcessKilledError extends Error {}

/** Performs one storage write. It may fail it, or kill the process around it. */
type WriteInterceptor = (key: string, applyWrite: () => Promise<void>) => Promise<void>;

/** One launch of the app. After `kill`, it cannot write, print, send or show anything. */
export class AppProcess {
  isAlive = true;

  private readonly handle: Runtime;
  private readonly sockets: TcpSocket[] = [];

  constructor(
    adapters: DeviceAdapters,
    config: AppConfig,
    private readonly interceptWrite: WriteInterceptor,
  ) {
    const guardedAdapters: DeviceAdapters = {
      ...adapters,
      storage: this.guardStorage(adapters.storage),
      secureStorage: this.guardStorage(adapters.secureStorage),
      tcp: {
        connect: options => {
          this.assertAlive();
          const socket = adapters.tcp.connect(options);
          this.sockets.push(socket);
          return socket;
        },
      },
    };
    this.handle = createRuntime(guardedAdapters, config);
  }

  waitUntilStarted(): Promise<void> {
    return this.handle.started;
  }

  getState(): RootState {
    this.assertAlive();
    return this.handle.store.getState();
  }

  dispatch<Value>(thunk: AppThunk<Value>): Value {
    this.assertAlive();
    return this.handle.store.dispatch(thunk);
  }

  /** Dispatches `thunk`, and rejects if the process is killed before it resolves. */
  async dispatchAsync<Value>(thunk: AppThunk<Promise<Value>>): Promise<Value> {
    const value = await this.dispatch(thunk);
    this.assertAlive();
    return value;
  }

  kill(): void {
    this.isAlive = false;
    // A stopped store sends no further request.
    this.handle.stopRuntime();
    this.sockets.forEach(socket => socket.close());
  }

  private assertAlive(): void {
    if (!this.isAlive) {
      throw new ProcessKilledError('the app process was killed');
    }
  }

  private guardStorage(storage: KeyValueStorage): KeyValueStorage {
    const writeIfAlive = async (key: string, write: () => Promise<void>): Promise<void> => {
      // A phone's write crosses to native code, so requests, timers and a kill can overtake it.
      await yieldToEventLoop();
      this.assertAlive();
      await this.interceptWrite(key, async () => {
        this.assertAlive();
        await write();
      });
    };
    return {
      getItem: key => storage.getItem(key),
      setItem: (key, value) => writeIfAlive(key, () => storage.setItem(key, value)),
      removeItem: key => writeIfAlive(key, () => storage.removeItem(key)),
    };
  }
}
