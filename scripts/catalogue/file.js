import Encoding from 'encoding-japanese';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { ImportError } from './errors.js';

const MAX_MEGABYTES = 10;
export const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;

// The first bytes of a zip (.xlsx, .ods, .numbers) and of an old .xls.
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
const READ_FAILURES = { ENOENT: 'there is no such file', EISDIR: 'it is a folder' };

export async function readSpreadsheetText(file) {
  // `end` is inclusive, so a file of any size costs one byte more than the limit.
  const bytes = await buffer(createReadStream(file, { end: MAX_BYTES })).catch((error) => {
    throw new ImportError(`Cannot read ${file}: ${READ_FAILURES[error.code] ?? error.message}.`);
  });
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))) {
    throw new ImportError(
      `${file} is a workbook (.xlsx or the like). Save the sheet as "CSV UTF-8" and import that.`,
    );
  }
  if (bytes.length > MAX_BYTES) {
    throw new ImportError(`${file} is over the limit of ${MAX_MEGABYTES} MB. Split it up.`);
  }
  return Encoding.convert(bytes, { to: 'UNICODE', from: 'AUTO', type: 'string' });
}
