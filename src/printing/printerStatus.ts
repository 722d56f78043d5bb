export type PrinterStatus = 'ready' | 'unreachable' | 'paper_out' | 'cover_open';

const OFFLINE_COVER_OPEN_MASK = 0x04;
const OFFLINE_PAPER_OUT_MASK = 0x20;
const OFFLINE_ERROR_MASK = 0x40;
const SENSOR_PAPER_OUT_MASK = 0x60;

/** Tests the fixed bits that distinguish a status byte from flow control and other output. */
function isStatusByte(byte: number): boolean {
  return (byte & 0x93) === 0x12;
}

/**
 * Returns the answer to the `STATUS_QUERY` at `queryIndex`, given all bytes received on the
 * connection, or null while that answer is incomplete.
 */
export function parsePrinterStatus(
  receivedBytes: readonly number[],
  queryIndex: number,
): PrinterStatus | null {
  const [offlineCause, paperSensor] = receivedBytes.filter(isStatusByte).slice(queryIndex * 2);
  if (offlineCause === undefined || paperSensor === undefined) {
    return null;
  }
  // An open cover lifts the paper off its sensor, so the cover takes precedence.
  if (offlineCause & OFFLINE_COVER_OPEN_MASK) {
    return 'cover_open';
  }
  if (offlineCause & OFFLINE_PAPER_OUT_MASK || paperSensor & SENSOR_PAPER_OUT_MASK) {
    return 'paper_out';
  }
  // A printer in an error state, such as a cutter jam, prints nothing until it is reset.
  return offlineCause & OFFLINE_ERROR_MASK ? 'unreachable' : 'ready';
}

/** Counts the answers to `COMPLETION_QUERY`, whose bits 4 and 7 are always 0. */
export function countCompletions(receivedBytes: readonly number[]): number {
  return receivedBytes.filter(byte => (byte & 0x90) === 0).length;
}
