import { unescape } from 'es-toolkit';
import { Parser } from 'htmlparser2';
import { OPEN_TAGS_MAX } from './repairXml.js';

const BREAKS_LINE =
  /^(article|aside|blockquote|br|center|d[dlt]|div|figcaption|figure|footer|h[1-6r]|header|li|[ou]l|p|pre|section|table|tbody|t[dhr])$/i;
/** Lower case only: `<b>` left open by a cut excerpt is markup, while `<B>` may name a team. */
const INLINE = /^(b|em|font|i|img|small|span|strong|u|wbr)$/;
const NOT_PROSE = /^(audio|head|iframe|noscript|object|r[pt]|script|style|svg|template|video)$/;

const TAG_WITHOUT_VALUES = /<([a-z][^\s<>=/]*)(?:[\s/][^<>=]*)?>/gi;
const STRAY_BRACKET = /<(?!!--|[/!?]?[a-z][^<>]*>|[a-z]+\s+[\w-]+=)/gi;
const STRAY_AMPERSAND = /&(?!#?\w+;)/g;
const ESCAPED_TAG = /&lt;(\/[a-z]+&gt;|br\b|img\s)/i;
const ENTITY = /&#?\w+;/g;
/** A lone full-width space stays, since Japanese headlines use it as punctuation. */
const SPACING = /\s{2,}|[^\S\u3000]/g;
const INVISIBLE = /(?!\s)[\p{Cc}\p{Cs}\u00ad\u200b]/gu;

/** Writers use `<NEW>`, `G&G` and `<1 J` as text, which an HTML parser would swallow. */
function escapeLiterals(html) {
  const closed = new Set(html.toLowerCase().match(/(?<=<\/)[^\s<>]+/g));
  const isMarkup = (tag, name) =>
    closed.has(name.toLowerCase()) ||
    BREAKS_LINE.test(name) ||
    INLINE.test(name) ||
    tag.endsWith('/>');
  return html
    .replace(STRAY_AMPERSAND, '&amp;')
    .replace(STRAY_BRACKET, '&lt;')
    .replace(TAG_WITHOUT_VALUES, (tag, name) =>
      isMarkup(tag, name) ? tag : `&lt;${tag.slice(1)}`,
    );
}

function scan(html) {
  const images = [];
  let text = '';
  let openTags = 0;
  let hiddenDepth = 0;
  const crossTag = (name, step) => {
    openTags += step;
    if (openTags > OPEN_TAGS_MAX) throw new Error('too many tags are left open');
    if (NOT_PROSE.test(name)) hiddenDepth += step;
    if (BREAKS_LINE.test(name)) text += ' ';
  };
  const handlers = {
    onopentag(name, attributes) {
      crossTag(name, 1);
      if (name === 'img' || name === 'amp-img') images.push(attributes);
    },
    onclosetag: (name) => crossTag(name, -1),
    ontext(piece) {
      if (hiddenDepth === 0) text += piece;
    },
  };
  new Parser(handlers, { recognizeSelfClosing: true }).end(html);
  return { text, images };
}

export const decodeEntities = (text) => text.replace(ENTITY, (entity) => scan(entity).text);

/** The text that a reader would see, on one line, and the attributes of each picture. */
export function readHtml(html) {
  // Publishing tools often escape tags or entities once too often.
  const escapedTwice = !html.includes('<') && ESCAPED_TAG.test(html);
  const { text, images } = scan(escapeLiterals(escapedTwice ? unescape(html) : html));
  const visible = decodeEntities(text).replace(INVISIBLE, '');
  return { text: visible.replace(SPACING, ' ').trim(), images };
}
