import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { atom, cdata, item, rss } from '../../dev/sites/markup.js';
import { ARTICLE_SUMMARY_MAX, ARTICLE_TITLE_MAX } from '../models/article.js';
import { shorten } from './excerpt.js';
import { readFeed } from './feed.js';

const first = (xml) =>
  readFeed({ bytes: Buffer.from(xml), url: 'https://feeds.example/a/feed' }).articles[0];
const fromItem = (...parts) => first(rss(item(...parts)));

describe('title', () => {
  it.each([
    ['G&amp;amp;G &amp; R&regular', 'G&G & R&regular'],
    [cdata('It&amp;#8217;s here'), 'It’s here'],
    ['A&nbsp;B &hellip; &#x1F3AF; &#146; &unknown;', 'A B … 🎯 ’ &unknown;'],
    [cdata('<b>New</b> M4<br>review'), 'New M4 review'],
    ['<span class="tag">New</span> M4', 'New M4'],
    ['&lt;NEW&gt; &lt;Tokyo Marui&gt; size &lt;S&gt;', '<NEW> <Tokyo Marui> size <S>'],
    ['<再販> 電動ガン', '<再販> 電動ガン'],
    ['<NEW> rifle', '<NEW> rifle'],
    ['0.2 < 0.25, A<B and I <3 it', '0.2 < 0.25, A<B and I <3 it'],
    ['\n  Two\tlines\u0008\u200b\r\n here ', 'Two lines here'],
    ['Ｍ４　ﾏﾙｲ', 'Ｍ４　ﾏﾙｲ'],
    ['0', '0'],
  ])('reads %j as %j', (title, expected) => {
    expect(fromItem({ title }).title).toBe(expected);
  });

  it("is the item's own, not its picture's", () => {
    expect(fromItem({ title: null, 'media:title': 'Photo' }, '<title>Post</title>').title).toBe(
      'Post',
    );
  });

  it('is borrowed from the text when there is none', () => {
    expect(fromItem({ title: ' ', description: 'Open today' }).title).toBe('Open today');
  });

  it.each(['PR: sale', 'AD:sale', 'ＰＲ：半額', 'ＡＤ: 半額', ' PR ：半額'])(
    'marks %j as an advert',
    (title) => {
      expect(fromItem({ title })).toBeUndefined();
    },
  );

  it.each(['PRO: a review', 'ADS: aim faster', '【PR】新作', 'Our PR: a story', 'PR動画'])(
    'does not mark %j',
    (title) => {
      expect(fromItem({ title })).toMatchObject({ title });
    },
  );
});

describe('summary', () => {
  it.each([
    [
      cdata('<p>One</p><p>t<b>w</b>o<script>x()</script><style>p{}</style><!-- more -->'),
      'One two',
    ],
    [cdata('&lt;p&gt;Escaped twice&lt;/p&gt;'), 'Escaped twice'],
    [cdata('Cut in a tag <a href="https://news.exa'), 'Cut in a tag'],
    [cdata('<ruby>夜戦<rt>やせん</rt></ruby>です'), '夜戦です'],
    ['Cold day [&#8230;] The post Gas test appeared first on Sample.', 'Cold day…'],
    ['寒い一日でした。 続きを読む', '寒い一日でした。'],
    [null, ''],
  ])('reads %j as %j', (description, expected) => {
    expect(fromItem({ description }).summary).toBe(expected);
  });

  it('comes from the full text when the excerpt has no words', () => {
    const fields = { description: cdata('<img src="a.jpg">'), 'content:encoded': 'Full text' };
    expect(fromItem(fields).summary).toBe('Full text');
  });

  it('comes from inline XHTML, whose escaped brackets are text', () => {
    const content = '<content type="xhtml"><div><p>Use &lt;b&gt;</p><p>here</p></div></content>';
    expect(first(atom(`<entry><link href="/1"/>${content}</entry>`)).summary).toBe('Use <b> here');
  });
});

describe('limits', () => {
  it('hold for titles and summaries', () => {
    const { title, summary } = fromItem({
      title: 'あ'.repeat(999),
      description: 'い'.repeat(9999),
    });
    expect([title.length, summary.length]).toEqual([ARTICLE_TITLE_MAX, ARTICLE_SUMMARY_MAX]);
  });

  it('never split a character', () => {
    expect(shorten('ab👨‍👩‍👧', 6)).toBe('ab…');
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), fc.integer({ min: 1, max: 12 }), (text, limit) => {
        const short = shorten(text, limit);
        expect(short.length).toBeLessThanOrEqual(limit);
        expect(short.isWellFormed()).toBe(true);
      }),
    );
  });
});

describe('link', () => {
  it.each([
    ['<link rel="edit" href="/edit"/><link rel="replies" href="/c"/><link href="/1"/>', '/1'],
    ['<link type="application/pdf" href="/1.pdf"/><link type="text/html" href="/1"/>', '/1'],
    ['<link xml:base="https://feeds.example/b/" href="1"/>', '/b/1'],
    ['<link xml:base="2026/" href="1"/>', '/a/2026/1'],
    ['<id>https://feeds.example/1</id>', '/1'],
  ])('of the Atom entry %s is %s', (links, path) => {
    expect(first(atom(`<entry><title>A</title>${links}</entry>`)).url).toBe(
      `https://feeds.example${path}`,
    );
  });

  it("resolves against the feed's address, not the channel's link", () => {
    const feed = rss('<link>https://elsewhere.example/</link>', item({ link: '7' }));
    expect(first(feed).url).toBe('https://feeds.example/a/7');
  });

  it.each([
    ['<guid>https://news.example/9</guid>', 'https://news.example/9'],
    ['<guid isPermaLink="false">https://news.example/9</guid>', undefined],
    ['<guid>1234</guid>', undefined],
    [
      '<link>/click</link><fb:origLink>https://news.example/9</fb:origLink>',
      'https://news.example/9',
    ],
  ])('of the RSS item %s is %s', (xml, url) => {
    expect(fromItem({ link: null }, xml)?.url).toBe(url);
  });
});

it('dates an item by its first readable publication date, before any revision', () => {
  const dates = { updated: '2026-03-01', pubDate: 'soon', 'dc:date': '2026-02-01T00:00Z' };
  expect(fromItem(dates).feedTime).toBe(Date.UTC(2026, 1, 1));
});
