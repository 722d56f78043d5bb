import { createParser } from 'eventsource-parser';
import type { LogError } from '../domain/diagnostics/errorLog';
import { parseJson } from '../utils/parseJson';
import { serverEventSchema, type ServerEvent } from './schemas/events';

/** XMLHttpRequest keeps the whole response in memory, so the stream ends at this length. */
const MAX_STREAM_LENGTH = 1_000_000;

interface EventStreamOptions {
  baseUrl: string;
  headers: Record<string, string>;
  idleTimeoutMs: number;
  signal: AbortSignal;
  logError: LogError;
  onOpen(): void;
  onEvent(event: ServerEvent): void;
}

/**
 * Reads server-sent events until the stream ends, fails, idles or `signal` aborts, and resolves
 * with the HTTP status (0 without a response). Unknown and malformed events are skipped.
 */
export function readEventStream(options: EventStreamOptions): Promise<number> {
  return new Promise(resolve => {
    const request = new XMLHttpRequest();
    const parser = createParser({
      onEvent: ({ event, data }) => {
        const parsed = serverEventSchema.safeParse({ event, data: parseJson(data) });
        if (parsed.success) {
          options.onEvent(parsed.data);
        } else {
          options.logError('GET /events', parsed.error);
        }
      },
    });
    let consumedLength = 0;
    let idleTimer = setTimeout(closeStream, options.idleTimeoutMs);

    function closeStream(): void {
      resolve(request.status);
      clearTimeout(idleTimer);
      options.signal.removeEventListener('abort', closeStream);
      request.onprogress = null;
      request.onloadend = null;
      request.abort();
    }

    function readChunk(): void {
      const text = request.responseText;
      if (request.status !== 200 || text.length > MAX_STREAM_LENGTH) {
        closeStream();
        return;
      }
      clearTimeout(idleTimer);
      idleTimer = setTimeout(closeStream, options.idleTimeoutMs);
      if (consumedLength === 0 && text.length > 0) {
        options.onOpen();
      }
      const chunk = text.slice(consumedLength);
      consumedLength = text.length;
      parser.feed(chunk);
    }

    request.open('GET', `${options.baseUrl}/events`);
    for (const [name, value] of Object.entries({
      ...options.headers,
      Accept: 'text/event-stream',
    })) {
      request.setRequestHeader(name, value);
    }
    // React Native delivers partial responses only if onprogress is set before send().
    request.onprogress = readChunk;
    request.onloadend = closeStream;
    options.signal.addEventListener('abort', closeStream);
    request.send();
  });
}
