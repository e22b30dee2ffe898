import { uniq } from 'es-toolkit';
import { HOUR_MS, JAPAN_OFFSET_MS, MINUTE_MS, SECOND_MS } from '../models/time.js';

// `Date.parse` will not do: it rejects JST and reads a time with no zone in the machine's own.

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAYS = 'sun mon tue wed thu fri sat'.split(' ');
const YEAR_BEFORE_ERA = { 令和: 2018, r: 2018, 平成: 1988, h: 1988 };

// prettier-ignore
const ZONE_HOURS = new Map(Object.entries({
  z: 0, ut: 0, utc: 0, gmt: 0,
  jst: 9, 'asia/tokyo': 9, kst: 9, hkt: 8, sgt: 8, pht: 8, ict: 7,
  awst: 8, acst: 9.5, acdt: 10.5, aest: 10, aedt: 11, nzst: 12, nzdt: 13,
  wet: 0, west: 1, bst: 1, cet: 1, cest: 2, eet: 2, eest: 3, msk: 3,
  est: -5, edt: -4, cst: -6, cdt: -5, mst: -7, mdt: -6, pst: -8, pdt: -7,
  akst: -9, akdt: -8, hst: -10,
}));

const DATE_TEXT_MAX = 100;
/** Japanese listings write one o'clock at night as 25:00 of the day before. */
const HOUR_MAX = 29;

const MONTH = `(?<month>${MONTHS.join('|')})[a-z]*`;
const DAY = '(?<day>\\d{1,2})(?:st|nd|rd|th)?';
const DAY_SPELLINGS = [
  /(?<year>\d{4})\s?[-/.年]\s?(?<month>\d{1,2})\s?[-/.月]\s?(?<day>\d{1,2})(?!\d)/,
  new RegExp(`\\b${DAY}[\\s./-]*${MONTH}[\\s,./-]*(?<year>\\d{4}|\\d\\d)\\b`),
  new RegExp(`\\b${MONTH}[\\s.-]*${DAY}[\\s,.-]+(?<year>\\d{4})\\b`),
  // RFC 822 as a server with a Japanese locale prints it: 日, 03 1月 2027
  /\b(?<day>\d{1,2}) (?<month>\d{1,2})月? (?<year>\d{4})\b/,
];
const YEAR_LAST = /\b(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})\b/;
const YEAR_AFTER_CLOCK = / (\d\d:\d\d:\d\d(?: \S+)?) (\d{4})$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?:t?(\d\d)(\d\d)(\d\d)?)?(?!\d)/;
const CLOCK =
  /(?<before>午前|午後|[ap]m)?\s?(?<![\d+])(?<hour>\d{1,2})(?::(?=\d)|時)(?<minute>\d{1,2}|半)?[:分]?(?<second>\d{1,2}(?:[.,]\d+)?)?秒?\s?(?<after>[ap]\.?m\b\.?)?/;
const OFFSET = /^\s?(?:[a-z]{1,4}\s?)?([+-])(\d{1,2}):?(\d\d)?(?![\d-])/;

function tidy(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(
      /(令和|平成|^r|^h)\s?(元|\d{1,2})/,
      (_, era, year) => YEAR_BEFORE_ERA[era] + (Number(year) || 1),
    );
}

/** Rewrites `20270103T0900` and `Sun Jan 3 09:00:00 JST 2027` as a day followed by a clock. */
const dayThenClock = (text) =>
  text
    .replace(YEAR_AFTER_CLOCK, ' $2 $1')
    .replace(
      COMPACT,
      (_, year, month, day, hour = '00', minute = '00', second = '00') =>
        `${year}-${month}-${day} ${hour}:${minute}:${second}`,
    );

/** Midnight UTC, or null for a day such as 31 February. */
function calendarDay({ year, month, day }) {
  const monthIndex = MONTHS.includes(month) ? MONTHS.indexOf(month) : month - 1;
  const century = Number(year) < 70 ? '20' : '19';
  const date = new Date(Date.UTC(year.padStart(4, century), monthIndex, day));
  return date.getUTCMonth() === monthIndex ? date.getTime() : null;
}

function readDay(text) {
  const spelled = DAY_SPELLINGS.map((spelling) => text.match(spelling)).find(Boolean);
  if (spelled) return calendarDay(spelled.groups);

  // 01/03/2027 counts only when the calendar or the weekday leaves one reading.
  const [, first, second, year] = text.match(YEAR_LAST) ?? [];
  if (!year) return null;
  const weekday = WEEKDAYS.findIndex((name) => text.includes(name));
  const readings = uniq([
    calendarDay({ year, month: first, day: second }),
    calendarDay({ year, month: second, day: first }),
  ]).filter((day) => day !== null && (weekday < 0 || new Date(day).getUTCDay() === weekday));
  return readings.length === 1 ? readings[0] : null;
}

function timeOfDay({ before, after, hour, minute = '0', second = '0' }) {
  const half = before ?? after;
  const hours = half && hour <= 12 ? (hour % 12) + (/午後|p/.test(half) ? 12 : 0) : Number(hour);
  const minutes = minute === '半' ? 30 : Number(minute);
  const seconds = Number(second.replace(',', '.').replace(/(?<=\.\d{3})\d+/, ''));
  if (hours > HOUR_MAX || minutes > 59 || seconds > 60) return null;
  return hours * HOUR_MS + minutes * MINUTE_MS + Math.round(seconds * SECOND_MS);
}

function zoneOffset(afterClock) {
  const [, sign, hours, minutes = 0] = afterClock.match(OFFSET) ?? [];
  if (sign) return (sign === '-' ? -1 : 1) * (hours * HOUR_MS + minutes * MINUTE_MS);
  const name = afterClock.match(/^\s?([a-z][a-z/_]*)/)?.[1];
  if (!name || [...MONTHS, ...WEEKDAYS].includes(name.slice(0, 3))) return JAPAN_OFFSET_MS;
  return ZONE_HOURS.has(name) ? ZONE_HOURS.get(name) * HOUR_MS : null;
}

function readMoment(text) {
  const clock = text.match(CLOCK);
  const beforeClock = text.slice(0, clock?.index);
  const afterClock = clock ? text.slice(clock.index + clock[0].length) : '';
  const day = readDay(`${beforeClock} ${afterClock}`);
  const time = clock ? timeOfDay(clock.groups) : 0;
  const offset = zoneOffset(afterClock.replace(/[([]/g, ''));
  return [day, time, offset].includes(null) ? null : day + time - offset;
}

/** Epoch milliseconds, or null for text that names no certain time. No zone means Japan time. */
export function parseFeedDate(dateText) {
  const text = tidy(dateText);
  if (text.length > DATE_TEXT_MAX) return null;
  if (/^1\d{9}(\d{3})?$/.test(text)) return Number(text.padEnd(13, '0'));
  const moment = readMoment(dayThenClock(text));
  // Servers print an unset date as the first day of 1970 or of the year 1.
  return moment !== null && new Date(moment).getUTCFullYear() > 1970 ? moment : null;
}

/** The feed's time, unless it is missing or was still to come when the article was first seen. */
export const credibleTime = (feedTime, firstSeenAt) =>
  feedTime !== null && feedTime <= firstSeenAt ? feedTime : null;
