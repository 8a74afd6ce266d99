import {connect, type Socket} from 'node:net';
import {pipeline} from 'node:stream';

import {startTcpServer} from './startTcpServer';

/** Starts a TCP proxy to `databaseUrl`. After `hang`, its connections stay open and forward nothing. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const {hostname, port} = url;
  const sockets: Socket[] = [];
  const server = await startTcpServer(socket => {
    const upstream = connect(Number(port || 5432), hostname);
    sockets.push(socket, upstream);
    pipeline(socket, upstream, socket, () => socket.destroy());
  });
  url.host = server.host;
  return {
    ...server,
    url: url.href,
    hang: () => sockets.forEach(socket => socket.pause()),
  };
}
