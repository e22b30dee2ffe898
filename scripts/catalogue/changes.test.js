import { expect, test } from 'vitest';
import { changedValues } from './changes.js';

const HERE = { lat: 35.6, lng: 140.3 };
const THERE = { lat: 35.7, lng: 140.4 };
const exact = (point) => ({ ...point, precision: 'exact' });
const rough = (point) => ({ ...point, precision: 'approximate' });

test.each([
  ['approximate never replaces exact', rough(THERE), exact(HERE), {}],
  ['approximate never replaces unmarked', rough(THERE), HERE, {}],
  ['approximate replaces approximate', rough(THERE), rough(HERE), THERE],
  [
    'approximate fills a cleared position',
    rough(THERE),
    exact({ lat: null, lng: null }),
    rough(THERE),
  ],
  ['exact replaces approximate', exact(THERE), rough(HERE), exact(THERE)],
  ['exact replaces exact', exact(THERE), exact(HERE), THERE],
  ['an unmarked correction becomes exact', THERE, rough(HERE), exact(THERE)],
  ['the same point, unmarked, stays approximate', HERE, rough(HERE), {}],
])('%s', (_, row, stored, changes) => {
  expect(changedValues({ ...row, kind: 'both' }, stored)).toEqual({ ...changes, kind: 'both' });
});
