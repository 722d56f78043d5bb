import { EventEmitter } from 'node:events';
import TcpSockets from 'react-native-tcp-socket';
import { tcpAdapter } from './tcp';

jest.mock('react-native-tcp-socket', () => ({ createConnection: jest.fn() }));

function connectSocket({ pending = false } = {}) {
  const librarySocket = Object.assign(new EventEmitter(), {
    pending,
    write: jest.fn(),
    end: jest.fn(),
    destroy: jest.fn(),
  });
  jest.mocked(TcpSockets.createConnection).mockReset().mockReturnValue(librarySocket);
  const handlers = { onConnect: jest.fn(), onData: jest.fn(), onClose: jest.fn() };
  const socket = tcpAdapter.connect({ host: '192.168.1.50', port: 9100, ...handlers });
  return { librarySocket, socket, ...handlers };
}

test('connects with only a host and a port', () => {
  const { onConnect } = connectSocket();

  expect(TcpSockets.createConnection).toHaveBeenCalledWith(
    { host: '192.168.1.50', port: 9100 },
    onConnect,
  );
});

test('delivers received data as bytes', () => {
  const { librarySocket, onData } = connectSocket();

  librarySocket.emit('data', Buffer.from([0x12, 0x16]));

  expect(onData).toHaveBeenCalledWith(Uint8Array.of(0x12, 0x16));
});

test.each(['end', 'error', 'close'])('reports the %s event as a closed connection', eventName => {
  const { librarySocket, onClose } = connectSocket();

  librarySocket.emit(eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('destroys the socket when the peer closes it', () => {
  const { librarySocket } = connectSocket();

  librarySocket.emit('end');

  expect(librarySocket.destroy).toHaveBeenCalledTimes(1);
});

test('resolves a write when its callback reports success', async () => {
  const { librarySocket, socket } = connectSocket();
  librarySocket.write.mockImplementation((_bytes, _encoding, callback) => callback());

  await socket.write(Uint8Array.of(0x1b, 0x40));

  expect(librarySocket.write.mock.calls[0][0]).toEqual(Uint8Array.of(0x1b, 0x40));
});

test('rejects a write when its callback reports an error', async () => {
  const { librarySocket, socket } = connectSocket();
  librarySocket.write.mockImplementation((_bytes, _encoding, callback) =>
    callback(new Error('Broken pipe')),
  );

  await expect(socket.write(Uint8Array.of(0x1b))).rejects.toThrow('Broken pipe');
});

test('rejects a write to a destroyed socket', async () => {
  const { librarySocket, socket } = connectSocket();
  librarySocket.write.mockImplementation(() => {
    throw new Error('Socket is closed.');
  });

  await expect(socket.write(Uint8Array.of(0x1b))).rejects.toThrow('Socket is closed.');
});

test('closes a connected socket gracefully', () => {
  const { librarySocket, socket } = connectSocket();

  socket.close();

  expect(librarySocket.end).toHaveBeenCalledTimes(1);
  expect(librarySocket.destroy).not.toHaveBeenCalled();
});

test('aborts a socket that is still connecting', () => {
  const { librarySocket, socket } = connectSocket({ pending: true });

  socket.close();

  expect(librarySocket.destroy).toHaveBeenCalledTimes(1);
});
