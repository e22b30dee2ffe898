import { gzipSync } from 'node:zlib';
import { FEED_MAX_BYTES } from '../../functions/news/download.js';
import { item, rss } from './markup.js';

const status = (code) => (request, response) => response.writeHead(code).end('No');
const body = (text) => (request, response) => response.end(text);
const oversized = () => rss(item({ description: 'x'.repeat(FEED_MAX_BYTES) }));

/** Request handlers for the ways in which a site fails, for tests. */
export const FAULTS = {
  hangs: () => {},
  drips(request, response) {
    const timer = setInterval(() => response.write(' '), 20);
    response.on('close', () => clearInterval(timer));
  },
  'hangs-up': (request, response) => response.write('<rss>', () => response.destroy()),
  'answers-404': status(404),
  'answers-429': status(429),
  'answers-500': status(500),
  'loops-redirects': (request, response) =>
    response.writeHead(302, { location: request.url }).end(),
  'sends-nothing': body(''),
  'sends-html': body('<!DOCTYPE html><html><body><p>Under maintenance</body></html>'),
  'sends-broken-xml': body(rss(item(), item()).slice(0, -60)),
  'passes-5-mb': (request, response) => response.end(oversized()),
  'unpacks-past-5-mb': (request, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(oversized())),
};
