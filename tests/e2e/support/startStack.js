import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { seedCatalogue } from '../../../dev/seed/catalogue.js';
import { LOOPBACK, ROOT } from '../../../dev/server/environment.js';
import { exportDevEntry } from '../../../dev/server/expo.js';
import { serveSampleNews } from '../../../dev/server/news.js';
import { runNewsJob } from '../../../functions/news/job.js';
import { db } from '../../support/admin.js';
import ensureEmulators from '../../support/ensureEmulators.js';
import { ports } from '../../support/ports.js';

/** Builds the dev entry and serves it. Resolves to the function that stops the server. */
export async function serveBuiltApp() {
  // Expo only exports into the folder of the entry that it builds.
  await exportDevEntry('dist');
  const server = createServer(sirv(path.join(ROOT, 'dev/dist'), { single: true })).listen(
    ports.app,
    LOOPBACK,
  );
  await once(server, 'listening');
  return () => server.close().closeAllConnections();
}

export default async function startStack() {
  const stopEmulators = await ensureEmulators();
  const [stopApp, stopSites] = await Promise.all([
    serveBuiltApp(),
    serveSampleNews(db, { host: LOOPBACK, port: ports.sites }),
    seedCatalogue(db),
  ]);
  await runNewsJob({ db });
  return () => Promise.all([stopApp(), stopSites(), stopEmulators()]);
}
