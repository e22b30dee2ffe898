import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { memoize, uniq } from 'es-toolkit';
import { ImportError } from '../errors.js';

// With every separator made a hyphen. MMM-yy is how Excel saves a month: 2026-07 becomes Jul-26.
const LAYOUTS = [
  'yyyy-M',
  'yyyy-M-d',
  'yyyyMMdd',
  'M-yyyy',
  'M-d-yyyy',
  'd-M-yyyy',
  'MMM-yy',
  'MMMM-yyyy',
  'MMMM-d-yyyy',
  'd-MMM-yy',
  'd-MMMM-yyyy',
];
const TIME_OF_DAY = /[ T]\d{1,2}:\d\d.*$/;
const REIWA_YEAR = /^(?:令和|R)(\d{1,2})/;
const YEAR_BEFORE_REIWA = 2018;
const EXCEL_DAY_ZERO = new Date(1899, 11, 30);
// date-fns reads a two-digit year as the one nearest to this date.
const MID_CENTURY = new Date(2050, 0, 1);

function datesMeantBy(text) {
  if (/^\d{5}$/.test(text)) return [addDays(EXCEL_DAY_ZERO, Number(text))];
  if (/^\d{6}$/.test(text)) return [parse(text, 'yyyyMM', MID_CENTURY)];
  // Excel takes 2026.10 for a number and drops its zero.
  if (/^\d{4}\.1$/.test(text)) return [0, 9].map((month) => new Date(parseInt(text, 10), month));

  const hyphenated = text
    .replace(TIME_OF_DAY, '')
    .replace(/[\s/.,年月日ー−‐–-]+/g, '-')
    .replace(/-$/, '');
  return LAYOUTS.map((layout) => parse(hyphenated, layout, MID_CENTURY));
}

// Excel turns a month into its first day, and nothing tells the two apart afterwards.
const asMonthOrDay = (date) => format(date, date.getDate() === 1 ? 'yyyy-MM' : 'yyyy-MM-dd');

/** A year, a month or a day: 2026, 2026-07 or 2026-07-15. */
export const readAsOf = memoize((cell) => {
  const text = cell
    .normalize('NFKC')
    .replace(REIWA_YEAR, (_, year) => YEAR_BEFORE_REIWA + Number(year));
  const year = /^(20\d\d)(?:年|[.,]0+)?$/.exec(text);
  if (year) return year[1];

  const readings = uniq(
    datesMeantBy(text)
      .filter((date) => date.getFullYear() >= 2000 && date.getFullYear() < 2100)
      .map(asMonthOrDay),
  );
  if (readings.length === 1) return readings[0];
  throw new ImportError(
    readings.length > 1
      ? `could be ${readings.join(' or ')}. Write the one that is meant.`
      : 'is not a date with a clear year. Write it like 2026, 2026-07 or 2026-07-15.',
  );
});
