import { fold } from '@sabacho/functions/models/text.js';
import { omit, round } from 'es-toolkit';
import { ImportError } from '../errors.js';

const DECIMAL_DEGREES = /^([+-]?\d+(?:\.\d+)?(?:e\+?\d+)?)[°度]?$/;
const MINUTES_AND_SECONDS = /^(\d+)[°度]([0-5]?\d)['′’分](?:([0-5]?\d(?:\.\d+)?)(?:["”秒]|′′))?$/;

// From Okinotorishima to Etorofu, and from Yonaguni to Minamitorishima.
const isInJapan = (lat, lng) => lat >= 20 && lat <= 46 && lng >= 122 && lng <= 154;

const degreesReader = (hemisphere, example) => (text) => {
  // Degrees never reach a thousand, so a comma can only be a decimal mark.
  const plain = fold(text).replace(hemisphere, '').trim().replace(',', '.');
  const decimal = DECIMAL_DEGREES.exec(plain);
  if (decimal) return Number(decimal[1]);

  const [, degrees, minutes, seconds = 0] =
    MINUTES_AND_SECONDS.exec(plain.replaceAll(' ', '')) ?? [];
  if (!degrees) throw new ImportError(`is not one number of degrees. Write it like ${example}.`);
  return round(Number(degrees) + minutes / 60 + seconds / 3600, 6);
};

export const readLatitude = degreesReader(/^北緯|^n|n$/, '35.658658');
export const readLongitude = degreesReader(/^東経|^e|e$/, '140.336177');

/** Checks a field's position as a whole. A precision with no position describes nothing. */
export function checkPosition(field) {
  const { lat, lng } = field;
  if (lat === undefined && lng === undefined) return omit(field, ['precision']);
  if (lat === undefined || lng === undefined) {
    const lone =
      lat === undefined ? `longitude ${lng} has no latitude` : `latitude ${lat} has no longitude`;
    throw new ImportError(`${lone}. Fill in both or neither.`);
  }
  if (isInJapan(lat, lng)) return field;
  throw new ImportError(
    isInJapan(lng, lat)
      ? `latitude ${lat} and longitude ${lng} are swapped. Exchange them.`
      : `latitude ${lat} and longitude ${lng} are outside Japan. Correct them or leave both empty.`,
  );
}
