import { PassThrough } from 'node:stream';
import type { ServerEvent } from '../../src/api/schemas/events';
import { ApiError } from './errors';

export interface EventHub {
  openStream(deviceId: string): PassThrough;
  countStreams(): number;
  publish(event: ServerEvent): void;
  /** Writes `text` to every stream as it is. */
  writeText(text: string): void;
  /** Ends the streams of `deviceId`, or all streams. */
  closeStreams(deviceId?: string): void;
  setEnabled(isEnabled: boolean): void;
}

function formatEvent({ event, data }: ServerEvent): string {
  return `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;
}

const HEARTBEAT_TEXT = formatEvent({ event: 'heartbeat', data: {} });

export function createEventHub(heartbeatIntervalMs: number): EventHub {
  const subscriptions = new Map<
    PassThrough,
    { deviceId: string; timer: ReturnType<typeof setTimeout> }
  >();
  let acceptsStreams = true;

  function unsubscribe(stream: PassThrough): void {
    clearInterval(subscriptions.get(stream)?.timer);
    subscriptions.delete(stream);
  }

  function openStream(deviceId: string): PassThrough {
    if (!acceptsStreams) {
      throw new ApiError('events_unavailable');
    }
    const stream = new PassThrough();
    const timer = setInterval(() => stream.write(HEARTBEAT_TEXT), heartbeatIntervalMs);
    subscriptions.set(stream, { deviceId, timer });
    stream.on('close', () => unsubscribe(stream));
    stream.write(HEARTBEAT_TEXT);
    return stream;
  }

  function writeText(text: string): void {
    subscriptions.forEach((_subscription, stream) => stream.write(text));
  }

  function closeStreams(deviceId?: string): void {
    subscriptions.forEach((subscription, stream) => {
      if (deviceId === undefined || subscription.deviceId === deviceId) {
        unsubscribe(stream);
        stream.end();
      }
    });
  }

  return {
    openStream,
    countStreams: () => subscriptions.size,
    publish: event => writeText(formatEvent(event)),
    writeText,
    closeStreams,
    setEnabled(isEnabled) {
      acceptsStreams = isEnabled;
      if (!isEnabled) {
        closeStreams();
      }
    },
  };
}
