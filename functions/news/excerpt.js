const ELLIPSIS = '…';

/** What blog engines append to every excerpt. Left in, it would match searches and mute words. */
const FOOTERS = [
  /\bThe post .{1,400} (appeared first|first appeared) on .{1,200}$/,
  /投稿 .{1,400} は .{1,200} に最初に表示されました。?$/,
  /(?<=[\s….。\]])(Continue reading\b.{0,400}|Read more[\s.…»→>]{0,5})$/i,
  /[[(（『【≫»]?\s?(続きを(読む|みる|見る)|もっと読む)[\])）』】\s.…»≫→>]{0,5}$/,
];
const FOOTER_MAX = 1000;
const CUT_MARK = /\s?\[(…|\.{3})\]$/;

const characters = new Intl.Segmenter();

/** At most `limit` UTF-16 units, cut between whole characters. */
export function shorten(text, limit) {
  if (text.length <= limit) return text;
  const { index } = characters.segment(text.slice(0, limit + 1)).containing(limit - 1);
  return text.slice(0, index).trimEnd() + ELLIPSIS;
}

export function withoutFooter(text) {
  const ending = FOOTERS.reduce(
    (rest, footer) => rest.replace(footer, '').trimEnd(),
    text.slice(-FOOTER_MAX),
  );
  return text.slice(0, -FOOTER_MAX) + ending.replace(CUT_MARK, ELLIPSIS);
}
