import { once } from 'node:events';
import { createServer } from 'node:http';
import { LOOPBACK } from '../server/environment.js';

/** Serves `respond` until `stop`, which also ends open connections. Port 0 takes any free port. */
export async function listen(respond, { host = LOOPBACK, port = 0, publicHost = host } = {}) {
  const server = createServer(respond).listen(port, host);
  await once(server, 'listening');
  return {
    origin: `http://${publicHost}:${server.address().port}`,
    stop: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
