const PROBLEMS_SHOWN = 50;
const LONGEST_QUOTE = 60;

/** Something the operator can put right. Its message is printed without a stack. */
export class ImportError extends Error {}

/** A cell as a message shows it: short, and without codes that a terminal would act on. */
export function quote(text) {
  const start = text.slice(0, LONGEST_QUOTE).replace(/\p{Cc}/gu, '\ufffd');
  return `"${start}${text.length > LONGEST_QUOTE ? '…' : ''}"`;
}

/** Stops the import if any row has a problem, naming them all so that one pass can fix the file. */
export function refuseBadRows(problems) {
  if (problems.length === 0) return;
  const lines = problems.map(({ line, cause }) => `Line ${line}: ${cause}`);
  const hidden = lines.splice(PROBLEMS_SHOWN);
  if (hidden.length > 0) lines.push(`…and ${hidden.length} more.`);
  throw new ImportError([...lines, 'Nothing was written.'].join('\n'));
}
