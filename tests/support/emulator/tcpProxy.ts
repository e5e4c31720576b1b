import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { z } from 'zod';

import { LOOPBACK_HOST } from '../../../dev/endpoints';

/** `refusing` closes every connection. `silent` keeps them open and drops their data. */
type ProxyMode = 'forwarding' | 'refusing' | 'silent';

export interface TcpProxy {
  port: number;
  setMode(mode: ProxyMode): void;
  close(): Promise<void>;
}

/** Listens on a free loopback port, and forwards to `targetPort` on loopback. */
export async function startTcpProxy(targetPort: number): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forwarding';

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.setNoDelay(true);
    source.on('data', (chunk) => {
      if (mode === 'forwarding') destination.write(chunk);
    });
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  function destroySockets(): void {
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer((clientSocket) => {
    if (mode === 'refusing') {
      clientSocket.destroy();
      return;
    }
    const targetSocket = connect(targetPort, LOOPBACK_HOST);
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: z.object({ port: z.int() }).parse(server.address()).port,
    setMode(nextMode) {
      // A connection that has lost data cannot resume, so leaving `silent` closes it too.
      if (nextMode !== mode && nextMode !== 'silent') destroySockets();
      mode = nextMode;
    },
    async close() {
      destroySockets();
      await once(server.close(), 'close');
    },
  };
}
