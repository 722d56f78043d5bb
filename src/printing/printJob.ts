import type { TcpAdapter } from '../adapters/types';
import type { AppConfig } from '../config';
import type { LogError } from '../domain/diagnostics/errorLog';
import type { Receipt } from '../domain/receipt/receipt';
import type { PrinterConfig } from '../domain/setup/printerConfig';
import { sleep } from '../utils/sleep';
import { encodeDrawerPulse, encodeReceipt } from './encodeReceipt';
import { PrinterConnection } from './printerConnection';
import type { PrinterStatus } from './printerStatus';

export interface PrintJob {
  tcp: TcpAdapter;
  printerConfig: PrinterConfig;
  config: AppConfig;
  receipt?: Receipt;
  shouldPulseDrawer: boolean;
  logError?: LogError;
}

export interface PrintJobResult {
  printerStatus: PrinterStatus;
  isPrinted: boolean;
  /** True whenever the pulse may have reached the printer, so that it is never repeated. */
  isDrawerPulseSent: boolean;
}

/**
 * A printer with a full buffer reads only as fast as it prints, so `printerWriteTimeoutMs` is
 * allowed once for each block of this size, which is about 100 lines.
 */
const WRITE_TIMEOUT_BLOCK_BYTE_COUNT = 4_096;

/**
 * Connects and queries the status, or resolves to null after `printerConnectTimeoutMs`. A busy
 * printer refuses or drops a connection; retrying is safe because only the query was written.
 */
async function connectToPrinter(job: PrintJob): Promise<PrinterConnection | null> {
  const { tcp, printerConfig, config } = job;
  const deadline = Date.now() + config.printerConnectTimeoutMs;
  while (true) {
    const connection = new PrinterConnection(tcp, printerConfig);
    if (await connection.waitForOpen(deadline - Date.now())) {
      connection.writeWithStatusQuery([]);
      await connection.waitForStatus(config.printerStatusTimeoutMs);
      if (connection.isOpen) {
        return connection;
      }
    }
    connection.close();
    if (Date.now() + config.printerRetryDelayMs >= deadline) {
      return null;
    }
    await sleep(config.printerRetryDelayMs);
  }
}

/** Writes `commands` once, and resolves to the printer's status after it received them. */
async function deliverCommands(
  connection: PrinterConnection,
  commands: readonly number[],
  config: AppConfig,
): Promise<PrinterStatus> {
  const blockCount = Math.ceil(commands.length / WRITE_TIMEOUT_BLOCK_BYTE_COUNT);
  const timeoutMs = config.printerWriteTimeoutMs * blockCount;
  const isAnsweringQueries = connection.status !== null;
  connection.writeWithStatusQuery(commands);

  if (isAnsweringQueries) {
    await connection.waitForStatus(timeoutMs);
    return connection.status ?? 'unreachable';
  }
  if (!(await connection.waitForWrites(timeoutMs))) {
    return 'unreachable';
  }
  // A silent printer either ignores queries or is still serving another register. In the second
  // case, closing now would make its late answer reset the connection and discard the commands.
  // The wait is shorter than the connect timeout, so that another register's retries outlast it.
  await connection.waitForStatus(config.printerConnectTimeoutMs / 2);
  return connection.status ?? (connection.isOpen ? 'ready' : 'unreachable');
}

/**
 * Prints `receipt` and pulses the drawer over one short connection; with neither, it only reads
 * the status. It rejects only if encoding throws, and never resends. Callers serialize jobs.
 */
export async function sendPrintJob(job: PrintJob): Promise<PrintJobResult> {
  const { printerConfig, config, receipt, shouldPulseDrawer } = job;
  const result: PrintJobResult = {
    printerStatus: 'unreachable',
    isPrinted: false,
    isDrawerPulseSent: false,
  };
  // Encoding comes first so that it does not occupy a printer that other registers share.
  const receiptBytes = receipt ? encodeReceipt(receipt, printerConfig.paperWidthMm) : [];
  const pulseBytes = shouldPulseDrawer ? encodeDrawerPulse() : [];
  try {
    const connection = await connectToPrinter(job);
    if (!connection) {
      return result;
    }

    const initialStatus = connection.status ?? 'ready';
    // A printer that cannot print would buffer the receipt, and Reprint would then duplicate it.
    const commands = initialStatus === 'ready' ? [...receiptBytes, ...pulseBytes] : [...pulseBytes];
    result.isDrawerPulseSent = shouldPulseDrawer;
    const finalStatus =
      commands.length > 0 ? await deliverCommands(connection, commands, config) : initialStatus;
    result.printerStatus = initialStatus === 'ready' ? finalStatus : initialStatus;
    result.isPrinted = receipt !== undefined && result.printerStatus === 'ready';
    connection.close();
    return result;
  } catch (error) {
    // The adapter throws synchronously for an address or a socket that the platform rejects.
    job.logError?.('Printer connection', error);
    return result;
  }
}
