import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { DeviceAdapters, TcpAdapter } from '../../src/adapters/types';
import type { AppConfig } from '../../src/config';
import { AppProcess } from './appProcess';
import type { Counts } from './counts';

/** A phone whose storage outlives each app process, and the faults that it can have. */
export class SimulatedDevice {
  private app: AppProcess | null = null;
  private pendingKill: { writeCount: number; timing: 'before' | 'after' } | null = null;
  private killTimer: ReturnType<typeof setTimeout> | undefined;
  private writeFailure = { writeCount: 0, keyPattern: /./ };
  private refusedConnectionCount = 0;

  constructor(
    private readonly adapters: DeviceAdapters,
    private readonly config: AppConfig,
    private readonly counts: Counts,
  ) {}

  get runningApp(): AppProcess | null {
    return this.app?.isAlive ? this.app : null;
  }

  /** Returns the running app, launching it from storage if it was killed. */
  async launchApp(): Promise<AppProcess> {
    if (this.runningApp) {
      return this.runningApp;
    }
    const adapters = { ...this.adapters, tcp: { connect: this.connectToPrinter } };
    const app = new AppProcess(adapters, this.config, this.interceptWrite);
    this.app = app;
    await app.waitUntilStarted();
    return app;
  }

  /** Kills the app just before or after write number `writeCount` from now, to either storage. */
  killAtWrite(writeCount: number, timing: 'before' | 'after'): void {
    this.pendingKill = { writeCount, timing };
  }

  killAfterDelay(delayMs: number): void {
    clearTimeout(this.killTimer);
    this.killTimer = setTimeout(() => this.killApp(), delayMs);
  }

  failWrites(writeCount: number, keyPattern: RegExp): void {
    this.writeFailure = { writeCount, keyPattern };
  }

  refusePrinterConnections(connectionCount: number): void {
    this.refusedConnectionCount = connectionCount;
  }

  clearFaults(): void {
    clearTimeout(this.killTimer);
    this.pendingKill = null;
    this.writeFailure.writeCount = 0;
    this.refusedConnectionCount = 0;
  }

  shutDown(): void {
    this.clearFaults();
    this.runningApp?.kill();
  }

  private killApp(): void {
    if (this.runningApp) {
      this.counts.increment('kills');
      this.runningApp.kill();
    }
  }

  /** Returns when to kill the app, if the current write is the chosen one. */
  private takeKillTiming(): 'before' | 'after' | null {
    if (this.pendingKill === null || --this.pendingKill.writeCount > 0) {
      return null;
    }
    const { timing } = this.pendingKill;
    this.pendingKill = null;
    return timing;
  }

  private readonly interceptWrite = async (key: string, applyWrite: () => Promise<void>) => {
    // A phone's write crosses to native code, so requests and timers can overtake it.
    await yieldToEventLoop();
    const killTiming = this.takeKillTiming();
    if (killTiming === 'before') {
      this.killApp();
    }
    try {
      if (this.writeFailure.writeCount > 0 && this.writeFailure.keyPattern.test(key)) {
        this.writeFailure.writeCount -= 1;
        this.counts.increment('failed writes');
        throw new Error(`injected write failure for key "${key}"`);
      }
      await applyWrite();
    } finally {
      if (killTiming === 'after') {
        this.killApp();
      }
    }
  };

  private readonly connectToPrinter: TcpAdapter['connect'] = options => {
    if (this.refusedConnectionCount === 0) {
      return this.adapters.tcp.connect(options);
    }
    this.refusedConnectionCount -= 1;
    setTimeout(options.onClose);
    return { write: () => Promise.reject(new Error('the printer is off')), close: () => undefined };
  };
}
