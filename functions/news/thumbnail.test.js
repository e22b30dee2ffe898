import { expect, it } from 'vitest';
import { cdata, item, rss } from '../../dev/sites/markup.js';
import { readFeed } from './feed.js';

const FOLDER = 'https://news.example/posts/';

function thumbnailOf(html, media) {
  const xml = rss(item({ link: `${FOLDER}1`, description: cdata(html) }, media));
  return readFeed({ bytes: Buffer.from(xml), url: 'https://feeds.example/' }).articles[0].imageUrl;
}

it.each([
  '<media:thumbnail url="media.jpg"/>',
  '<media:content url="media.jpg"/>',
  '<media:content url="clip.mp4" medium="video"><media:thumbnail url="media.jpg"/></media:content>',
  '<media:group><media:content url="clip.mp4"/><media:thumbnail url="media.jpg"/></media:group>',
  '<media:content medium="image" url="https://0.gravatar.com/a"/><media:content url="media.jpg"/>',
  '<enclosure url="talk.mp3" type="audio/mpeg"/><enclosure url="media.jpg" type="image/jpeg"/>',
  '<link rel="enclosure" type="image/jpeg" href="media.jpg"/>',
  '<image><url>/posts/media.jpg</url></image>',
])('prefers the feed media in %s', (media) => {
  expect(thumbnailOf('<img src="photo.jpg">', media)).toBe(`${FOLDER}media.jpg`);
});

it.each([
  '<IMG SRC=photo.jpg WIDTH="50%">',
  '<img alt="a > b" src=\'photo.jpg\' style="border-width:1px">',
  '<img src="data:image/gif;base64,R0lGOD" data-src="photo.jpg">',
  '<img src="grey.png" data-lazy-src="photo.jpg">',
  '<img src="blank.gif"><noscript><img src="photo.jpg"></noscript>',
  '<img srcset="small.jpg 150w, photo.jpg 768w,huge.jpg 2048w">',
  '&lt;img src="photo.jpg"&gt;',
])('finds the picture in %s, beside the article', (html) => {
  expect(thumbnailOf(html)).toBe(`${FOLDER}photo.jpg`);
});

it.each([
  '<img src="t.gif" height="1px">',
  '<img src="t.png" style="width: 16px; height: 16px">',
  '<img src="t.png" style="display:none">',
  '<img src="t.png" class="small emoji">',
  '<img src="t.png" alt="🎯">',
  '<img src="https://s.w.org/images/core/emoji/15/72x72/1f3af.png">',
  '<img src="https://stat100.ameba.jp/blog/ucs/img/char/char3/004.png">',
  '<img src="https://www12.a8.net/0.gif?a8mat=1">',
  '<img src="https://feeds.feedburner.com/~ff/sample?d=1">',
  '<img src="/img/spacer.gif">',
  '<img src="/img/icon_new.png">',
  '<img src="/favicon-32x32.png">',
  '<img src="javascript:void(0)">',
  '<img src="">',
])('passes over %s', (html) => {
  expect(thumbnailOf(html)).toBeNull();
  expect(thumbnailOf(`${html}<img src="photo.jpg">`)).toBe(`${FOLDER}photo.jpg`);
});

it.each(['pixel-camo.jpg', 'silicon-oil.png', 'iconic-m4.png', 'speed-loader.png'])(
  'keeps a photo named %s',
  (name) => {
    expect(thumbnailOf(`<img src="${name}">`)).toBe(FOLDER + name);
  },
);
