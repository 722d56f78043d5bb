import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import {
  DEFAULT_PRINTER_MODEL,
  EscPosDecoder,
  type PrintedLine,
  type PrinterEvent,
} from './escPosDecoder';
import { buildPrintedReceipt, type PrintedReceipt } from './printedReceipt';

export const PRINTER_FAULTS = [
  'paper_out',
  'cover_open',
  /** Runs out of paper after the next line, and keeps the rest of the job in its buffer. */
  'runs_out_mid_job',
  /** Accepts connections, but reads nothing until the fault clears. */
  'frozen',
  /** Never answers a query. */
  'ignores_status',
  /** Answers DLE EOT, but not GS r. */
  'ignores_completion',
  /** Resets a new connection while another is open. */
  'single_connection',
  /** Accepts a new connection while another is open, but reads it only after that one closes. */
  'queues_connections',
  /** Resets the connection after the first line of a receipt, and loses the rest. */
  'resets_mid_job',
] as const;

export type PrinterFault = (typeof PRINTER_FAULTS)[number];

/** An ESC/POS printer on a real TCP port. */
export class FakePrinter {
  readonly receipts: PrintedReceipt[] = [];
  readonly faults = new Set<PrinterFault>();
  model = DEFAULT_PRINTER_MODEL;
  drawerPulseCount = 0;
  /** Every accepted connection, including those that a fault reset. */
  connectionCount = 0;

  private readonly server = createServer({ pauseOnConnect: true, noDelay: true }, socket =>
    this.acceptConnection(socket),
  );
  private readonly sockets = new Set<Socket>();
  private readonly chunks: Buffer[] = [];
  /** The commands that wait while the printer is offline. They outlive their connection. */
  private readonly receiveBuffer: { event: PrinterEvent; socket: Socket }[] = [];
  /** What has printed since the last cut. */
  private readonly uncutLines: PrintedLine[] = [];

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
    this.updateReading();
    this.executeBufferedCommands();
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
    this.receiveBuffer.length = 0;
    this.sockets.forEach(socket => socket.destroy());
    if (this.isRunning) {
      await once(this.server.close(), 'close');
    }
  }

  private acceptConnection(socket: Socket): void {
    this.connectionCount += 1;
    socket.on('error', () => socket.destroy());
    if (this.sockets.size > 0 && this.faults.has('single_connection')) {
      socket.resetAndDestroy();
      return;
    }

    const decoder = new EscPosDecoder(event => this.receiveCommand(event, socket), this.model);
    this.sockets.add(socket);
    socket.on('data', chunk => {
      this.chunks.push(chunk);
      decoder.decodeChunk(chunk);
    });
    socket.on('close', () => {
      this.sockets.delete(socket);
      this.updateReading();
    });
    this.updateReading();
  }

  private updateReading(): void {
    Array.from(this.sockets).forEach((socket, index) => {
      const isQueued = index > 0 && this.faults.has('queues_connections');
      if (isQueued || this.faults.has('frozen')) {
        socket.pause();
      } else {
        socket.resume();
      }
    });
  }

  /** Executes a real-time command on arrival, and buffers any other. */
  private receiveCommand(event: PrinterEvent, socket: Socket): void {
    if (socket.destroyed) {
      return;
    }
    if (event.type === 'status_query') {
      this.sendAnswer(socket, this.getStatusByte(event.statusType));
    } else if (event.type === 'real_time_drawer_pulse') {
      this.drawerPulseCount += 1;
    } else {
      this.receiveBuffer.push({ event, socket });
      this.executeBufferedCommands();
    }
  }

  private executeBufferedCommands(): void {
    while (!this.isOffline) {
      const command = this.receiveBuffer.shift();
      if (!command) {
        return;
      }
      this.executeCommand(command.event, command.socket);
    }
  }

  private executeCommand(event: PrinterEvent, socket: Socket): void {
    if (event.type === 'line') {
      this.printLine(event.line, socket);
    } else if (event.type === 'cut') {
      this.receipts.push(buildPrintedReceipt(this.uncutLines.splice(0)));
    } else if (event.type === 'drawer_pulse') {
      this.drawerPulseCount += 1;
    } else if (event.type === 'completion_query' && !this.faults.has('ignores_completion')) {
      this.sendAnswer(socket, 0);
    }
  }

  private printLine(line: PrintedLine, socket: Socket): void {
    this.uncutLines.push(line);
    if (this.faults.delete('runs_out_mid_job')) {
      this.faults.add('paper_out');
    }
    if (this.faults.has('resets_mid_job')) {
      socket.resetAndDestroy();
    }
  }

  private sendAnswer(socket: Socket, byte: number): void {
    if (socket.writable && !this.faults.has('ignores_status')) {
      socket.write(Uint8Array.of(byte));
    }
  }

  private get isOffline(): boolean {
    return this.faults.has('paper_out') || this.faults.has('cover_open');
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
