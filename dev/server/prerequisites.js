import { execa } from 'execa';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOCAL_ONLY_ENV } from './environment.js';

const PROGRAMS = [
  [
    'java',
    '-version',
    'Java is missing. Install Java 17 or newer: the Firestore emulator runs on it.',
  ],
  [
    'firebase',
    '--version',
    'The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14',
  ],
];

async function checkProgram([program, flag, advice]) {
  const { failed } = await execa(program, [flag], { env: LOCAL_ONLY_ENV, reject: false });
  if (failed) throw new Error(advice);
}

async function checkPort(host, port) {
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch(() => {
    throw new Error(
      `Port ${port} is in use. Stop what is using it, or choose other ports (see docs/development.md).`,
    );
  });
  await once(server.close(), 'close');
}

/** Throws one line that names the first thing in the way. */
export async function checkPrerequisites(host, ports) {
  await Promise.all(PROGRAMS.map(checkProgram));
  for (const port of Object.values(ports)) await checkPort(host, port);
}
