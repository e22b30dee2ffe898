import { quote, refuseBadRows } from './errors.js';
import { readRow } from './rowValues.js';
import { parseTable } from './table.js';

// Columns that are plainly the operator's own; any other that is skipped gets a mention.
const PRIVATE_HEADER = /^(source|notes?|memo|出典|備考|メモ)$/i;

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
