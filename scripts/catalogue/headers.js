import { mapValues } from 'es-toolkit';
import { ImportError } from './errors.js';
import { spellingLookup } from './spelling.js';

const TRAILING_REMARK = /[([【]([^()[\]【】]*)[)\]】]\W*$/;
const LONGEST_HEADER = 100;

/** Returns a function from a header cell to its column: `{ title, key, remark }`. */
export function headerMatcher(columns) {
  const keyOf = spellingLookup(mapValues(columns, ({ headers }) => headers));
  return (cell) => {
    const title = cell.trim().replace(/\s+/g, ' ').slice(0, LONGEST_HEADER);
    const wholeKey = keyOf(title);
    if (wholeKey) return { title, key: wholeKey };
    // The remark may be the unit of the whole column, as in 重量(kg).
    const [name, remark] = title.normalize('NFKC').split(TRAILING_REMARK);
    return { title, key: keyOf(name), remark };
  };
}

export function checkHeader({ line, headings }, columns) {
  for (const [key, { required, headers }] of Object.entries(columns)) {
    const titles = headings.filter((heading) => heading.key === key).map(({ title }) => title);
    if (titles.length > 1) {
      throw new ImportError(
        `Line ${line}: the columns "${titles.join('" and "')}" mean the same. Remove or rename one.`,
      );
    }
    if (required && titles.length === 0) {
      throw new ImportError(
        `Line ${line}: the header has no ${headers[0]} column. Head one with any of: ${headers.join(', ')}.`,
      );
    }
  }
}
