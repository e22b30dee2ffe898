import Encoding from 'encoding-japanese';
import { escape } from 'es-toolkit';

const picture = ({ imageUrl }) => (imageUrl ? `<img src="${imageUrl}" alt="">` : '');
const fullText = (article) => `${picture(article)}<p>${escape(article.body)}</p>`;

const rssFields = (article) => `
    <title>${escape(article.title)}</title>
    <link>${article.url}?utm_source=rss</link>
    <description>${escape(article.lead)}</description>
    <content:encoded><![CDATA[${fullText(article)}]]></content:encoded>`;

const rss2Item = (article) => `
  <item>${rssFields(article)}
    <pubDate>${article.date.toUTCString()}</pubDate>
  </item>`;

const rss1Item = (article) => `
  <item rdf:about="${article.url}">${rssFields(article)}
    <dc:date>${article.date.toISOString()}</dc:date>
  </item>`;

const atomEntry = ({ url, title, lead, date, imageUrl }) => `
  <entry>
    <id>${url}</id>
    <title>${escape(title)}</title>
    <link href="${url}"/>
    ${imageUrl ? `<link rel="enclosure" type="image/png" href="${imageUrl}"/>` : ''}
    <summary>${escape(lead)}</summary>
    <updated>${date.toISOString()}</updated>
  </entry>`;

const CONTENT = 'xmlns:content="http://purl.org/rss/1.0/modules/content/"';
const channelFields = ({ name, url }) =>
  `<title>${name}</title><link>${url}</link><description>A fictional site</description>`;

const FORMATS = {
  rss2: (site) => `<rss version="2.0" ${CONTENT}><channel>
  ${channelFields(site)}${site.articles.map(rss2Item).join('')}
</channel></rss>`,

  rss1: (site) => `<rdf:RDF xmlns="http://purl.org/rss/1.0/" ${CONTENT}
  xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns:dc="http://purl.org/dc/elements/1.1/">
  <channel rdf:about="${site.url}">${channelFields(site)}</channel>${site.articles.map(rss1Item).join('')}
</rdf:RDF>`,

  atom: ({ name, url, articles }) => `<feed xmlns="http://www.w3.org/2005/Atom">
  <id>${url}</id><title>${name}</title><link href="${url}"/><author><name>${name}</name></author>
  <updated>${articles[0].date.toISOString()}</updated>${articles.map(atomEntry).join('')}
</feed>`,
};

/** An XML document's bytes in UTF-8, Shift_JIS or EUC-JP, under a declaration that says so. */
export function encodeXml(xml, encoding = 'UTF-8') {
  const utf8 = Buffer.from(`<?xml version="1.0" encoding="${encoding}"?>\n${xml}\n`);
  return Buffer.from(Encoding.convert(utf8, { from: 'UTF8', to: encoding }));
}

export const renderFeed = (site) => encodeXml(FORMATS[site.format](site), site.encoding);
