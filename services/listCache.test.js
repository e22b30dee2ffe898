import { sumBy } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { manyArticles, manyFields, manyGuns, weeklyHistory } from '../tests/support/largeLists.js';
import { memoryDevice } from '../tests/support/memoryDevice.js';
import { dropped } from '../tests/support/signal.js';
import { CACHED_LISTS } from './cachedLists.js';
import { createListCache } from './listCache.js';
import { createQueryClient } from './queryClient.js';

async function start(device = memoryDevice()) {
  const crashReporter = { capture: vi.fn() };
  const queryClient = createQueryClient({ crashReporter });
  const cache = createListCache({ queryClient, storage: device.storage, crashReporter });
  await cache.restore();
  return {
    ...cache,
    device,
    queryClient,
    reported: crashReporter.capture,
    get: (...queryKey) => queryClient.getQueryData(queryKey),
    restart: () => cache.saved().then(() => start(device)),
  };
}

async function startWith(lists) {
  const app = await start();
  for (const [name, data] of Object.entries(lists)) app.queryClient.setQueryData([name], data);
  await app.saved();
  return app;
}

const storedBytes = ({ device }, name) => Buffer.byteLength(device.items.get(`cache:${name}`));

test("the budgets add up to at most 4 MB, and each fits one of Android's keys", () => {
  const lists = Object.values(CACHED_LISTS);
  expect(sumBy(lists, ({ maxBytes }) => maxBytes)).toBeLessThanOrEqual(4_000_000);
  expect(lists.filter(({ maxBytes }) => maxBytes > 2_000_000)).toEqual([]);
});

test.each([
  ['3,500 fields', 'fields', () => manyFields(3500)],
  ['5,000 guns', 'guns', () => manyGuns(5000)],
  ['500 Japanese articles', 'articles', () => manyArticles(500)],
  ['ten years of weekly check-ins', 'history', () => weeklyHistory(522)],
])('%s fit whole', async (_what, name, make) => {
  const list = await make();
  const app = await (await startWith({ [name]: list })).restart();
  expect(JSON.stringify(app.get(name)) === JSON.stringify(list)).toBe(true);
  expect(storedBytes(app, name)).toBeLessThanOrEqual(CACHED_LISTS[name].maxBytes);
});

test.each([
  ['articles', 'articles', manyArticles, { hasOlder: true }],
  ['history', 'checkIns', weeklyHistory, { cursor: null }],
])(
  '%s over budget keeps its newest rows, and knows of the rest',
  async (name, rows, make, mark) => {
    const list = make(2000);
    const app = await (await startWith({ [name]: list })).restart();
    const kept = app.get(name)[rows];
    expect(kept.length).toBeGreaterThanOrEqual(500);
    expect(app.get(name)).toMatchObject({ ...mark, [rows]: list[rows].slice(0, kept.length) });
    expect(storedBytes(app, name)).toBeLessThanOrEqual(CACHED_LISTS[name].maxBytes);
  },
);

test('of many queries under one name the newest are kept, and an oversized one costs no other', async () => {
  const app = await start();
  const shares = { oldest: 0.4, older: 0.4, newer: 0.4, oversized: 2 };
  Object.entries(shares).forEach(([url, share], updatedAt) => {
    const picture = 'x'.repeat(CACHED_LISTS.avatar.maxBytes * share);
    app.queryClient.setQueryData(['avatar', url], picture, { updatedAt });
  });
  const restarted = await app.restart();
  expect(Object.keys(shares).filter((url) => restarted.get('avatar', url))).toEqual([
    'older',
    'newer',
  ]);
});

test('a list outlasts two offline restarts, and is refreshed at the first chance', async () => {
  let app = await startWith({ articles: manyArticles(3) });
  const read = (queryFn) => app.queryClient.fetchQuery({ queryKey: ['articles'], queryFn });
  for (let restarts = 0; restarts < 2; restarts++) {
    app = await app.restart();
    await expect(read(dropped)).rejects.toThrow('offline');
    expect(app.get('articles')).toEqual(manyArticles(3));
  }
  expect(await read(() => manyArticles(4))).toEqual(manyArticles(4));
});

test.each([
  ['cut short', (text) => text.slice(0, -9)],
  ['emptied', () => ''],
  ['replaced by other JSON', () => '{"entries":[[["articles"],{"articles":7}]]}'],
  ['left by another version', (text) => text.replace(/^v\d+/, 'v0')],
])('a stored list %s is dropped alone, and can be stored again', async (_how, damage) => {
  const { device } = await startWith({ articles: manyArticles(3), history: weeklyHistory(2) });
  device.items.set('cache:articles', damage(device.items.get('cache:articles')));
  const app = await start(device);
  expect([app.get('articles'), app.get('history')]).toEqual([undefined, weeklyHistory(2)]);

  app.queryClient.setQueryData(['articles'], manyArticles(1));
  expect((await app.restart()).get('articles')).toEqual(manyArticles(1));
});

test('a failed save is reported and does not stop the next', async () => {
  const app = await start();
  vi.spyOn(app.device.storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
  for (const count of [1, 2]) {
    app.queryClient.setQueryData(['articles'], manyArticles(count));
    await app.saved();
  }
  expect(app.reported).toHaveBeenCalledOnce();
  expect((await app.restart()).get('articles')).toEqual(manyArticles(2));
});

test('only named lists are stored, and only shared ones outlast a sign-out', async () => {
  const app = await startWith({ articles: manyArticles(1), position: { lat: 35, lng: 140 } });
  app.queryClient.setQueryData(['history'], weeklyHistory(1));
  await app.clearPrivate();
  expect([...app.device.items.keys()]).toEqual(['cache:articles']);
  expect([app.get('history'), app.get('position')]).toEqual([undefined, undefined]);
});
