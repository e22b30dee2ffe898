import { escape } from 'es-toolkit';
import { webUrl } from './links.js';
import { attributeText } from './repairXml.js';

const MEDIA_RSS = /search\.yahoo\.com\/mrss/;

const isElement = (child) => typeof child !== 'string';
const hasPrefix = (element) => typeof element.namespace === 'string';

export const childElements = (element) => element.children.filter(isElement);

export const isMediaRss = (element) =>
  element.namespace === 'media' || MEDIA_RSS.test(element.namespaceUri);

/**
 * Returns a look-up of an element's children by lower-case local name, in the order asked for.
 * Extensions reuse names, so `title` comes before `media:title` wherever each stands.
 */
export function childrenByName(element) {
  const children = childElements(element)
    .sort((a, b) => hasPrefix(a) - hasPrefix(b))
    .map((child) => ({ name: child.name, child }));
  return (...names) =>
    names.flatMap((wanted) =>
      children.flatMap(({ name, child }) => (name === wanted ? child : [])),
    );
}

/** What references inside an element resolve against: `address`, as changed by any `xml:base`. */
export function baseOf(element, address) {
  const inherited = element.parent ? baseOf(element.parent, address) : address;
  return webUrl(element.getAttribute('xml:base'), inherited) ?? inherited;
}

function innerMarkup(element, writeText) {
  const write = (child) =>
    isElement(child)
      ? `<${child.name}${attributeText(child.attributes)}>${innerMarkup(child, writeText)}</${child.name}>`
      : writeText(child);
  return element.children.map(write).join('');
}

/** An element's content as HTML, whether the feed escaped it, wrapped it in CDATA or inlined it. */
export const htmlOf = (element) =>
  innerMarkup(element, element.getAttribute('type') === 'xhtml' ? escape : String);
