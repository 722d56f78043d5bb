import type { DeviceAdapters, TcpAdapter } from '../../src/adapters/types';
import type { AppConfig } from '../../src/config';
import { AppProcess } from './appProcess';
import type { Counts } from './counts';

export const CATALOG_KEY_PATTERNS = {
  segment: /productJournal-/,
  shard: /products-/,
  manifest: /productManifest/,
};

/** A kill just before or after write number `writeCount` from now to a matching key of either storage. */
export interface WriteKill {
  keyPattern: RegExp;
  writeCount: number;
  timing: 'before' | 'after';
}

/** A phone whose storage outlives each app process, and the faults that it can have. */
export class SimulatedDevice {
  private app: AppProcess | null = null;
  private readonly pendingKillsByPattern = new Map<string, WriteKill>();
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

  /** Replaces a pending kill with the same `keyPattern`. */
  killAtWrite(kill: WriteKill): void {
    this.pendingKillsByPattern.set(kill.keyPattern.source, { ...kill });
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
    this.pendingKillsByPattern.clear();
    this.writeFailure.writeCount = 0;
    this.refusedConnectionCount = 0;
  }

  /** Ends the faults and the app process. */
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

  /** Returns when to kill the app, if the current write of `key` is a chosen one. */
  private takeKillTiming(key: string): WriteKill['timing'] | null {
    for (const [source, kill] of this.pendingKillsByPattern) {
      if (kill.keyPattern.test(key) && --kill.writeCount === 0) {
        this.pendingKillsByPattern.delete(source);
        Object.entries(CATALOG_KEY_PATTERNS)
          .filter(([, keyPattern]) => keyPattern.test(key))
          .forEach(([name]) => this.counts.increment(`kills at a ${name} write`));
        return kill.timing;
      }
    }
    return null;
  }

  private readonly interceptWrite = async (key: string, applyWrite: () => Promise<void>) => {
    const killTiming = this.takeKillTiming(key);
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
