import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fieldPins, fieldsNear, latestAsOf, regionAround, searchFields } from './fields.js';

const HILL = { lat: 35.78, lng: 140.18 };
const FIELDS = [
  {
    id: 'hall',
    name: '大阪CQB',
    prefecture: '27',
    kind: 'indoor',
    lat: 34.7,
    lng: 135.5,
    asOf: '2026-07',
  },
  {
    id: 'park',
    name: '東京サバゲパーク',
    nameKana: 'とうきょうさばげぱーく',
    addressText: '印西市',
    prefecture: '12',
    kind: 'outdoor',
    ...HILL,
  },
  { id: 'forest', name: 'BE FORESTER', prefecture: '12', kind: 'both', ...HILL, asOf: '2025' },
  { id: 'north', name: 'North', prefecture: '01' },
];

const idsOf = (fields) => fields.map(({ id }) => id);

test("the player's regions come first, and each part is by prefecture and then name", () => {
  const prefecture = fc.constantFrom('01', '09', '13', '27', '47');
  const anyField = fc.record({ prefecture, name: fc.stringMatching(/^[a-zA-Z]{1,4}$/) });
  const sortKey = (field) => field.prefecture + field.name.toLowerCase();
  fc.assert(
    fc.property(fc.array(anyField), fc.array(prefecture), (fields, regions) => {
      const expected = [true, false].map((isHome) =>
        fields
          .filter((field) => regions.includes(field.prefecture) === isHome)
          .map(sortKey)
          .sort(),
      );
      expect(searchFields(fields, { regions }).map((part) => part.map(sortKey))).toEqual(expected);
    }),
  );
});

test.each([
  [{ query: 'ｻﾊﾞｹﾞ' }, ['park']],
  [{ query: 'トウキョウ' }, ['park']],
  [{ query: '印西\u3000ぱーく' }, ['park']],
  [{ query: 'ｃｑｂ' }, ['hall']],
  [{ query: 'beforester' }, ['forest']],
  [{ query: 'chiba' }, ['forest', 'park']],
  [{ query: 'undefined' }, []],
  [{ kind: 'indoor' }, ['forest', 'hall']],
  [{ kind: 'outdoor', prefecture: '12' }, ['forest', 'park']],
])('%o finds %o', (search, ids) => {
  expect(idsOf(searchFields(FIELDS, search).flat())).toEqual(ids);
});

test('nearby lists the fields in reach, or else the closest, nearest first', () => {
  expect(fieldsNear(FIELDS, { ...HILL, lat: 35.785 })).toMatchObject({
    inReach: true,
    nearby: [{ distanceM: expect.closeTo(556, 0) }, { field: { prefecture: '12' } }],
  });
  const { inReach, nearby } = fieldsNear(FIELDS, { lat: 34, lng: 135 });
  expect(inReach).toBe(false);
  expect(nearby.map(({ field }) => field.id)).toEqual(['hall', 'park', 'forest']);
});

test('fields at one point share a pin, and the map frames every pin', () => {
  const pins = fieldPins(FIELDS);
  expect(pins.map(({ fields }) => idsOf(fields))).toEqual([['hall'], ['park', 'forest']]);
  for (const some of [pins, pins.slice(1)]) {
    const { lat, lng, latSpan, lngSpan } = regionAround(some);
    for (const pin of some) {
      expect(Math.abs(pin.lat - lat)).toBeLessThan(latSpan / 2);
      expect(Math.abs(pin.lng - lng)).toBeLessThan(lngSpan / 2);
    }
  }
});

test('the list is as of its newest date', () => {
  expect(latestAsOf(FIELDS)).toBe('2026-07');
});
