import { readDocuments, starterFile } from '../../scripts/catalogue/read.js';
import { importFile } from '../../scripts/catalogue/store.js';

/** Loads starter files as `npm run catalogue:import` does. 'sources' are the real news sites. */
export async function seedCatalogue(db, kinds = ['fields', 'makers', 'guns']) {
  for (const kind of kinds) await importFile(db, kind, starterFile(kind));
}

/** The documents of a starter file, with their ids. */
export const starterRows = async (kind) => (await readDocuments(kind, starterFile(kind))).documents;
