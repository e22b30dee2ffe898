// The smallest feeds that tests and benchmarks can build on. Values go in as they are, unescaped.

const NAMESPACES = [
  'xmlns:content="http://purl.org/rss/1.0/modules/content/"',
  'xmlns:dc="http://purl.org/dc/elements/1.1/"',
  'xmlns:media="http://search.yahoo.com/mrss/"',
].join(' ');

const USUAL_FIELDS = {
  title: 'Sample post',
  link: 'https://news.example/1',
  pubDate: 'Sat, 03 Jan 2026 09:00:00 +0900',
};

export const cdata = (text) => `<![CDATA[${text}]]>`;

/** An RSS item with one element for each field. A null field is left out. */
export function item(fields = {}, moreXml = '') {
  const elements = Object.entries({ ...USUAL_FIELDS, ...fields })
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `<${name}>${value}</${name}>`);
  return `<item>${elements.join('')}${moreXml}</item>`;
}

/** An item whose title and link both come from `name`. */
export const post = (name, fields) =>
  item({ title: name, link: `https://news.example/${name}`, ...fields });

export const rss = (...items) =>
  `<rss version="2.0" ${NAMESPACES}><channel><title>Sample</title>${items.join('\n')}</channel></rss>`;

export const atom = (...entries) =>
  `<feed xmlns="http://www.w3.org/2005/Atom" ${NAMESPACES}>${entries.join('\n')}</feed>`;
