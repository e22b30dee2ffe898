import { DAY_MS } from '@sabacho/functions/models/time.js';
import { chunk, range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { storeArticles } from '../../functions/news/store.js';
import { PAGE_SIZE, SEARCH_DEPTH } from '../../services/news/feed.js';
import { db, unique } from '../support/admin.js';
import { phoneWithSignal, refreshed, restart, shown } from './harness.js';

const sourceId = unique('source');
const NOW = Date.now();
const published = new Set();

const idOf = (number) => `${sourceId}-${number}`;

/** Stores articles as the news job does: those of one call share their `updatedAt`. */
async function publish(numbers, daysAgo) {
  const articles = numbers.map((number) => ({
    id: idOf(number),
    sourceId,
    title: `記事 ${number}`,
    url: `https://news.example/${number}`,
    imageUrl: null,
    summary: '',
    feedTime: NOW - daysAgo * DAY_MS,
  }));
  for (const { id } of articles) published.add(id);
  await storeArticles(db, articles, new Set([sourceId]));
}

async function serverOrder() {
  const { docs } = await db.collection('articles').orderBy('publishedAt', 'desc').select().get();
  return docs.map(({ id }) => id);
}

const feedOf = (phone) => shown(phone, phone.feed.query());
const idsOf = (phone) => feedOf(phone).articles.map(({ id }) => id);
const refresh = (phone) => refreshed(phone, phone.feed.query());

async function openFeed() {
  const opened = await phoneWithSignal();
  await refresh(opened.phone);
  return opened;
}

async function expectPagingToReachEverything(phone) {
  while (feedOf(phone).hasOlder) await phone.feed.loadOlder(PAGE_SIZE);
  expect(idsOf(phone)).toEqual(await serverOrder());
}

beforeAll(() => publish(range(SEARCH_DEPTH + PAGE_SIZE + 10), 10));

afterAll(async () => {
  for (const ids of chunk([...published], 500)) {
    await ids.reduce((batch, id) => batch.delete(db.doc(`articles/${id}`)), db.batch()).commit();
  }
});

test('pages through equal times with no gap or repeat, and a quiet refresh reads nothing', async () => {
  const { phone, signal } = await openFeed();
  expect(idsOf(phone)).toHaveLength(SEARCH_DEPTH);

  const restarted = await restart(phone);
  expect(await signal.requestsDuring(() => refresh(restarted))).toMatchObject([{ documents: 0 }]);
  await Promise.all([restarted.feed.loadOlder(7), restarted.feed.loadOlder(7)]);
  await expectPagingToReachEverything(restarted);
});

test('a refresh brings new articles and moves corrected ones, which do not count as new', async () => {
  const { phone } = await openFeed();
  const before = feedOf(phone).articles.find(({ id }) => id === idOf(98));
  await publish([1000], 1);
  await publish([98], 2);
  await publish([99], 20);
  await refresh(phone);

  const [fresh, corrected] = feedOf(phone).articles.filter((row) => row.sourceId === sourceId);
  expect(fresh.id).toBe(idOf(1000));
  expect(fresh.arrivedAt).toBeGreaterThan(before.arrivedAt);
  expect(corrected).toEqual({ ...before, publishedAt: NOW - 2 * DAY_MS });
  expect(idsOf(phone)).not.toContain(idOf(99));

  // This correction is met by paging, before any refresh.
  await publish([97], 30);
  await expectPagingToReachEverything(phone);
});

test('a page that a correction overtakes does not undo it', async () => {
  const { phone, signal } = await openFeed();
  const onNextPage = (await serverOrder())[SEARCH_DEPTH].split('-').at(-1);
  const held = signal.holdReply('list');
  const paging = phone.feed.loadOlder(PAGE_SIZE);
  const release = await held;
  await publish([onNextPage], 3);
  await refresh(phone);
  release();
  await paging;
  await expectPagingToReachEverything(phone);
});

test('a refresh misses nothing when a whole commit of articles shares one updatedAt', async () => {
  const { phone } = await openFeed();
  await publish([2000], 4);
  await publish(range(3000, 3000 + SEARCH_DEPTH), 5);
  await refresh(phone);
  expect(idsOf(phone)).toEqual((await serverOrder()).slice(0, SEARCH_DEPTH));

  await publish(range(3001, 3000 + SEARCH_DEPTH), 0);
  await refresh(phone);
  expect(idsOf(phone)).toEqual((await serverOrder()).slice(0, idsOf(phone).length));
});
