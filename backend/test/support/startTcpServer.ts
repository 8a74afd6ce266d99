import {once} from 'node:events';
import {createServer, type AddressInfo, type Socket} from 'node:net';

/** Starts a TCP server on a free loopback port. After `stop`, `restart` listens on the same port. */
export async function startTcpServer(onConnection: (socket: Socket) => void) {
  const sockets: Socket[] = [];
  const server = createServer(socket => {
    sockets.push(socket);
    socket.on('error', () => socket.destroy());
    onConnection(socket);
  });

  async function listenOnPort(port: number) {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  await listenOnPort(0);
  const {port} = server.address() as AddressInfo;
  return {
    host: `127.0.0.1:${port}`,
    restart: () => listenOnPort(port),
    async stop() {
      sockets.forEach(socket => socket.destroy());
      await new Promise(resolve => server.close(resolve));
    },
  };
}
