import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** `disconnected` closes every connection. `stalled` keeps them open and forwards nothing. */
export type ProxyMode = 'forwarding' | 'disconnected' | 'stalled';

/** Starts a loopback TCP proxy for `databaseUrl`. The returned `url` connects through it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forwarding';

  function applyMode(socket: Socket) {
    if (mode === 'disconnected') socket.destroy();
    else if (mode === 'stalled') socket.pause();
    else socket.resume();
  }

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (chunk) => destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
    applyMode(source);
  }

  function setMode(nextMode: ProxyMode) {
    mode = nextMode;
    sockets.forEach(applyMode);
  }

  const listener = createServer((clientSocket) => {
    const databaseSocket = connect(Number(target.port || 5432), target.hostname);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;

  function close() {
    setMode('disconnected');
    listener.close();
  }

  return { url: url.href, setMode, close };
}
