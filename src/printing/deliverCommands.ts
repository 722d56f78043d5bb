import type { AppConfig } from '../config';
import type { Delivery } from '../domain/receipt/delivery';
import { COMPLETION_QUERY } from './escPosCommands';
import type { PrinterConnection } from './printerConnection';
import type { PrinterStatus } from './printerStatus';

/**
 * A printer with a full buffer reads only as fast as it prints, so `printerWriteTimeoutMs` is
 * allowed once for each block of this size, which is about 100 lines.
 */
const WRITE_TIMEOUT_BLOCK_BYTE_COUNT = 4_096;

/**
 * Waits on a printer that has not answered a query, and resolves to its status if it still has not.
 * It either ignores queries or is serving another register. In the second case, closing at once
 * would make its late answer reset the connection and discard the commands.
 */
async function waitForSilentPrinter(
  connection: PrinterConnection,
  timeoutMs: number,
  config: AppConfig,
): Promise<PrinterStatus | null> {
  if (!(await connection.waitForWrites(timeoutMs))) {
    return 'unreachable';
  }
  // Shorter than the connect timeout, so that another register's retries outlast it.
  if (await connection.waitForStatus(config.printerConnectTimeoutMs / 2)) {
    return null;
  }
  return connection.isOpen ? 'ready' : 'unreachable';
}

/** Polls the status until `expectedCount` completion queries are answered, or a fault stops them. */
async function waitForExecution(
  connection: PrinterConnection,
  expectedCount: number,
  timeoutMs: number,
  config: AppConfig,
): Promise<PrinterStatus> {
  const startedAtMs = Date.now();
  while (!(await connection.waitForCompletions(expectedCount, config.printerRetryDelayMs))) {
    const { status, completionCount, isOpen } = connection;
    const elapsedMs = Date.now() - startedAtMs;
    if (status !== null && status !== 'ready') {
      return status;
    }
    if (!isOpen || elapsedMs >= timeoutMs) {
      return 'unreachable';
    }
    if (status === 'ready') {
      const ignoresCompletionQueries =
        completionCount === 0 && elapsedMs >= config.printerStatusTimeoutMs;
      if (ignoresCompletionQueries) {
        return 'ready';
      }
      connection.writeWithStatusQuery([]);
    }
  }
  return 'ready';
}

/**
 * Writes `segments` once, each followed by a completion query, and resolves to the delivery of
 * each. A leading query shows whether the printer answers them at all.
 */
export async function deliverCommands(
  connection: PrinterConnection,
  segments: readonly number[][],
  config: AppConfig,
): Promise<{ printerStatus: PrinterStatus; deliveries: Delivery[] }> {
  const commands = COMPLETION_QUERY.concat(
    ...segments.map(bytes => bytes.concat(COMPLETION_QUERY)),
  );
  const timeoutMs =
    config.printerWriteTimeoutMs * Math.ceil(commands.length / WRITE_TIMEOUT_BLOCK_BYTE_COUNT);
  const isSilent = connection.status === null;
  const countBeforeSegments = connection.completionCount + 1;
  connection.writeWithStatusQuery(commands);

  const printerStatus =
    (isSilent ? await waitForSilentPrinter(connection, timeoutMs, config) : null) ??
    (await waitForExecution(connection, countBeforeSegments + segments.length, timeoutMs, config));

  const executedCount = connection.completionCount - countBeforeSegments;
  const unansweredDelivery = printerStatus === 'ready' ? 'assumed' : 'unconfirmed';
  return {
    printerStatus,
    deliveries: segments.map((_, index) =>
      index < executedCount ? 'confirmed' : unansweredDelivery,
    ),
  };
}
