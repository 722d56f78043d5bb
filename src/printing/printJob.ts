import type { TcpAdapter } from '../adapters/types';
import type { AppConfig } from '../config';
import type { LogError } from '../domain/diagnostics/errorLog';
import type { Delivery } from '../domain/receipt/delivery';
import type { Receipt } from '../domain/receipt/receipt';
import type { PrinterSettings } from '../domain/setup/printerSettings';
import { sleep } from '../utils/sleep';
import { deliverCommands } from './deliverCommands';
import { encodeReceipt } from './encodeReceipt';
import { DRAWER_PULSE, REAL_TIME_DRAWER_PULSE } from './escPosCommands';
import { PrinterConnection } from './printerConnection';
import type { PrinterStatus } from './printerStatus';

export interface PrintJob {
  tcp: TcpAdapter;
  settings: PrinterSettings;
  config: AppConfig;
  document?: Receipt;
  /** Requests one drawer pulse, which is dropped unless it can be sent before this epoch time. */
  pulseExpiresAtMs?: number;
  /** Whether this printer has answered a status query before. If so, silence is a fault. */
  isStatusExpected: boolean;
  logError?: LogError;
}

export interface PrintJobResult {
  printerStatus: PrinterStatus;
  document: Delivery;
  drawerPulse: Delivery;
}

export const NOTHING_SENT = { document: 'not_sent', drawerPulse: 'not_sent' } as const;

/**
 * Connects and queries the status, or resolves to null after `printerConnectTimeoutMs`. A busy
 * printer refuses or drops a connection; retrying is safe because only the query was written.
 */
async function connectToPrinter(job: PrintJob): Promise<PrinterConnection | null> {
  const { tcp, settings, config, isStatusExpected } = job;
  const deadline = Date.now() + config.printerConnectTimeoutMs;
  while (true) {
    const connection = new PrinterConnection(tcp, settings);
    if (await connection.waitForOpen(deadline - Date.now())) {
      connection.writeWithStatusQuery([]);
      const timeoutMs = Math.max(
        config.printerStatusTimeoutMs,
        isStatusExpected ? deadline - Date.now() : 0,
      );
      const hasAnswered = await connection.waitForStatus(timeoutMs);
      // A frozen printer accepts a connection, and would execute a job whenever it recovers.
      if (connection.isOpen && (hasAnswered || !isStatusExpected)) {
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

async function sendRealTimePulse(
  connection: PrinterConnection,
  config: AppConfig,
): Promise<Delivery> {
  connection.writeWithStatusQuery(REAL_TIME_DRAWER_PULSE);
  return (await connection.waitForStatus(config.printerStatusTimeoutMs))
    ? 'assumed'
    : 'unconfirmed';
}

async function sendCommands(
  connection: PrinterConnection,
  documentBytes: number[] | undefined,
  { config, pulseExpiresAtMs = 0 }: PrintJob,
): Promise<PrintJobResult> {
  const initialStatus = connection.status ?? 'ready';
  const shouldPulse = Date.now() < pulseExpiresAtMs;
  if (initialStatus !== 'ready' || (!shouldPulse && !documentBytes)) {
    // An offline printer would buffer the document, and Reprint would then duplicate it.
    const drawerPulse = shouldPulse ? await sendRealTimePulse(connection, config) : 'not_sent';
    return { printerStatus: initialStatus, document: 'not_sent', drawerPulse };
  }

  // The pulse goes first, so that a fault during the document cannot lose it.
  const segments = [shouldPulse ? DRAWER_PULSE : [], documentBytes ?? []];
  const { printerStatus, deliveries } = await deliverCommands(connection, segments, config);
  const [drawerPulse = 'unconfirmed', document = 'unconfirmed'] = deliveries;
  return {
    printerStatus,
    document: documentBytes ? document : 'not_sent',
    drawerPulse: shouldPulse ? drawerPulse : 'not_sent',
  };
}

/**
 * Pulses the drawer and prints `document` over one connection; with neither, it only reads the
 * status. It rejects only if encoding throws, and never resends. Callers serialize jobs.
 */
export async function sendPrintJob(
  job: PrintJob,
): Promise<PrintJobResult & { hasAnswered: boolean }> {
  // Encoding comes first so that it does not occupy a printer that other registers share.
  const documentBytes = job.document && encodeReceipt(job.document, job.settings);
  const connection = await connectToPrinter(job).catch(error => {
    // The adapter throws synchronously for an address or a socket that the platform rejects.
    job.logError?.('Printer connection', error);
    return null;
  });
  if (!connection) {
    return { printerStatus: 'unreachable', ...NOTHING_SENT, hasAnswered: false };
  }
  const result = await sendCommands(connection, documentBytes, job);
  connection.close();
  return { ...result, hasAnswered: connection.hasAnswered };
}
