import type { TcpAdapter, TcpSocket } from '../adapters/types';
import type { PrinterConfig } from '../domain/setup/printerConfig';
import { STATUS_QUERY } from './escPosCommands';
import { countCompletions, parsePrinterStatus, type PrinterStatus } from './printerStatus';

/** One TCP connection to a printer. Every wait has a timeout, and no method rejects. */
export class PrinterConnection {
  private state: 'connecting' | 'open' | 'closed' = 'connecting';
  private readonly socket: TcpSocket;
  private receivedBytes: number[] = [];
  private queryCount = 0;
  private pendingWriteCount = 0;
  private onChange?: () => void;

  constructor(tcp: TcpAdapter, { ip, port }: PrinterConfig) {
    this.socket = tcp.connect({
      host: ip,
      port,
      onConnect: () => {
        this.state = 'open';
        this.onChange?.();
      },
      onData: bytes => {
        this.receivedBytes = this.receivedBytes.concat(Array.from(bytes));
        this.onChange?.();
      },
      onClose: () => this.markClosed(),
    });
  }

  get isOpen(): boolean {
    return this.state === 'open';
  }

  /** The answer to the latest status query, or null while there is none. */
  get status(): PrinterStatus | null {
    return parsePrinterStatus(this.receivedBytes, this.queryCount - 1);
  }

  /** Whether the printer has answered any status query on this connection. */
  get hasAnswered(): boolean {
    return parsePrinterStatus(this.receivedBytes, 0) !== null;
  }

  /** How many completion queries the printer has answered. */
  get completionCount(): number {
    return countCompletions(this.receivedBytes);
  }

  /** Resolves to whether the connection opened within `timeoutMs`. */
  waitForOpen(timeoutMs: number): Promise<boolean> {
    return this.waitUntil(() => this.isOpen, timeoutMs);
  }

  /** Resolves to whether the operating system accepted all written bytes within `timeoutMs`. */
  waitForWrites(timeoutMs: number): Promise<boolean> {
    return this.waitUntil(() => this.pendingWriteCount === 0, timeoutMs);
  }

  /** Resolves to whether the latest status query was answered within `timeoutMs`. */
  waitForStatus(timeoutMs: number): Promise<boolean> {
    return this.waitUntil(() => this.status !== null, timeoutMs);
  }

  /** Resolves to whether `completionCount` reached `expectedCount` within `timeoutMs`. */
  waitForCompletions(expectedCount: number, timeoutMs: number): Promise<boolean> {
    return this.waitUntil(() => this.completionCount >= expectedCount, timeoutMs);
  }

  /** Writes `commands` and then a status query, whose answer proves only that they were received. */
  async writeWithStatusQuery(commands: readonly number[]): Promise<void> {
    this.queryCount += 1;
    this.pendingWriteCount += 1;
    try {
      await this.socket.write(Uint8Array.from(commands.concat(STATUS_QUERY)));
      this.pendingWriteCount -= 1;
      this.onChange?.();
    } catch {
      this.markClosed();
    }
  }

  close(): void {
    this.socket.close();
  }

  private markClosed(): void {
    this.state = 'closed';
    this.onChange?.();
  }

  /** Resolves to `isSatisfied()` once it is true, the connection ends or `timeoutMs` elapses. */
  private waitUntil(isSatisfied: () => boolean, timeoutMs: number): Promise<boolean> {
    return new Promise(resolve => {
      const timer = setTimeout(() => resolve(false), timeoutMs);
      this.onChange = () => {
        if (isSatisfied() || this.state === 'closed') {
          clearTimeout(timer);
          resolve(isSatisfied());
        }
      };
      this.onChange();
    });
  }
}
