import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** Stands before a database and can go away, as a restarting PostgreSQL does. */
export async function startDatabaseRelay(connectionString) {
  const { host, port, user, password, database } = new pg.Client({ connectionString });
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isUp = true;

  const relay = createServer(socket => {
    if (!isUp) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  const login = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgres://${login}@127.0.0.1:${relay.address().port}/${database}`,
    goDown() {
      isUp = false;
      sockets.forEach(socket => socket.destroy());
    },
    comeBack: () => (isUp = true),
    close: () => relay.close(),
  };
}
