import { distanceBetween, hasPosition, isWithinReach } from '@sabacho/functions/models/checkIn.js';
import { prefectureName } from '@sabacho/functions/models/prefectures.js';
import { fold, matchesTerms, searchTerms, unpunctuated } from '@sabacho/functions/models/text.js';
import { groupBy, partition, sortBy } from 'es-toolkit';
import { compareText, perObject } from './lists.js';

const CLOSEST_FEW = 5;
const SMALLEST_SPAN_DEGREES = 0.04;
const MAP_MARGIN = 1.3;

const index = perObject((fields) =>
  fields
    .map((field) => {
      const { name, nameKana = '', addressText = '', prefecture } = field;
      const foldedName = fold(name);
      const place = `${prefectureName(prefecture, 'ja')} ${prefectureName(prefecture, 'en')}`;
      return {
        field,
        sortKey: prefecture + foldedName,
        text: unpunctuated(`${foldedName}|${fold(`${nameKana}|${addressText}|${place}`)}`),
      };
    })
    .sort((one, other) => compareText(one.sortKey, other.sortKey)),
);

/** Matching fields by prefecture and then name, split into `[in the player's regions, the rest]`. */
export function searchFields(fields, { query = '', prefecture, kind, regions = [] }) {
  const terms = searchTerms(query).map(unpunctuated);
  const matches = index(fields)
    .filter(
      ({ field, text }) =>
        (!prefecture || field.prefecture === prefecture) &&
        (!kind || field.kind === kind || field.kind === 'both') &&
        matchesTerms(text, terms),
    )
    .map(({ field }) => field);
  return partition(matches, (field) => regions.includes(field.prefecture));
}

/** The fields in reach of a position, nearest first, or else the closest few. */
export function fieldsNear(fields, position) {
  const measured = fields
    .filter(hasPosition)
    .map((field) => ({ field, distanceM: distanceBetween(position, field) }));
  const nearestFirst = sortBy(measured, ['distanceM']);
  const inReach = nearestFirst.filter(({ distanceM }) => isWithinReach(distanceM));
  return inReach.length > 0
    ? { inReach: true, nearby: inReach }
    : { inReach: false, nearby: nearestFirst.slice(0, CLOSEST_FEW) };
}

/** The newest date on which any of the fields was confirmed. */
export const latestAsOf = (fields) =>
  fields.reduce((latest, { asOf = '' }) => (asOf > latest ? asOf : latest), '');

/** One pin for each point, since neighbouring fields can share an approximate position. */
export function fieldPins(fields) {
  const byPoint = groupBy(fields.filter(hasPosition), ({ lat, lng }) => `${lat},${lng}`);
  return Object.entries(byPoint).map(([id, sharing]) => ({
    id,
    lat: sharing[0].lat,
    lng: sharing[0].lng,
    label: sharing.map(({ name }) => name).join(', '),
    fields: sharing,
  }));
}

export function regionAround(points) {
  const measure = (values) => {
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return [(least + most) / 2, Math.max((most - least) * MAP_MARGIN, SMALLEST_SPAN_DEGREES)];
  };
  const [lat, latSpan] = measure(points.map((point) => point.lat));
  const [lng, lngSpan] = measure(points.map((point) => point.lng));
  return { lat, lng, latSpan, lngSpan };
}
