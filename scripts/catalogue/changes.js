import { omit, pickBy } from 'es-toolkit';

const hasPosition = ({ lat, lng }) => Number.isFinite(lat) && Number.isFinite(lng);

/** A position counts as exact unless it is marked approximate, as it does in the app. */
function withBestPosition(values, stored) {
  if (!hasPosition(values)) return values;
  const storedIsApproximate = stored.precision === 'approximate';
  if (values.precision === 'approximate' && hasPosition(stored) && !storedIsApproximate) {
    return omit(values, ['lat', 'lng', 'precision']);
  }
  // The old mark describes the old point. Left on, it would let a later import undo the correction.
  const hasMoved = values.lat !== stored.lat || values.lng !== stored.lng;
  return hasMoved && storedIsApproximate ? { precision: 'exact', ...values } : values;
}

/** The values of a row that must be written to bring its stored document up to date. */
export function changedValues(values, stored = {}, defaults = {}) {
  const wanted = {
    ...pickBy(defaults, (_, key) => stored[key] === undefined),
    ...withBestPosition(values, stored),
  };
  return pickBy(wanted, (value, key) => value !== stored[key]);
}
