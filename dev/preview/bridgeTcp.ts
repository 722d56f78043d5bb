import type { TcpAdapter } from '../../src/adapters/types';
import { BRIDGE_PATH, CONNECTED_MESSAGE } from './bridgeProtocol';

/** TCP for the browser: one WebSocket to the printer bridge per connection. */
export const bridgeTcp: TcpAdapter = {
  connect({ host, port, onConnect, onData, onClose }) {
    const query = new URLSearchParams({ host, port: String(port) });
    const webSocket = new WebSocket(`ws://${window.location.host}${BRIDGE_PATH}?${query}`);
    webSocket.binaryType = 'arraybuffer';
    webSocket.onclose = () => onClose();
    webSocket.onmessage = ({ data }) => {
      if (data === CONNECTED_MESSAGE) {
        onConnect();
      } else {
        onData(new Uint8Array(data));
      }
    };

    return {
      async write(bytes) {
        if (webSocket.readyState !== WebSocket.OPEN) {
          throw new Error(`The connection to ${host}:${port} is closed`);
        }
        webSocket.send(bytes);
      },
      close() {
        if (webSocket.readyState === WebSocket.CONNECTING) {
          // Chromium logs a warning when a WebSocket is closed during its handshake.
          webSocket.onopen = () => webSocket.close();
        } else {
          webSocket.close();
        }
      },
    };
  },
};
