import fc from 'fast-check';
import { expect, test } from 'vitest';
import { filterArticles, suggestFollowWords } from './articles.js';

const ARTICLES = [
  { id: 'm4', sourceId: 'lab', title: '東京マルイのM4A1を実射', summary: '' },
  { id: 'm40', sourceId: 'lab', title: 'How to make an M40 quiet', summary: 'セール中' },
  { id: 'ak', sourceId: 'report', title: '新型ＡＫが登場', summary: 'G&G (2027)' },
];

test.each([
  [{ query: 'Ｍ４' }, ['m4', 'm40']],
  [{ query: 'まるい' }, ['m4']],
  [{ query: 'ﾏﾙｲ\u3000実射' }, ['m4']],
  [{ query: 'せーる' }, ['m40']],
  [{ sourceId: 'report' }, ['ak']],
  [{ follow: ['M4', 'ak'] }, ['m4', 'ak']],
  [{ follow: [] }, []],
  [{ follow: ['M4'], mute: ['まるい'] }, []],
  [{ mute: ['ｾｰﾙ', '(2027'] }, ['m4']],
  [{ mute: ['\u3000', '.*'] }, ['m4', 'm40', 'ak']],
])('%o leaves %o', (filter, ids) => {
  expect(filterArticles(ARTICLES, filter).map(({ id }) => id)).toEqual(ids);
});

test('any word follows and mutes an article that spells it out', () => {
  const anyWord = fc
    .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
    .filter((word) => word.trim() !== '');
  fc.assert(
    fc.property(anyWord, (word) => {
      const articles = [{ title: `New ${word} out`, summary: '' }];
      expect(filterArticles(articles, { follow: [word] })).toEqual(articles);
      expect(filterArticles(articles, { mute: [word] })).toEqual([]);
    }),
  );
});

test("suggestions are the guns' model numbers, once each, and not those already followed", () => {
  const names = [
    'SOPMOD Ｍ４',
    'M4 Patriot',
    'VSR-10 G-Spec',
    'ハイキャパ',
    'AK47',
    'あ'.repeat(60),
  ];
  expect(suggestFollowWords(names, ['ak47'])).toEqual(['M4', 'VSR-10', 'ハイキャパ']);
});
