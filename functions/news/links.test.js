import { describe, expect, it } from 'vitest';
import { ARTICLE_URL_MAX } from '../models/article.js';
import { articleId, articleUrl } from './links.js';

const FEED = 'https://news.example/blog/feed.xml';
const idOf = (reference) => articleId(articleUrl(reference, FEED));

describe('articleUrl', () => {
  it.each([
    ['7.html', 'https://news.example/blog/7.html'],
    ['//other.example/7', 'https://other.example/7'],
    ['\n  HTTP://News.Example/7 ', 'http://news.example/7'],
    ['/?p=1&#038;page=2&amp;utm_medium=rss', 'https://news.example/?p=1&page=2'],
    ['/?p=1&copy=2&reg=3', 'https://news.example/?p=1&copy=2&reg=3'],
    ['/?q=%83%7D&fbclid=x', 'https://news.example/?q=%83%7D'],
    ['/夜', 'https://news.example/%E5%A4%9C'],
    ['https://name:word@news.example/7', 'https://news.example/7'],
  ])('turns %j into %s', (reference, expected) => {
    expect(articleUrl(reference, FEED)).toBe(expected);
  });

  it.each([
    '',
    '#',
    ' JavaScript:void(0)',
    'mailto:a@news.example',
    'ftp://news.example/',
    'data:text/html,x',
    'http://',
  ])('refuses %j', (reference) => {
    expect(articleUrl(reference, FEED)).toBeNull();
  });

  it('refuses an address that is too long to store', () => {
    const longest = 'https://news.example/'.padEnd(ARTICLE_URL_MAX, 'a');
    expect([articleUrl(longest), articleUrl(`${longest}a`)]).toEqual([longest, null]);
  });
});

describe('articleId', () => {
  it.each([
    'http://news.example/post?a=1&b=2',
    'https://www.news.example:443/post/?b=2&a=1',
    '/post?UTM_Source=rss&a=1&gclid=x&b=2&yclid=y',
    '/post?a=1&b=2&ref=rss&rss=1',
    '/post?a=1&b=2#utm_source=rss&utm_medium=feed',
  ])('sees the same article in %s', (reference) => {
    expect(idOf(reference)).toBe(idOf('/post?a=1&b=2'));
  });

  it('ignores how a Japanese path is escaped', () => {
    expect(idOf('/%e5%a4%9c')).toBe(idOf('/夜'));
  });

  it.each([
    ['/?p=1', '/?p=2'],
    ['/diary.html#p01', '/diary.html#p02'],
    ['/item?ref=100', '/item?ref=200'],
    ['/?q=%A5%DE', '/?q=%A5%EB'],
    ['/Post', '/post'],
  ])('tells %s from %s', (one, other) => {
    expect(idOf(one)).not.toBe(idOf(other));
  });

  it('keeps the id under which articles are already stored', () => {
    expect(idOf('/1')).toBe('8f3b8293494fb76f45fb');
  });
});
