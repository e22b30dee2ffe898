import { once } from 'es-toolkit';
import { execa } from 'execa';
import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ID } from '../ports.js';
import { LOCAL_ONLY_ENV, LOOPBACK, ROOT } from './environment.js';
import { checkPrerequisites } from './prerequisites.js';

const EMULATORS = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];

function emulatorConfig({ folder, host, ports }) {
  const emulators = Object.fromEntries(
    EMULATORS.map((name) => [name, { host, port: ports[name] }]),
  );
  emulators.firestore.websocketPort = ports.firestoreSocket;
  return {
    firestore: { rules: path.join(ROOT, 'firestore.rules') },
    functions: { source: path.relative(folder, path.join(ROOT, 'functions')) },
    emulators: { ...emulators, ui: { enabled: false }, singleProjectMode: false },
  };
}

/** Starts Auth, Firestore and Functions. With `dataFolder`, their data outlasts the run. */
export async function startEmulators({ ports, host = LOOPBACK, dataFolder }) {
  await checkPrerequisites(host, ports);
  const folder = path.join(ROOT, '.local', `emulators-${ports.app}`);
  const logFile = path.join(folder, 'output.log');
  await mkdir(folder, { recursive: true });
  await writeFile(
    path.join(folder, 'firebase.json'),
    JSON.stringify(emulatorConfig({ folder, host, ports })),
  );

  const persistence = dataFolder ? ['--import', dataFolder, '--export-on-exit'] : [];
  const cli = execa(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      ...persistence,
    ],
    {
      cwd: folder,
      // The CLI finds its running emulators through a temporary file, one for each project id.
      env: { ...LOCAL_ONLY_ENV, TMPDIR: folder },
      all: true,
      buffer: false,
      reject: false,
      stdin: 'ignore',
      // Out of the terminal's reach: a second interrupt would make the CLI skip saving its data.
      detached: true,
    },
  );
  cli.all.pipe(createWriteStream(logFile));
  const interrupt = once(() => cli.kill('SIGINT'));
  process.on('exit', interrupt);

  await new Promise((resolve, reject) => {
    cli.all.on('data', (text) => String(text).includes('All emulators ready') && resolve());
    cli.then(() => reject(new Error(`The Firebase emulators did not start. See ${logFile}`)));
  });

  return {
    async stop() {
      interrupt();
      await cli;
    },
  };
}
