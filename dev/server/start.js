import { MINUTE_MS } from '@sabacho/functions/models/time.js';
import { mkdir } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runNewsJob } from '../../functions/news/job.js';
import { portsFrom } from '../ports.js';
import { seedCatalogue } from '../seed/catalogue.js';
import { seedIfEmpty } from '../seed/database.js';
import { openEmulatedAdmin } from './admin.js';
import { startEmulators } from './emulators.js';
import { LOOPBACK, ROOT } from './environment.js';
import { serveDevEntry } from './expo.js';
import { serveSampleNews } from './news.js';

const NEWS_EVERY_MS = 30 * MINUTE_MS;

const OPTIONS = {
  port: { type: 'string', default: '7400' },
  phone: { type: 'boolean' },
  'real-news': { type: 'boolean' },
};

const stops = [];
let isStopping = false;

async function shutDown(exitCode) {
  if (isStopping) return;
  isStopping = true;
  // Cut short, the Firebase CLI leaves Java running, and seeding leaves half a database.
  await starting;
  await Promise.allSettled(stops.map((stop) => stop()));
  process.exit(exitCode);
}

function findLanAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found)
    throw new Error('--phone needs this computer to be on the same network as the phone.');
  return found.address;
}

async function start() {
  const { values: options } = parseArgs({ options: OPTIONS });
  if (!/^\d{4,5}$/.test(options.port)) throw new Error('--port takes a number, such as 7500.');
  const ports = portsFrom(options.port);
  const lanAddress = options.phone && findLanAddress();
  const host = lanAddress ? '0.0.0.0' : LOOPBACK;

  // Apart, so that real and sample articles never share a feed.
  const dataFolder = path.join(ROOT, '.local', options['real-news'] ? 'data-real-news' : 'data');
  await mkdir(dataFolder, { recursive: true });
  console.log('Starting Sabacho. The first start takes about a minute.');
  stops.push((await startEmulators({ ports, host, dataFolder })).stop);
  if (isStopping) return;
  const app = serveDevEntry({ port: ports.app, lanAddress });
  stops.push(app.stop);

  const { db } = openEmulatedAdmin(ports);
  async function fillDatabase() {
    await seedIfEmpty(db, ports);
    if (options['real-news']) await seedCatalogue(db, ['sources']);
    else
      stops.push(
        await serveSampleNews(db, { host, port: ports.sites, publicHost: lanAddress ?? host }),
      );
    await runNewsJob({ db });
  }
  const filling = fillDatabase();
  await Promise.all([app.ready.finally(() => filling), filling]);
  setInterval(() => runNewsJob({ db }).catch(console.error), NEWS_EVERY_MS);

  const address = lanAddress
    ? `exp://${lanAddress}:${ports.app} in Expo Go`
    : `http://localhost:${ports.app}`;
  console.log(`\nOpen ${address}\nCtrl-C saves the data and stops everything.`);
  app.ended.then(() => shutDown(1));
}

const starting = start().catch((error) => {
  if (!isStopping) console.error(error.message);
  shutDown(1);
});

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => {
    if (!isStopping) console.log('Stopping. This takes a few seconds.');
    shutDown(0);
  });
}
