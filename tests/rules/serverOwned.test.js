import { CATALOGUE_SCHEMAS } from '@sabacho/functions/models/catalogue.js';
import { expect, test } from 'vitest';
import { EVERYONE, NO_WRITES, NOBODY, openRules, OWNER } from './harness.js';

const { accessTo, whoMay } = await openRules();

test.each([...Object.keys(CATALOGUE_SCHEMAS), 'articles'])(
  'everyone reads %s and no client writes them',
  async (name) => {
    const access = await accessTo((uid) => [`${name}/${uid}`, { name: 'A row' }]);
    expect(access).toEqual({ ...NO_WRITES, get: EVERYONE });
    expect(await whoMay((client) => client.list(name))).toEqual(EVERYONE);
  },
);

test('everyone reads the catalogue versions and no client writes them', async () => {
  expect(await whoMay((client) => client.get('meta/catalogue'))).toEqual(EVERYONE);
  expect(await whoMay((client) => client.set('meta/catalogue', { guns: 1 }))).toEqual(NOBODY);
});

test.each(['credentials', 'rateLimits', 'meta', 'unforeseen'])('%s are closed', async (name) => {
  const access = await accessTo((uid) => [`${name}/${uid}`, { uid, profileId: uid }]);
  expect(access).toEqual({ ...NO_WRITES, get: NOBODY });
  expect(await whoMay((client) => client.list(name))).toEqual(NOBODY);
});

test('only its owner reads an account', async () => {
  expect(await whoMay((client, uid) => client.get(`accounts/${uid}`))).toEqual(OWNER);
  expect(await whoMay((client) => client.list('accounts'))).toEqual(NOBODY);
});

test.each([{ role: 'operator' }, { paid: true }, { status: 'active' }])(
  'no client writes %o to an account',
  async (change) => {
    expect(await whoMay((client, uid) => client.set(`accounts/${uid}`, change))).toEqual(NOBODY);
    expect(await whoMay((client, uid) => client.update(`accounts/${uid}`, change))).toEqual(NOBODY);
  },
);

test('no client deletes an account', async () => {
  expect(await whoMay((client, uid) => client.delete(`accounts/${uid}`))).toEqual(NOBODY);
});
