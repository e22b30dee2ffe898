import { attempt } from 'es-toolkit';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ImportError } from './catalogue/errors.js';
import { KINDS } from './catalogue/kinds.js';
import { readDocuments } from './catalogue/read.js';

const CHANGES_SHOWN = 50;

const USAGE = `Usage: npm run catalogue:import -- <${Object.keys(KINDS).join('|')}> FILE [options]

Adds and updates rows from a CSV file, in the emulator of "npm run dev" unless told otherwise.

  --project ID  write to this Firebase project, with application default credentials
  --dry-run     only check the file; needs no database
  --json        with --dry-run, print the documents (use "npm run --silent" to pipe them)

docs/operating.md lists the columns.`;

const OPTIONS = {
  project: { type: 'string' },
  'dry-run': { type: 'boolean' },
  json: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
};

const misuse = (cause) => new ImportError(`${cause}\n\n${USAGE}`);
const printNotes = (notes) => notes.forEach((note) => console.error(`Note: ${note}`));

async function checkFile(kindName, file, { json }) {
  const { documents, notes } = await readDocuments(kindName, file);
  printNotes(notes);
  console.log(
    json
      ? JSON.stringify(documents, null, 2)
      : `${kindName}: ${documents.length} valid. This was a dry run, so nothing was written.`,
  );
}

function explainFirestoreError(error, description) {
  // Only Firestore's own errors have a numeric code: their gRPC status.
  if (typeof error.code !== 'number') throw error;
  throw new ImportError(
    `The import into ${description} stopped: ${error.message}\nSome rows may be written. Running it again is safe.`,
  );
}

async function loadFile(kindName, file, { project }) {
  // The Admin SDK takes longer to load than a whole dry run.
  const { openDatabase } = await import('./catalogue/database.js');
  const { importFile } = await import('./catalogue/store.js');

  const { db, description } = await openDatabase(project);
  const { added, changed, unchanged, notes } = await importFile(db, kindName, file)
    .catch((error) => explainFirestoreError(error, description))
    .finally(() => db.terminate());
  printNotes(notes);
  for (const { line, values, changes } of changed.slice(0, CHANGES_SHOWN)) {
    console.log(
      `Line ${line}: ${values.name ?? values.model} changed its ${Object.keys(changes).join(', ')}.`,
    );
  }
  console.log(
    `${kindName}: ${added.length} added, ${changed.length} changed, ${unchanged.length} unchanged in ${description}.`,
  );
}

async function main() {
  const [error, parsed] = attempt(() => parseArgs({ options: OPTIONS, allowPositionals: true }));
  if (error) throw misuse(error.message);
  const { values: options, positionals } = parsed;
  if (options.help) return console.log(USAGE);

  const [kindName, fileName] = positionals;
  if (positionals.length !== 2) throw misuse('Name one catalogue and one file.');
  if (!Object.hasOwn(KINDS, kindName)) throw misuse(`There is no catalogue called "${kindName}".`);
  if (options.json && !options['dry-run']) throw misuse('--json needs --dry-run.');
  if (options.project === '') throw misuse('--project needs a project id.');

  // npm runs scripts from the project's root, and keeps the user's own folder in INIT_CWD.
  const file = path.resolve(process.env.INIT_CWD ?? '.', fileName);
  return (options['dry-run'] ? checkFile : loadFile)(kindName, file, options);
}

try {
  await main();
} catch (error) {
  console.error(error instanceof ImportError ? error.message : error);
  process.exitCode = 1;
}
