import { connect } from 'node:net';
import type { TcpAdapter } from '../../src/adapters/types';

export function createNodeTcpAdapter(): TcpAdapter {
  return {
    connect({ host, port, onConnect, onData, onClose }) {
      const socket = connect({ host, port, noDelay: true }, onConnect);
      socket.on('data', onData);
      socket.on('error', () => onClose());
      socket.on('close', () => onClose());

      return {
        write: bytes =>
          new Promise((resolve, reject) => {
            socket.write(bytes, error => (error ? reject(error) : resolve()));
          }),
        // Like the phone's socket, this does not flush pending writes.
        close: () => socket.destroy(),
      };
    },
  };
}
