import { PNG } from 'pngjs';
import { afterAll, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../functions/models/time.js';
import { downloadFeed } from '../../functions/news/download.js';
import { readFeed } from '../../functions/news/feed.js';
import { LOOPBACK } from '../server/environment.js';
import { SAMPLE_SITES, startSampleSites } from './server.js';

const { sources, stop } = await startSampleSites({ host: LOOPBACK, port: 0 });
afterAll(stop);

describe.each(SAMPLE_SITES)('$name', ({ id, articles: written }) => {
  const { feedUrl } = sources.find((source) => source.id === id);
  const read = async () => readFeed(await downloadFeed(feedUrl)).articles;

  it('reaches the job word for word, with recent dates', async () => {
    const articles = await read();
    expect(articles.map(({ title, summary, imageUrl }) => [title, summary, !!imageUrl])).toEqual(
      written.map(({ title, lead, picture }) => [title, lead, !!picture]),
    );
    const ages = articles.map(({ feedTime }) => Date.now() - feedTime);
    expect(Math.min(...ages)).toBeGreaterThan(0);
    expect(Math.max(...ages)).toBeLessThan(20 * DAY_MS);
  });

  it('serves a page that links onward, and a picture that any origin may load', async () => {
    const [first, second] = await read();
    expect(await (await fetch(first.url)).text()).toContain(`href="${second.url}"`);
    const picture = await fetch(first.imageUrl);
    expect(picture.headers.get('access-control-allow-origin')).toBe('*');
    expect(PNG.sync.read(Buffer.from(await picture.arrayBuffer())).width).toBe(720);
  });

  it('honours its ETag', async () => {
    const { etag } = await downloadFeed(feedUrl);
    expect(await downloadFeed(feedUrl, { etag })).toBeNull();
  });
});

it('writes the public host into its addresses', async () => {
  const sites = await startSampleSites({ host: LOOPBACK, port: 0, publicHost: 'laptop.test' });
  await sites.stop();
  expect(new URL(sites.sources[0].feedUrl).hostname).toBe('laptop.test');
});
