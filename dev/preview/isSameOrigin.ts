import type { IncomingHttpHeaders } from 'node:http';

/**
 * Whether a request comes from a page of the preview. Browsers send `Origin` with every POST and
 * WebSocket handshake. Requiring a loopback name also rejects DNS rebinding.
 */
export function isSameOrigin({ origin, host = '' }: IncomingHttpHeaders): boolean {
  return /^(127\.0\.0\.1|localhost):\d+$/.test(host) && origin === `http://${host}`;
}
