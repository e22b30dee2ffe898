import { execa } from 'execa';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { FAULTS } from '../dev/sites/faults.js';
import { encodeXml } from '../dev/sites/feeds.js';
import { listen } from '../dev/sites/listen.js';
import { cdata, item, post, rss } from '../dev/sites/markup.js';

const feeds = new Map();
const { origin, stop } = await listen((request, response) => {
  const name = request.url.slice(1);
  return feeds.has(name) ? response.end(feeds.get(name)) : FAULTS[name](request, response);
});
const folder = await mkdtemp(path.join(tmpdir(), 'check-news-'));
afterAll(() => Promise.all([stop(), rm(folder, { recursive: true })]));

const check = (...args) =>
  execa('node', [path.join(import.meta.dirname, 'checkNews.js'), ...args], {
    env: { INIT_CWD: folder, TZ: 'America/New_York' },
    reject: false,
  });

describe('faults that users of feed readers report', () => {
  const startedAt = new Date().toISOString();
  const now = expect.toSatisfy((time) => time >= startedAt && time <= new Date().toISOString());
  const nineInJapan = '2026-01-03T00:00:00.000Z';

  it.each([
    {
      name: 'tracking-duplicates',
      xml: rss(
        item({ title: 'Winter gas test', link: 'https://news.example/?p=1&amp;utm_source=rss' }),
        item({ title: 'Winter gas test', link: 'http://news.example/?p=1' }),
        item({ title: 'Another post', link: 'https://news.example/?p=2' }),
      ),
      articles: [{ title: 'Winter gas test' }, { title: 'Another post' }],
    },
    {
      name: 'relative-link',
      xml: rss(item({ link: '/posts/7' })),
      articles: [{ url: `${origin}/posts/7` }],
    },
    {
      name: 'jst-date',
      xml: rss(item({ pubDate: 'Sat, 03 Jan 2026 09:00:00 JST' })),
      articles: [{ publishedAt: nineInJapan }],
    },
    {
      name: 'no-zone',
      xml: rss(item({ pubDate: '2026-01-03 09:00:00' })),
      articles: [{ publishedAt: nineInJapan }],
    },
    {
      name: 'future-and-undated',
      xml: rss(
        post('Pinned', { pubDate: 'Thu, 31 Dec 2099 00:00:00 +0900' }),
        post('Undated', { pubDate: null }),
      ),
      articles: [
        { title: 'Pinned', publishedAt: now },
        { title: 'Undated', publishedAt: now },
      ],
    },
    {
      name: 'title-text',
      xml: rss(
        post('1', { title: 'G&G and H&K' }),
        post('2', { title: cdata('S&amp;T&#8217;s new rifle') }),
        post('3', { title: '&lt;再販&gt; 電動ガン' }),
        post('4', { title: '0416' }),
      ),
      articles: ['G&G and H&K', 'S&T’s new rifle', '<再販> 電動ガン', '0416'].map((title) => ({
        title,
      })),
    },
    {
      name: 'thumbnail',
      xml: rss(
        item({
          'content:encoded': cdata(`
            <img src="https://news.example/t.gif" width="1" height="1">
            <img class="wp-smiley" src="https://news.example/emoji/1f3af.png">
            <p>Text</p><img src="https://news.example/photo.jpg">`),
        }),
      ),
      articles: [{ imageUrl: 'https://news.example/photo.jpg' }],
    },
    {
      name: 'shift-jis',
      encoding: 'Shift_JIS',
      xml: rss(item({ title: '①新春定例会のお知らせ' })),
      articles: [{ title: '①新春定例会のお知らせ' }],
    },
    {
      name: 'rdf-euc-jp',
      encoding: 'EUC-JP',
      xml: `<rdf:RDF xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/"
          xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
        <channel rdf:about="https://news.example/"><title>Sample</title></channel>
        ${item({ title: '夜戦レポート', pubDate: null, 'dc:date': '2026-01-03T09:00:00+09:00' })}
      </rdf:RDF>`,
      articles: [{ title: '夜戦レポート', publishedAt: nineInJapan }],
    },
    {
      name: 'adverts-and-bad-links',
      xml: rss(
        post('ad', { title: 'PR: 今だけ半額' }),
        item({ title: 'Not a page', link: 'javascript:void(0)' }),
        item({ title: 'PRO scope review' }),
      ),
      articles: [{ title: 'PRO scope review' }],
    },
  ])('$name', async ({ name, xml, encoding, articles }) => {
    feeds.set(name, encodeXml(xml, encoding));
    const { stdout } = await check(`${origin}/${name}`, '--json');
    expect(JSON.parse(stdout)).toMatchObject(articles);
  });
});

it("prints only the five fields with --json, for a file in the caller's folder", async () => {
  await writeFile(path.join(folder, 'saved.xml'), rss(item({ link: '/7' })));
  const { stdout, stderr } = await check('--json', 'saved.xml');
  expect(JSON.parse(stdout)).toEqual([
    {
      title: 'Sample post',
      url: 'https://feed.invalid/7',
      imageUrl: null,
      summary: '',
      publishedAt: '2026-01-03T00:00:00.000Z',
    },
  ]);
  expect(stderr).toContain('relative links');
});

it('shows times in Japan time, and says what it dropped and why', async () => {
  feeds.set('mixed', rss(post('kept'), post('kept'), post('ad', { title: 'AD: sale' })));
  const { stdout } = await check(`${origin}/mixed`);
  expect(stdout).toContain('2026-01-03 09:00 JST');
  expect(stdout).toContain(
    'Dropped, duplicate: kept\nDropped, advert: AD: sale\n1 kept, 2 dropped.',
  );
});

it.each([
  ['HTTP 404', [`${origin}/answers-404`, '--json']],
  ['a web page', [`${origin}/sends-html`]],
  ['There is no file', ['missing.xml']],
  ['Usage', []],
  ['Usage', ['saved.xml', '--jsno']],
])('fails with "%s" and prints no result', async (reason, args) => {
  expect(await check(...args)).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining(reason),
  });
});
