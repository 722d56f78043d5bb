import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { EscPosDecoder, type PrintedLine, type PrinterEvent } from './escPosDecoder';
import { buildPrintedReceipt, type PrintedReceipt } from './printedReceipt';

export const PRINTER_FAULTS = [
  'paper_out',
  'cover_open',
  /** Never answers a status query. */
  'ignores_status',
  /** Resets a new connection while another is open. */
  'single_connection',
  /** Accepts a new connection while another is open, but reads it only after that one closes. */
  'queues_connections',
  /** Resets the connection after the first line of a receipt. */
  'resets_mid_job',
] as const;

export type PrinterFault = (typeof PRINTER_FAULTS)[number];

/** An ESC/POS printer on a real TCP port. */
export class FakePrinter {
  readonly receipts: PrintedReceipt[] = [];
  readonly faults = new Set<PrinterFault>();
  drawerPulseCount = 0;
  /** Every accepted connection, including those that a fault reset. */
  connectionCount = 0;

  private readonly server = createServer({ pauseOnConnect: true, noDelay: true }, socket =>
    this.acceptConnection(socket),
  );
  private readonly sockets = new Set<Socket>();
  private readonly chunks: Buffer[] = [];
  /** Receipts that arrived while printing was impossible. They print when the fault clears. */
  private readonly bufferedReceipts: PrintedReceipt[] = [];

  constructor(
    readonly host: string,
    public port: number,
  ) {}

  get isRunning(): boolean {
    return this.server.listening;
  }

  get receivedBytes(): Buffer {
    return Buffer.concat(this.chunks);
  }

  setFault(fault: PrinterFault, isActive: boolean): void {
    if (isActive) {
      this.faults.add(fault);
    } else {
      this.faults.delete(fault);
    }
    this.printBufferedReceipts();
  }

  /** Starts listening, on the same port after a `stop`. Rejects when the port is in use. */
  async start(): Promise<void> {
    if (this.isRunning) {
      return;
    }
    await once(this.server.listen(this.port, this.host), 'listening');
    const address = this.server.address();
    if (address && typeof address === 'object') {
      this.port = address.port;
    }
  }

  /** Drops every connection and the print buffer. The recorded output is kept. */
  async stop(): Promise<void> {
    this.bufferedReceipts.length = 0;
    this.sockets.forEach(socket => socket.destroy());
    if (this.isRunning) {
      await once(this.server.close(), 'close');
    }
  }

  private acceptConnection(socket: Socket): void {
    this.connectionCount += 1;
    socket.on('error', () => socket.destroy());
    const isBusy = this.sockets.size > 0;
    if (isBusy && this.faults.has('single_connection')) {
      socket.resetAndDestroy();
      return;
    }

    const paperLines: PrintedLine[] = [];
    const decoder = new EscPosDecoder(event => this.handleEvent(event, socket, paperLines));
    this.sockets.add(socket);
    socket.on('data', chunk => {
      this.chunks.push(chunk);
      decoder.decodeChunk(chunk);
    });
    socket.on('close', () => {
      this.sockets.delete(socket);
      const [nextSocket] = this.sockets;
      nextSocket?.resume();
    });
    if (!isBusy || !this.faults.has('queues_connections')) {
      socket.resume();
    }
  }

  private handleEvent(event: PrinterEvent, socket: Socket, paperLines: PrintedLine[]): void {
    if (socket.destroyed) {
      return;
    }
    if (event.type === 'line' && this.faults.has('resets_mid_job')) {
      socket.resetAndDestroy();
    } else if (event.type === 'line') {
      paperLines.push(event.line);
    } else if (event.type === 'cut') {
      this.bufferedReceipts.push(buildPrintedReceipt(paperLines.splice(0)));
      this.printBufferedReceipts();
    } else if (event.type === 'drawer_pulse') {
      this.drawerPulseCount += 1;
    } else if (event.type === 'status_query' && !this.faults.has('ignores_status')) {
      socket.write(Uint8Array.of(this.getStatusByte(event.statusType)));
    }
  }

  private get isOffline(): boolean {
    return this.faults.has('paper_out') || this.faults.has('cover_open');
  }

  private printBufferedReceipts(): void {
    if (!this.isOffline) {
      this.receipts.push(...this.bufferedReceipts.splice(0));
    }
  }

  /** Returns the answer to DLE EOT `statusType`. */
  private getStatusByte(statusType: number): number {
    const isPaperOut = this.faults.has('paper_out');
    const flagsByType: Record<number, number> = {
      1: this.isOffline ? 0x08 : 0,
      2: (this.faults.has('cover_open') ? 0x04 : 0) | (isPaperOut ? 0x20 : 0),
      4: isPaperOut ? 0x6c : 0,
    };
    return 0x12 | (flagsByType[statusType] ?? 0);
  }
}

/** Starts a fake printer. Port 0 selects an ephemeral port. */
export async function startFakePrinter({
  host = '127.0.0.1',
  port = 0,
} = {}): Promise<FakePrinter> {
  const printer = new FakePrinter(host, port);
  await printer.start();
  return printer;
}
