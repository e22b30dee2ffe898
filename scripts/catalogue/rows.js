import { CATALOGUE_SCHEMAS } from '@sabacho/functions/models/catalogue.js';
import { ImportError, refuseBadRows } from './errors.js';
import { parseTable } from './table.js';

const NO_VALUE = /^([-‐–—―−ー－?？]+|#?n\/?a|null|none|unknown|不明|なし|未定)$/i;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|NUM|DIV\/0)!)$/;
const UNREADABLE = /[\p{Cc}\p{Cs}\ufffd]/u;
// Columns that are plainly the operator's own; any other that is skipped gets a mention.
const PRIVATE_HEADER = /^(source|notes?|memo|出典|備考|メモ)$/i;
const LONGEST_QUOTE = 60;

const tidy = (cell = '') =>
  cell
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[ \t\n\u00a0]+/g, ' ')
    .trim()
    // The usual way to make Excel keep a leading zero.
    .replace(/^="(.*)"$/, '$1');

const quote = (text) =>
  `"${text.slice(0, LONGEST_QUOTE)}${text.length > LONGEST_QUOTE ? '…' : ''}"`;

function causeOf(error) {
  if (error instanceof ImportError) return error.message;
  throw error;
}

function readCell(text, { key, remark }, kind, makers) {
  const { read, required } = kind.columns[key];
  if (text === '' || NO_VALUE.test(text)) {
    if (required) throw new ImportError('is empty. Fill it in, or remove the row.');
    return undefined;
  }
  if (FORMULA_ERROR.test(text)) throw new ImportError('is a formula error. Type the value itself.');
  if (UNREADABLE.test(text)) {
    throw new ImportError('has unreadable characters. Retype it, and save as "CSV UTF-8".');
  }
  const value = read(text, { remark, makers });
  // The phone skips what fails its schema, so nothing that fails it may be written.
  const issue = CATALOGUE_SCHEMAS[kind.collection].shape[key].safeParse(value).error?.issues[0];
  if (!issue) return value;
  throw new ImportError(
    issue.message === 'tooLong' ? 'is too long. Shorten it.' : `is not valid: ${issue.message}.`,
  );
}

function shapeProblem({ cells, hasBadQuote }, headings) {
  if (hasBadQuote) return 'a quotation mark is unmatched. Close it, or double one inside a cell.';
  const stray = cells.slice(headings.length).map(tidy).find(Boolean);
  return (
    stray && `${quote(stray)} is beyond the last column. Quote any cell that holds a separator.`
  );
}

/** `{ values }` of the row's filled cells, or `{ causes }` of its refusal. */
function readRow(row, headings, kind, makers) {
  const misshapen = shapeProblem(row, headings);
  if (misshapen) return { causes: [misshapen] };

  const values = {};
  const causes = [];
  for (const [index, heading] of headings.entries()) {
    if (!heading.key) continue;
    const text = tidy(row.cells[index]);
    try {
      const value = readCell(text, heading, kind, makers);
      if (value !== undefined) values[heading.key] = value;
    } catch (error) {
      causes.push(`${heading.title}${text && ` ${quote(text)}`} ${causeOf(error)}`);
    }
  }
  if (causes.length > 0) return { causes };
  try {
    return { values: kind.checkRow?.(values) ?? values };
  } catch (error) {
    return { causes: [causeOf(error)] };
  }
}

/** Two rows may share a name only when each has an id of its own. */
function findDuplicates(rows, kind) {
  const byId = new Map();
  const byDerivedId = new Map();
  return rows.flatMap((row) => {
    const duplicateOf = (first, shared) => ({
      line: row.line,
      cause: `duplicate of line ${first.line}, with the same ${shared}. Remove one, or give each its own id.`,
    });
    const namesake = byDerivedId.get(row.derivedId);
    if (namesake && !(namesake.hasOwnId && row.hasOwnId))
      return duplicateOf(namesake, kind.identity);
    if (byId.has(row.id)) return duplicateOf(byId.get(row.id), `id "${row.id}"`);
    byId.set(row.id, row);
    byDerivedId.set(row.derivedId, row);
    return [];
  });
}

function skippedColumnNotes({ headings, rows }) {
  return headings.flatMap(({ key, title }, index) => {
    if (key || PRIVATE_HEADER.test(title) || !rows.some(({ cells }) => cells[index]?.trim()))
      return [];
    return `Column ${index + 1} was skipped: its header, ${quote(title)}, is unknown.`;
  });
}

/** CSV text as `{ rows, notes }`, each row with its `line`, `id` and the `values` that it fills. */
export function parseRows(text, kind, makers) {
  const table = parseTable(text, kind.columns);
  const rows = [];
  const problems = [];
  for (const { line, ...row } of table.rows) {
    const result = readRow(row, table.headings, kind, makers);
    if (result.causes) {
      problems.push(...result.causes.map((cause) => ({ line, cause })));
    } else {
      const { id, ...values } = result.values;
      const derivedId = kind.deriveId(values);
      rows.push({ line, id: id ?? derivedId, derivedId, hasOwnId: id !== undefined, values });
    }
  }
  refuseBadRows([...problems, ...findDuplicates(rows, kind)].sort((a, b) => a.line - b.line));
  return { rows, notes: [...skippedColumnNotes(table), ...(makers?.notes ?? [])] };
}
