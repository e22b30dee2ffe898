import path from 'node:path';
import { readSpreadsheetText } from './file.js';
import { KINDS } from './kinds.js';
import { makerDirectory } from './makers.js';
import { parseRows } from './rows.js';

export const starterFile = (kindName) =>
  path.resolve(import.meta.dirname, '../../catalogue', `${kindName}.csv`);

async function openMakers(stored) {
  const { documents: starter } = await readDocuments('makers', starterFile('makers'));
  return makerDirectory({ starter, stored });
}

export async function readRows(kindName, file, storedMakers) {
  const text = await readSpreadsheetText(file);
  const makers = kindName === 'guns' ? await openMakers(storedMakers) : undefined;
  return parseRows(text, KINDS[kindName], makers);
}

/** The documents that a file would add to an empty database, in file order and with their ids. */
export async function readDocuments(kindName, file) {
  const { rows, notes } = await readRows(kindName, file);
  const { defaults } = KINDS[kindName];
  return { documents: rows.map(({ id, values }) => ({ id, ...defaults, ...values })), notes };
}
