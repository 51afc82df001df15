import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Relays one test's connections to PostgreSQL, so that it can cause an outage that affects nobody else. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isAvailable = true;

  const server = createServer(downstream => {
    if (!isAvailable) {
      downstream.destroy();
      return;
    }
    const upstream = connect(target);
    for (const [socket, peer] of [
      [downstream, upstream],
      [upstream, downstream],
    ]) {
      sockets.add(socket);
      socket.setNoDelay().pipe(peer);
      socket.on('error', () => peer.destroy()).on('close', () => sockets.delete(socket));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href,
    startOutage() {
      isAvailable = false;
      sockets.forEach(socket => socket.destroy());
    },
    endOutage() {
      isAvailable = true;
    },
    close: () => server.close(),
  };
}
