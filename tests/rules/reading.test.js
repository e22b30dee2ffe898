import {
  ARTICLE_SUMMARY_MAX,
  ARTICLE_TITLE_MAX,
  ARTICLE_URL_MAX,
  NEWS_WORD_MAX,
  NEWS_WORDS_MAX,
  SOURCE_NAME_MAX,
} from '@sabacho/functions/models/article.js';
import { serverTimestamp } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { openRules, OWNER, OWNER_ONLY } from './harness.js';

const { accessTo, newClient, whoMay } = await openRules();
const player = await newClient();

describe('a saved article', () => {
  const savedBy = (uid, extra) => [
    `profiles/${uid}/savedArticles/article1`,
    {
      title: '東京マルイの新作',
      url: 'http://news.example/記事',
      summary: '',
      sourceId: 'source1',
      sourceName: 'Example News',
      publishedAt: new Date(),
      savedAt: serverTimestamp(),
      ...extra,
    },
  ];
  const save = (extra) => player.set(...savedBy(player.uid, extra));

  test('is private to its owner', async () => {
    expect(await accessTo(savedBy)).toEqual(OWNER_ONLY);
    expect(await whoMay((client, uid) => client.list(`profiles/${uid}/savedArticles`))).toEqual(
      OWNER,
    );
  });

  test.each([
    ['title', ARTICLE_TITLE_MAX],
    ['summary', ARTICLE_SUMMARY_MAX],
    ['sourceName', SOURCE_NAME_MAX],
    ['url', ARTICLE_URL_MAX],
    ['imageUrl', ARTICLE_URL_MAX],
  ])('takes a %s of up to %i units', async (field, limit) => {
    expect(await save({ [field]: 'https://a.example/'.padEnd(limit, 'あ') })).toBe(true);
    expect(await save({ [field]: 'https://a.example/'.padEnd(limit + 1, 'あ') })).toBe(false);
  });

  test.each([
    { url: 'javascript:alert(1)' },
    { url: 'file:///https://a.example' },
    { imageUrl: 'data:image/png;base64,AA' },
    { title: ' ' },
    { publishedAt: 0 },
    { savedAt: new Date(0) },
    { paid: true },
  ])('refuses %o', async (extra) => {
    expect(await save(extra)).toBe(false);
  });
});

describe('news words', () => {
  const wordsOf = (uid, extra) => [
    `profiles/${uid}/settings/newsWords`,
    { mute: [], follow: ['東京 マルイ'], ...extra },
  ];
  const save = (extra) => player.set(...wordsOf(player.uid, extra));

  test('are private to their owner', async () => {
    expect(await accessTo(wordsOf)).toEqual(OWNER_ONLY);
  });

  test('are accepted with both lists full', async () => {
    const mute = Array(NEWS_WORDS_MAX).fill('あ'.repeat(NEWS_WORD_MAX));
    const follow = Array(NEWS_WORDS_MAX).fill('𠮷'.repeat(NEWS_WORD_MAX / 2));
    expect(await save({ mute, follow })).toBe(true);
  });

  test.each([
    ['a word too many', Array(NEWS_WORDS_MAX + 1).fill('m4')],
    ['a word too long', ['m4', 'あ'.repeat(NEWS_WORD_MAX + 1)]],
    ['a long word split by line breaks', ['m4\n'.repeat(NEWS_WORD_MAX).trim()]],
    ['an empty word', ['']],
    ['a number', [4]],
    ['a map', [{ word: 'm4' }]],
    ['text for a list', 'm4'],
  ])('are refused with %s', async (_, words) => {
    expect(await save({ mute: words })).toBe(false);
    expect(await save({ follow: words })).toBe(false);
  });

  test('are the only setting', async () => {
    expect(await save({ paid: true })).toBe(false);
    expect(await player.set(`profiles/${player.uid}/settings/plan`, { paid: true })).toBe(false);
  });
});
