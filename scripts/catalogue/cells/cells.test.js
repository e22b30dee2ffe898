import { PREFECTURES } from '@sabacho/functions/models/prefectures.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readAsOf } from './dates.js';
import { readLength, readWeight } from './measures.js';
import { readLatitude, readLongitude } from './position.js';
import { readBoolean, readCountry, readId, readPrefecture, readWebAddress } from './words.js';

const READERS = {
  prefecture: readPrefecture,
  lat: readLatitude,
  lng: readLongitude,
  asOf: readAsOf,
  length: readLength,
  weight: readWeight,
  country: readCountry,
  active: readBoolean,
  website: readWebAddress,
  id: readId,
};

describe.each([
  ['prefecture', '01', '０１|1.00|1,0|HOKKAIDŌ|JP-01|01 北海道'],
  ['prefecture', '26', '京都|Kyoto-fu'],
  ['prefecture', '13', '東京|tokyo prefecture'],
  [
    'lat',
    35.51,
    `35,51|３５．５１|N35.51|35.51° N|3.551E+01|35°30'36"N|北緯35度30分36秒|35°30′36″`,
  ],
  ['lng', 139.5, '東経139度30分|139.5E'],
  ['asOf', '2026', '2026|2026年|2026.0|令和8年'],
  [
    'asOf',
    '2026-07',
    '2026-07|Jul-26|2026/7/1|2026/7/1 0:00|46204|２０２６年７月|令和8年7月|July 2026|202607',
  ],
  [
    'asOf',
    '2026-07-15',
    '2026-07-15|2026年7月15日|7/15/2026|15.07.2026|15-Jul-26|20260715|R8.7.15',
  ],
  ['length', 1120, '1,120|1.120|1 120|1,120.00|1.120,00|１，１２０ｍｍ|約112㎝|1.12 m|1.12E+03'],
  ['length', 244, '244.000|244,0|243.6'],
  ['weight', 2950, '2,950g|2.95 kg|2,95kg|2.950㎏'],
  ['country', 'US', 'us|USA|United States|アメリカ'],
  ['country', 'DE', 'Germany|ドイツ'],
  ['active', true, 'TRUE|1|はい|○'],
  ['active', false, 'FALSE|０|無効|×'],
  [
    'website',
    'https://www.example.jp/',
    'www.example.jp/|ｈｔｔｐｓ：／／ｗｗｗ．ｅｘａｍｐｌｅ．ｊｐ／',
  ],
])('%s %j', (column, value, spellings) => {
  test.each(spellings.split('|'))('may be written %s', (text) => {
    expect(READERS[column](text)).toBe(value);
  });
});

describe.each([
  ['prefecture', /unknown/, '0|48|1.3|-1|Edo|北海'],
  ['lat', /not one number/, `35.6, 139.7|35.658.658|35°75'|35.5S|NaN`],
  ['asOf', /could be 2026-07 or 2026-01-07/, '7/1/2026'],
  ['asOf', /could be 2026-01 or 2026-10/, '2026.1'],
  ['asOf', /not a date/, '26-Jul|7月26日|26/7/1|2026-13|2026-02-30|soon'],
  ['length', /not one figure/, '680/760|680mm~760mm|3 ft|1,1,2|-850|2950 g'],
  ['weight', /outside 50 to 40000 g/, '2.95|0|2950 kg'],
  ['country', /ISO 3166/, 'Atlantis|JQ'],
  ['website', /not a web address/, 'ftp://example.jp|see Facebook|https://'],
  ['id', /cannot be an id/, 'a/b|砦|1.23E+19'],
])('%s is refused with %s', (column, message, spellings) => {
  test.each(spellings.split('|'))('for %s', (text) => {
    expect(() => READERS[column](text)).toThrow(message);
  });
});

test('every prefecture is found by its code and both of its names', () => {
  for (const { code, ja, en } of PREFECTURES) {
    expect([code, String(Number(code)), ja, en].map(readPrefecture)).toEqual(Array(4).fill(code));
  }
});

test('a weight is the same in any locale and with any number of decimals', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 50, max: 40_000 }),
      fc.constantFrom('ja', 'de', 'fr', 'de-CH', 'ja-u-nu-fullwide'),
      fc.nat(4),
      (grams, locale, minimumFractionDigits) => {
        expect(readWeight(grams.toLocaleString(locale, { minimumFractionDigits }))).toBe(grams);
      },
    ),
  );
});
