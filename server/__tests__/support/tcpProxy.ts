import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Starts a loopback proxy in front of the test database, whose traffic a test can cut or stall. */
export const startDatabaseProxy = async databaseUrl => {
  const url = new URL(databaseUrl);
  const [host, port] = [decodeURIComponent(url.hostname), Number(url.port || 5432)];
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isCut = false;
  let losesNextCommit = false;

  const forward = (source, destination) => {
    sockets.add(source);
    source.on('error', () => destination.destroy()).pipe(destination);
  };
  const server = createServer({ noDelay: true }, client => {
    if (isCut) {
      client.destroy();
      return;
    }
    const upstream = connect({ ...target, noDelay: true });
    forward(client, upstream);
    forward(upstream, client);
    client.on('data', data => {
      if (losesNextCommit && data.includes('commit\0')) {
        losesNextCommit = false;
        upstream
          .unpipe()
          .once('data', () => client.destroy())
          .resume();
      }
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  const cut = () => {
    isCut = true;
    sockets.forEach(socket => socket.destroy());
  };
  return {
    databaseUrl: url.href,
    cut,
    restore: () => {
      isCut = false;
    },
    /** Stops forwarding on the open connections without closing them. */
    stall: () => sockets.forEach(socket => socket.unpipe()),
    /** Lets the next COMMIT succeed and drops its connection before the answer. */
    loseNextCommitAnswer: () => {
      losesNextCommit = true;
    },
    close: () => {
      cut();
      server.close();
    },
  };
};
