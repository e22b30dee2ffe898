import { NEWS_WORDS_MAX } from '@sabacho/functions/models/article.js';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { db } from '../support/admin.js';
import { dropped, replyLost } from '../support/signal.js';
import { ARTICLE, outcomeOf, refreshed, restart, shown, signedInPhone } from './harness.js';

test('saved articles are copies kept in the account, newest first, that read offline', async () => {
  const { phone, signal, uid } = await signedInPhone();
  const query = phone.savedArticles.query(uid);
  const [second, third] = ['second', 'third'].map((id) => ({ ...ARTICLE, id }));
  await refreshed(phone, query);
  signal.next('write', replyLost);
  expect(await outcomeOf(phone.savedArticles.save(ARTICLE))).toBe('timeout');
  for (const article of [ARTICLE, second, third]) {
    await phone.savedArticles.save({ ...article, imageUrl: undefined, arrivedAt: 1 });
  }
  await phone.savedArticles.remove(second);
  expect(shown(phone, query)).toEqual([third, ARTICLE]);
  expect(await refreshed(phone, query)).toMatchObject([third, ARTICLE]);

  signal.fate = dropped;
  const restarted = await restart(phone);
  expect(await outcomeOf(restarted.savedArticles.remove(third))).toBe('offline');
  expect(shown(restarted, query)).toMatchObject([third, ARTICLE]);
});

test('a word is listed once however it is spelt, and the two lists stay apart', async () => {
  const { phone, uid } = await signedInPhone();
  const query = phone.newsWords.query(uid);
  expect(await refreshed(phone, query)).toEqual({ follow: [], mute: [] });
  for (const word of ['マルイ', 'ﾏﾙｲ', 'M4']) await phone.newsWords.add('follow', word);
  await phone.newsWords.add('mute', 'M4');
  await phone.newsWords.remove('follow', 'M4');

  const words = { follow: ['マルイ'], mute: ['M4'] };
  expect(shown(phone, query)).toEqual(words);
  expect(await refreshed(phone, query)).toEqual(words);
});

test('a full word list says so', async () => {
  const { phone, uid } = await signedInPhone();
  const mute = range(NEWS_WORDS_MAX - 1).map(String);
  await db.doc(`profiles/${uid}/settings/newsWords`).set({ follow: [], mute });
  await phone.newsWords.add('mute', 'last');
  expect(await outcomeOf(phone.newsWords.add('mute', 'one more'))).toBe('list-full');
});
