import {
  GUN_POWERS,
  GUN_TYPES,
  parseCatalogueDocument,
} from '@sabacho/functions/models/catalogue.js';
import { expect, test } from 'vitest';
import { starterRows } from '../../dev/seed/catalogue.js';
import { KINDS } from './kinds.js';

test.each(Object.keys(KINDS))('the app shows every value of the starter %s', async (kind) => {
  const rows = await starterRows(kind);
  expect(rows).not.toHaveLength(0);
  expect(rows.map((row) => parseCatalogueDocument(KINDS[kind].collection, row).data)).toEqual(rows);
});

test('the starter guns cover every maker, type and power source', async () => {
  const guns = await starterRows('guns');
  const makerIds = (await starterRows('makers')).map(({ id }) => id);
  const valuesOf = (key) => new Set(guns.map((gun) => gun[key]));

  expect(makerIds).toHaveLength(7);
  expect(valuesOf('makerId')).toEqual(new Set(makerIds));
  expect(valuesOf('type')).toEqual(new Set(GUN_TYPES));
  expect(valuesOf('power')).toEqual(new Set(GUN_POWERS));
});
