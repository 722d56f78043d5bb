import { createParser } from 'eventsource-parser';
import type { LogError } from '../domain/diagnostics/errorLog';
import { parseJson } from '../utils/parseJson';
import { logProblems, readResponse } from './readResponse';
import { readRetryAfterMs } from './retryAfter';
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

interface StreamEnd {
  /** 0 without a response. */
  status: number;
  retryAfterMs: number | undefined;
}

/**
 * Reads server-sent events until the stream ends, fails, idles or `signal` aborts. Unknown and
 * unreadable events are skipped.
 */
export function readEventStream(options: EventStreamOptions): Promise<StreamEnd> {
  return new Promise(resolve => {
    const request = new XMLHttpRequest();
    const parser = createParser({
      onEvent: ({ event, data }) => {
        const reading = readResponse(serverEventSchema, { event, data: parseJson(data) });
        logProblems(options.logError, 'GET /events', reading.problems);
        if (reading.ok) {
          options.onEvent(reading.value);
        }
      },
    });
    let consumedLength = 0;
    let idleTimer = setTimeout(closeStream, options.idleTimeoutMs);

    function closeStream(): void {
      const { status } = request;
      resolve({
        status,
        retryAfterMs: readRetryAfterMs(status, name => request.getResponseHeader(name)),
      });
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
