import { isEqual, maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { ImportError } from './errors.js';
import { checkHeader, headerMatcher } from './headers.js';

export const MAX_ROWS = 10_000;

const MAX_COLUMNS = 200;
const DELIMITERS = [',', '\t', ';'];
const ROWS_SEARCHED_FOR_HEADER = 20;

/** The first `limit` rows that hold anything, each with the line of the file where it starts. */
function splitRows(text, delimiter, limit) {
  const rows = [];
  let line = 1;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      const content = cells.join('');
      if (content.trim()) rows.push({ line, cells, hasBadQuote: errors.length > 0 });
      // A quoted cell can hold line breaks of its own.
      line += content.split('\n').length;
      if (rows.length === limit) parser.abort();
    },
  });
  return rows;
}

// Counting separators, as Papa's own guess does, is misled by title rows and decimal commas.
function findHeader(text, columns) {
  const headingOf = headerMatcher(columns);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    splitRows(text, delimiter, ROWS_SEARCHED_FOR_HEADER).map((row) => {
      const headings = row.cells.slice(0, MAX_COLUMNS).map(headingOf);
      return { ...row, delimiter, headings, known: headings.filter(({ key }) => key).length };
    }),
  );
  if (candidates.length === 0) throw new ImportError('The file is empty.');

  const header = maxBy(candidates, ({ known }) => known);
  if (header.known === 0) {
    const needed = Object.values(columns).filter(({ required }) => required);
    throw new ImportError(
      `No header row found. Save the sheet as "CSV UTF-8", starting with a row such as: ${needed.map(({ headers }) => headers[0])}`,
    );
  }
  return header;
}

/** CSV text as `{ headings, rows }`: what each column means, and the rows below the header. */
export function parseTable(rawText, columns) {
  const text = rawText.replace(/\r\n?/g, '\n');
  const header = findHeader(text, columns);
  checkHeader(header, columns);

  const below = splitRows(text, header.delimiter, ROWS_SEARCHED_FOR_HEADER + MAX_ROWS + 1).filter(
    ({ line }) => line > header.line,
  );
  if (below.length > MAX_ROWS) {
    throw new ImportError(
      `The file is over the limit of ${MAX_ROWS.toLocaleString('en')} rows. Split it up.`,
    );
  }
  // Lists that were pasted together repeat their header.
  const rows = below.filter(({ cells }) => !isEqual(cells, header.cells));
  return { headings: header.headings, rows };
}
