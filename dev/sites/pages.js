import { escape } from 'es-toolkit';
import { japanDay } from '../../functions/models/time.js';

const RELATED_COUNT = 3;

const WORDS = {
  en: { more: 'More articles', notice: 'A fictional site with sample articles, made for Sabacho.' },
  ja: { more: 'ほかの記事', notice: 'サバ帳の開発用に作られた架空のサイトです。記事は見本です。' },
};

const page = (site, title, content) => `<!doctype html>
<html lang="${site.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
<style>
  body { margin: 0; background: #fff; color: #1f2328; font: 17px/1.7 system-ui, sans-serif; }
  header { background: ${site.colour}; }
  header a { display: block; padding: 12px 20px; color: #fff; font-weight: 700; }
  main, footer { max-width: 640px; margin: auto; padding: 8px 20px 20px; }
  h1 { font-size: 24px; line-height: 1.35; margin-bottom: 4px; }
  h2 { font-size: 18px; margin-top: 32px; }
  img { display: block; width: 100%; height: auto; margin-top: 16px; border-radius: 8px; }
  a { color: ${site.colour}; text-decoration: none; }
  ul { padding: 0; list-style: none; }
  li a { display: block; padding: 12px 0; border-top: 1px solid #e3e5e8; line-height: 1.45; }
  time, footer { color: #59626c; font-size: 14px; }
</style>
</head>
<body>
<header><a href="${site.url}">${site.name}</a></header>
<main><h1>${escape(title)}</h1>${content}</main>
<footer>${WORDS[site.language].notice}</footer>
</body>
</html>`;

const links = (articles) =>
  `<ul>${articles.map(({ url, title }) => `<li><a href="${url}">${escape(title)}</a></li>`).join('')}</ul>`;

export const renderHome = (site) => page(site, site.name, links(site.articles));

export function renderArticle(site, article) {
  const next = site.articles.indexOf(article) + 1;
  const related = [...site.articles, ...site.articles].slice(next, next + RELATED_COUNT);
  return page(
    site,
    article.title,
    `<time>${japanDay(article.date.getTime())}</time>
    ${article.imageUrl ? `<img src="${article.imageUrl}" width="720" height="480" alt="">` : ''}
    <p><strong>${escape(article.lead)}</strong></p>
    <p>${escape(article.body)}</p>
    <h2>${WORDS[site.language].more}</h2>${links(related)}`,
  );
}
