import { CATALOGUE_SCHEMAS } from '@sabacho/functions/models/catalogue.js';
import { chunk, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { bumpCatalogueVersion } from '../../functions/catalogue/version.js';
import { db, unique } from '../support/admin.js';
import { recordChange, untriggered } from './harness.js';

const versionsIn = async (database) => (await database.doc('meta/catalogue').get()).data() ?? {};

test.each(Object.keys(CATALOGUE_SCHEMAS))('any edit gives %s a new version', async (name) => {
  const row = db.collection(name).doc();
  const version = async () => (await versionsIn(db))[name];
  for (const data of [{ name: 'Added' }, { name: 'Renamed' }, null]) {
    const before = await version();
    await recordChange(row, data);
    await expect.poll(version).not.toEqual(before);
  }
});

test("a source's health changes no version, and its name changes only its own", async () => {
  const source = untriggered.db.collection('newsSources').doc();
  async function versionsAfter(data) {
    await bumpCatalogueVersion(untriggered.db, await recordChange(source, data));
    return versionsIn(untriggered.db);
  }
  await untriggered.db.doc('meta/catalogue').set({ guns: 'by hand', newsSources: 'by hand' });

  const first = await versionsAfter({ name: 'News' });
  expect(await versionsAfter({ name: 'News', health: { lastError: 'timeout' } })).toEqual(first);
  const second = await versionsAfter({ name: 'Renamed', health: {} });
  expect(second.newsSources).not.toEqual(first.newsSources);
  expect(second.guns).toBe('by hand');
});

test('of the events from an import of 5,000 rows, only the first few write', async () => {
  const prefix = unique('gun');
  const changes = [];
  for (const page of chunk(range(5000), 500)) {
    const refs = page.map((index) => untriggered.db.doc(`guns/${prefix}-${index}`));
    const before = await refs[0].get();
    const batch = untriggered.db.batch();
    for (const ref of refs) batch.set(ref, { model: ref.id });
    await batch.commit();
    changes.push(...(await untriggered.db.getAll(...refs)).map((after) => ({ before, after })));
  }
  const deliver = (wave) =>
    Promise.all(wave.map((change) => bumpCatalogueVersion(untriggered.db, change)));

  const [firstWave, ...laterWaves] = chunk(changes, 50);
  await deliver(firstWave);
  const { guns } = await versionsIn(untriggered.db);
  expect(guns.toMillis()).toBeGreaterThan(changes.at(-1).after.updateTime.toMillis());
  for (const wave of laterWaves) await deliver(wave);
  expect((await versionsIn(untriggered.db)).guns).toEqual(guns);
});
