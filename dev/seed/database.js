import { CATALOGUE_SCHEMAS } from '@sabacho/functions/models/catalogue.js';
import { mapValues } from 'es-toolkit';
import { withoutTriggers } from '../server/triggers.js';
import { TEST_LOGINS } from '../testLogins.js';
import { seedCatalogue } from './catalogue.js';
import { seedSecondPlayer, seedVeteran } from './samplePlayers.js';

/** Does the catalogue trigger's work, for rows that were written while it was off. */
export const renewCatalogueVersions = (db) =>
  db.doc('meta/catalogue').set(mapValues(CATALOGUE_SCHEMAS, () => new Date()));

export async function seedIfEmpty(db, ports) {
  if ((await db.listCollections()).length > 0) return;
  await withoutTriggers(ports, async () => {
    await Promise.all([
      seedCatalogue(db),
      seedVeteran(db, TEST_LOGINS.veteran),
      seedSecondPlayer(db, TEST_LOGINS.second),
    ]);
    await renewCatalogueVersions(db);
  });
}
