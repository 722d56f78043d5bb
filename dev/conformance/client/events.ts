import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { expect } from 'expect';
import { serverEventSchema, type ServerEvent } from '../../../src/api/schemas/events';
import type { HttpClient } from './httpClient';
import { parseContract } from './responses';

/** Opens the event stream, runs `action` after the first heartbeat, and returns the next `eventType`. */
export async function captureEvent(
  client: HttpClient,
  eventType: ServerEvent['event'],
  action: () => Promise<unknown>,
): Promise<ServerEvent['data']> {
  const { response, exchange } = await client.openStream('/events');
  expect(response.headers.get('content-type')).toMatch(/^text\/event-stream/);
  const reader = response.body?.getReader();
  const decoder = new TextDecoder();
  const messages: EventSourceMessage[] = [];
  const parser = createParser({ onEvent: message => messages.push(message) });

  async function waitForEvent(event: ServerEvent['event']): Promise<ServerEvent['data']> {
    const message = messages.find(candidate => candidate.event === event);
    if (message) {
      return parseContract({ event, data: JSON.parse(message.data) }, serverEventSchema).data;
    }
    const chunk = await reader?.read().catch(() => undefined);
    if (!chunk?.value) {
      throw new Error(`The stream ended or timed out without a "${event}" event`);
    }
    const text = decoder.decode(chunk.value, { stream: true });
    exchange.response += ` ${JSON.stringify(text)}`;
    parser.feed(text);
    return waitForEvent(event);
  }

  await waitForEvent('heartbeat');
  await action();
  const data = await waitForEvent(eventType);
  await reader?.cancel();
  return data;
}
