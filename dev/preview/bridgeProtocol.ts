/** The WebSocket endpoint of the printer bridge. Its query holds the TCP `host` and `port`. */
export const BRIDGE_PATH = '/printer-bridge';

/** The one text message, sent when TCP has connected. Binary messages carry the TCP bytes. */
export const CONNECTED_MESSAGE = 'connected';
