import { once } from 'es-toolkit';
import { createHash } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '../../functions/models/time.js';
import { fieldReport } from './content/fieldReport.js';
import { gearLab } from './content/gearLab.js';
import { kakuu } from './content/kakuu.js';
import { mihon } from './content/mihon.js';
import { renderFeed } from './feeds.js';
import { listen } from './listen.js';
import { renderArticle, renderHome } from './pages.js';
import { drawPicture } from './pictures/draw.js';

export const SAMPLE_SITES = [gearLab, fieldReport, mihon, kakuu];

const HTML = 'text/html; charset=utf-8';

function publish(site, origin, now) {
  const url = `${origin}/${site.id}/`;
  const articles = site.articles.map((article, index) => ({
    ...article,
    url: `${url}${article.slug}`,
    imageUrl: article.picture && `${url}${article.slug}.png`,
    // The odd minutes keep the list from showing every article on the hour.
    date: new Date(now - article.hoursAgo * HOUR_MS - ((index * 25) % 60) * MINUTE_MS),
  }));
  return { ...site, url, feedUrl: `${url}feed.xml`, articles };
}

function* resourcesOf(site) {
  yield [site.url, HTML, () => renderHome(site)];
  yield [site.feedUrl, 'application/xml', () => renderFeed(site)];
  for (const article of site.articles) {
    yield [article.url, HTML, () => renderArticle(site, article)];
    if (article.imageUrl) yield [article.imageUrl, 'image/png', () => drawPicture(article)];
  }
}

function send(resource, request, response) {
  if (!resource) return response.writeHead(404, { 'content-type': 'text/plain' }).end('Not found');
  const body = resource.render();
  const etag = `"${createHash('sha256').update(body).digest('base64url')}"`;
  const headers = { 'content-type': resource.type, 'access-control-allow-origin': '*', etag };
  if (request.headers['if-none-match'] === etag) return response.writeHead(304, headers).end();
  return response.writeHead(200, headers).end(body);
}

/** Serves four fictional news sites, and returns their `newsSources` rows. */
export async function startSampleSites({ host, port, publicHost }) {
  const resources = new Map();
  const { origin, stop } = await listen(
    (request, response) => send(resources.get(request.url.split('?')[0]), request, response),
    { host, port, publicHost },
  );

  // Dates count back from the top of the hour, so a restart serves the same feeds.
  const now = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
  const sites = SAMPLE_SITES.map((site) => publish(site, origin, now));
  for (const [url, type, render] of sites.flatMap((site) => [...resourcesOf(site)])) {
    resources.set(new URL(url).pathname, { type, render: once(render) });
  }
  return {
    sources: sites.map(({ id, name, feedUrl }) => ({ id, name, feedUrl, active: true })),
    stop,
  };
}
