import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { encodeXml } from '../../dev/sites/feeds.js';
import { cdata, item, post, rss } from '../../dev/sites/markup.js';
import { readFeed } from './feed.js';

const read = (content, charset) => readFeed({ bytes: Buffer.from(content), charset });
const titlesIn = (...feed) => read(...feed).articles.map(({ title }) => title);

describe('one bad item', () => {
  const expectNeighboursToSurvive = (bad) =>
    expect(
      titlesIn(rss(post('before'), bad, post('after', { description: cdata('Text') }))),
    ).toEqual(expect.arrayContaining(['before', 'after']));

  it.each([
    ['an unclosed tag', item({ description: 'One<br>two<img src="a.jpg">' })],
    ['hundreds of unclosed tags', item({ description: 'Line<br>'.repeat(500) })],
    ['thousands of unclosed tags in its HTML', item({ description: cdata('<b>'.repeat(500_000)) })],
    ['stray closing tags', item({ description: 'One</p></div></div>' })],
    ['an unclosed quote', item({}, '<enclosure url="a.jpg/>')],
    ['an unclosed CDATA section', item({ description: '<![CDATA[Cut' })],
    ['an unclosed comment', item({ description: 'Cut <!-- mo' })],
    ['no closing tag', item().replace('</item>', '')],
    ['an impossible character', item({ title: '&#99999999; &#xD800; \u0000' })],
    ['a name that JavaScript reserves', item({}, '<description>A <prototype></description>')],
    ['nothing in it', '<item/>'],
  ])('with %s costs no other', (_, bad) => {
    expectNeighboursToSurvive(bad);
  });

  it('with any jumble of markup costs no other', () => {
    const pieces = fc.constantFrom(
      ...'< > </ /> <p <!x <?x <a> </a> <![CDATA[ ]]> <!-- --> " \' = & &# ; x'.split(' '),
      ' ',
    );
    fc.assert(
      fc.property(fc.string({ unit: pieces, maxLength: 12 }), (description) => {
        expectNeighboursToSurvive(item({ description }));
      }),
      { numRuns: 1000 },
    );
  });
});

it('refuses a feed that is cut off anywhere', () => {
  const whole = rss(post('one', { description: cdata('<p>Text</p>') }), post('two'));
  for (let length = 0; length < whole.length; length += 1) {
    expect(() => read(whole.slice(0, length))).toThrow(/breaks off|not an RSS|empty/);
  }
});

it.each([
  ['a byte-order mark and blank lines', `\ufeff\n\n${encodeXml(rss(post('夜戦')))}`],
  ['server warnings around it', `<br><b>Warning</b>: on line 3<br>${rss(post('夜戦'))}<p>0.2 s`],
  ['a doctype', `<!DOCTYPE rss [<!ENTITY a "b">]>${rss(post('夜戦'))}`],
  ['an item in a comment', rss(`<!-- ${post('old')} -->`, post('夜戦'))],
  ['a charset in an article', rss(post('夜戦', { description: cdata('<meta charset="sjis">') }))],
  [
    'blank lines before its EUC-JP declaration',
    [10, 10, ...encodeXml(rss(post('夜戦')), 'EUC-JP')],
  ],
])('reads a feed with %s', (_, content) => {
  expect(titlesIn(content)).toEqual(['夜戦']);
});

it('takes the encoding from the HTTP header when the feed declares none', () => {
  const bytes = encodeXml(rss(post('夜戦')), 'Shift_JIS');
  expect(titlesIn(bytes.subarray(bytes.indexOf('<rss')), 'Windows-31J')).toEqual(['夜戦']);
});

it('accepts a feed with no items', () => {
  expect(read(rss())).toEqual({ articles: [], dropped: [] });
});

it("resolves a saved file's links against the address that it names", () => {
  const feed = rss('<link>https://site.example/</link>', item({ link: '/7' }));
  expect(read(feed).articles[0].url).toBe('https://site.example/7');
});
