import { expect, test } from 'vitest';
import { isWebUrl, preferHttps } from './urls.js';

test('only http and https are web addresses', () => {
  const web = ['https://news.example/1', 'HTTP://news.example'];
  const others = ['javascript:alert(1)', 'intent://x', 'file:///a', 'https://', '', undefined];
  expect([...web, ...others].filter(isWebUrl)).toEqual(web);
});

test.each([
  ['http://news.example', 'https://news.example'],
  ['http://news.example/a?u=http://b', 'https://news.example/a?u=http://b'],
  ['http://127.0.0.1:8080/a', 'http://127.0.0.1:8080/a'],
])('%s is tried as %s', (url, tried) => {
  expect(preferHttps(url)).toBe(tried);
});
