import TcpSockets from 'react-native-tcp-socket';
import type { TcpAdapter } from '../types';

export const tcpAdapter: TcpAdapter = {
  connect({ host, port, onConnect, onData, onClose }) {
    // The `interface` option is omitted: on Android it binds the whole process permanently.
    const socket = TcpSockets.createConnection({ host, port }, onConnect);

    socket.on('data', data => {
      // The library emits strings only after setEncoding, which is never called.
      if (typeof data !== 'string') {
        onData(Uint8Array.from(data));
      }
    });
    socket.on('end', () => {
      // A write after the peer has closed throws in Android's native module and crashes the app.
      // On a destroyed socket it throws in JavaScript instead.
      socket.destroy();
      onClose();
    });
    socket.on('error', onClose);
    socket.on('close', onClose);

    return {
      write: bytes =>
        new Promise((resolve, reject) => {
          socket.write(bytes, undefined, error => (error ? reject(error) : resolve()));
        }),
      close() {
        // end() ignores a socket that is still connecting. Once connected, it flushes on iOS.
        if (socket.pending) {
          socket.destroy();
        } else {
          socket.end();
        }
      },
    };
  },
};
