import { z } from 'zod';
import { truncateText } from '../../utils/truncateText';

const MAX_ENTRY_COUNT = 100;
const MAX_DETAIL_LENGTH = 200;
/** Error messages quote their input, which can be a token or a name, and a PIN is a number. */
const SENSITIVE_TEXT = /["“].*["”]|\d{4,}/gs;

/** Records a caught error. `source` names the operation, and never contains a value. */
export type LogError = (source: string, error: unknown) => void;

export interface ErrorLogEntry {
  source: string;
  detail: string;
  /** The time of the latest occurrence. */
  time: string;
  count: number;
}

function describeError(error: unknown): string {
  return error instanceof z.ZodError
    ? error.issues.map(({ path, code }) => `${path.join('.') || 'body'}: ${code}`).join(', ')
    : String(error);
}

export function createLogEntry(source: string, error: unknown, time: string): ErrorLogEntry {
  const detail = describeError(error).replace(SENSITIVE_TEXT, '…');
  return { source, detail: truncateText(detail, MAX_DETAIL_LENGTH), time, count: 1 };
}

/** Puts `entry` first. A repeat only raises its count, so that an outage evicts no other entry. */
export function addLogEntry(entries: ErrorLogEntry[], entry: ErrorLogEntry): ErrorLogEntry[] {
  const repeat = entries.find(
    other => other.source === entry.source && other.detail === entry.detail,
  );
  const newest = { ...entry, count: entry.count + (repeat?.count ?? 0) };
  return [newest, ...entries.filter(other => other !== repeat)].slice(0, MAX_ENTRY_COUNT);
}
