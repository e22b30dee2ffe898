import { expect, test } from 'vitest';
import { searchGuns } from './guns.js';

const CATALOGUE = {
  makers: [{ id: 'marui', name: 'Tokyo Marui', nameJa: '東京マルイ' }],
  guns: [
    { id: 'vsr', makerId: 'marui', model: 'VSR-10', type: 'rifle' },
    { id: 'm4a1', makerId: 'marui', model: 'M4A1', type: 'rifle' },
    { id: 'm4', makerId: 'removed', model: 'M4', type: 'rifle' },
    { id: 'glock', makerId: 'marui', model: 'Glock 17', modelJa: 'グロック17', type: 'pistol' },
  ],
};

test.each([
  [{}, ['glock', 'm4', 'm4a1', 'vsr']],
  [{ query: 'Ｍ４' }, ['m4', 'm4a1']],
  [{ query: 'vsr10' }, ['vsr']],
  [{ query: 'ぐろっく' }, ['glock']],
  [{ query: 'まるい m4' }, ['m4a1']],
  [{ makerId: 'marui', type: 'rifle' }, ['m4a1', 'vsr']],
  [{ query: 'ak47' }, []],
])('%o finds %o', (search, ids) => {
  expect(searchGuns(CATALOGUE, search).map(({ id }) => id)).toEqual(ids);
});
