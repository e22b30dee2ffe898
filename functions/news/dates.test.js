import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { credibleTime, parseFeedDate } from './dates.js';

const NINE_IN_JAPAN = [
  'Sun, 03 Jan 2027 09:00:00 +0900',
  'Sun, 03 Jan 2027 09:00:00 +09:00',
  'Sun, 03 Jan 2027 09:00:00 JST',
  'Sun, 03 Jan 2027 09:00:00 +0900 (JST)',
  'Sun, 03 Jan 2027 09:00:00 GMT+9',
  'Sun, 03 Jan 2027 09:00:00 +900',
  'Sun, 03 Jan 2027 09:00:00 Asia/Tokyo',
  'Sun, 03 Jan 2027 09:00:00',
  '\n  sun,3 jan 27 9:00 jst\n',
  'Mon, 03 Jan 2027 00:00:00 GMT',
  'Sunday, 03-Jan-27 00:00:00 UT',
  'Sat, 02 Jan 2027 19:00:00 EST',
  'Sat, 02 Jan 2027 16:00:00 -0800',
  'Sun, 03 Jan 2027 01:00:00 CET',
  'Sun, 03 Jan 2027 08:00:00 HKT',
  'Sun Jan 3 09:00:00 JST 2027',
  'Sun Jan 03 00:00:00 +0000 2027',
  'Sun Jan 03 00:00:00 -0000 2027',
  'Sat Jan 02 16:00:00 -0800 2027',
  'Sun Jan 03 2027 09:00:00 GMT+0900 (日本標準時)',
  'January 3rd, 2027 at 9:00 a.m.',
  'January 3, 2027 - 9:00am',
  'Jan 2, 2027 7:00 PM EST',
  'Jan 3, 2027 12:00 AM UTC',
  '日, 03 1月 2027 09:00:00 +0900',
  '2027-01-03T00:00:00Z',
  '2027-01-03T00:00:00.000123Z',
  '2027-01-03T05:30+05:30',
  '2027-01-03T09:00:00+09',
  '2027-01-03T09:00:00',
  '2027-01-03 09:00:00',
  '2027-01-03 00:00:00 (UTC)',
  '20270103T000000Z',
  '20270103090000',
  '2027/1/3 9:00',
  '2027/01/03(日) 09:00',
  '2027.01.03 AM 9:00',
  '2027年1月3日 9時',
  '2027年01月03日（日） 09時00分00秒',
  '2027年1月3日 日曜日 午前9:00 日本時間',
  '２０２７年１月３日　０９：００',
  '令和9年1月3日 9:00',
  'Sun, 01/03/2027 - 09:00',
  'Sun, 03/01/2027 - 09:00',
  '1798934400',
  '1798934400000',
];

describe.each(['UTC', 'America/Los_Angeles'])('on a machine set to %s', (zone) => {
  beforeAll(() => void vi.stubEnv('TZ', zone));
  afterAll(() => void vi.unstubAllEnvs());

  it.each(NINE_IN_JAPAN)('reads %j', (text) => {
    expect(parseFeedDate(text)).toBe(Date.UTC(2027, 0, 3));
  });
});

it.each([
  ['2027-01-03', '2027-01-03T00:00+09:00'],
  ['3 January 2027', '2027-01-03T00:00+09:00'],
  ['2027年1月3日 午後3時半', '2027-01-03T15:30+09:00'],
  ['2027年1月3日 25:00', '2027-01-04T01:00+09:00'],
  ['令和元年5月1日', '2019-05-01T00:00+09:00'],
  ['25.12.2026 18:00', '2026-12-25T18:00+09:00'],
])('reads %j as %s', (text, moment) => {
  expect(parseFeedDate(text)).toBe(Date.parse(moment));
});

it.each([
  '',
  'yesterday',
  '2027',
  '01/03/2027 09:00',
  '2027-02-31 09:00',
  '2027-13-01',
  '2027-01-03 09:75',
  '2027-01-03 09:00 XYZ',
  '0000-00-00 00:00:00',
  '0001-01-01T00:00:00Z',
  'Thu, 01 Jan 1970 09:00:00 +0900',
  'Wed, 30 Nov -0001 00:00:00 +0000',
])('does not guess at %j', (text) => {
  expect(parseFeedDate(text)).toBeNull();
});

it('reads back any moment in the two standard spellings', () => {
  const moments = fc.integer({ min: Date.UTC(1995, 0), max: Date.UTC(2100, 0) });
  fc.assert(
    fc.property(moments, (time) => {
      expect(parseFeedDate(new Date(time).toISOString())).toBe(time);
      expect(parseFeedDate(new Date(time).toUTCString())).toBe(time - (time % 1000));
    }),
  );
});

it('believes a time up to the moment first seen, and no later', () => {
  expect([null, 999, 1000, 1001].map((time) => credibleTime(time, 1000))).toEqual([
    null,
    999,
    1000,
    null,
  ]);
});
