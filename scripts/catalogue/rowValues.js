import { CATALOGUE_SCHEMAS } from '@sabacho/functions/models/catalogue.js';
import { pick } from 'es-toolkit';
import { ImportError, quote } from './errors.js';

const NO_VALUE = /^([-‐–—―−ー－?？]+|#?n\/?a|null|none|unknown|不明|なし|未定)$/i;
const FORMULA_ERROR = /^#(NAME\?|(REF|VALUE|NUM|DIV\/0)!)$/;
const UNREADABLE = /[\p{Cc}\p{Cs}\ufffd]/u;
const LONGEST_CELL = 2000;
const TOO_LONG = 'is too long. Shorten it.';

const tidy = (cell = '') =>
  cell
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[ \t\n\u00a0]+/g, ' ')
    // Quotes that CSV keeps as text: after a typed ", ", and in ="01", which guards a zero in Excel.
    .replace(/^[ =]"([^"]*)" ?$/, '$1')
    .trim();

function causeOf(error) {
  if (error instanceof ImportError) return error.message;
  throw error;
}

const aboutCell = ({ title, text }, cause) => `${title}${text && ` ${quote(text)}`} ${cause}`;

function readCell({ text, remark }, { read, required }, makers) {
  if (text === '' || NO_VALUE.test(text)) {
    if (required) throw new ImportError('has no value. Fill it in, or remove the row.');
    return undefined;
  }
  if (text.length > LONGEST_CELL) throw new ImportError(TOO_LONG);
  if (FORMULA_ERROR.test(text)) throw new ImportError('is a formula error. Type the value itself.');
  if (UNREADABLE.test(text)) {
    throw new ImportError('has unreadable characters. Retype it, and save as "CSV UTF-8".');
  }
  return read(text, { remark, makers });
}

function shapeProblem({ cells, hasBadQuote }, headings) {
  if (hasBadQuote) return 'a quotation mark is unmatched. Close it, or double one inside a cell.';
  const stray = cells.slice(headings.length).find((cell) => cell.trim());
  return (
    stray && `${quote(stray)} is beyond the last column. Quote any cell that holds a separator.`
  );
}

/** The phone skips a document that fails its schema, so no such value may be written. */
function schemaProblems(values, cells, { collection }) {
  return cells.flatMap((cell) => {
    if (!(cell.key in values)) return [];
    const { error } = CATALOGUE_SCHEMAS[collection].shape[cell.key].safeParse(values[cell.key]);
    return (error?.issues ?? []).map(({ message }) =>
      aboutCell(cell, message === 'tooLong' ? TOO_LONG : `is not valid. ${message}.`),
    );
  });
}

/** `{ values }` of a row's filled cells, or the `{ causes }` for refusing it. */
export function readRow(row, headings, kind, makers) {
  const misshapen = shapeProblem(row, headings);
  if (misshapen) return { causes: [misshapen] };

  const cells = headings.flatMap((heading, index) =>
    heading.key ? { ...heading, text: tidy(row.cells[index]) } : [],
  );
  const filled = {};
  const causes = [];
  for (const cell of cells) {
    try {
      const value = readCell(cell, kind.columns[cell.key], makers);
      if (value !== undefined) filled[cell.key] = value;
    } catch (error) {
      causes.push(aboutCell(cell, causeOf(error)));
    }
  }
  if (causes.length > 0) return { causes };

  try {
    // Picked, so that the order of the file's columns does not show in the printed documents.
    const values = pick(kind.checkRow?.(filled) ?? filled, Object.keys(kind.columns));
    const problems = schemaProblems(values, cells, kind);
    return problems.length > 0 ? { causes: problems } : { values };
  } catch (error) {
    return { causes: [causeOf(error)] };
  }
}
