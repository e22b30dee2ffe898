import { fold } from '@sabacho/functions/models/text.js';
import { ImportError } from '../errors.js';

const FIGURE_AND_UNIT = /^約?(\d[\d.,]*)(?:e\+?(\d+))?([^\d.,]*)$/;
const NOTATIONS = [
  { pattern: /^(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/, thousands: ',' },
  { pattern: /^(\d+|\d{1,3}(\.\d{3})+)(,\d+)?$/, thousands: '.' },
];

/** 1,120 has two readings, a thousand times apart, so at most one is the size of a gun. */
const readingsOf = (figure) =>
  NOTATIONS.filter(({ pattern }) => pattern.test(figure)).map(({ thousands }) =>
    Number(figure.replaceAll(thousands, '').replace(',', '.')),
  );

function measureReader({ base, units, min, max, examples }) {
  const factors = new Map(Object.entries(units));
  return (text, { remark = '' } = {}) => {
    const [, figure = '', exponent = 0, unit] =
      FIGURE_AND_UNIT.exec(fold(text).replace(/[ '’]/g, '')) ?? [];
    const factor = unit ? factors.get(unit) : (factors.get(fold(remark)) ?? 1);
    const readings = readingsOf(figure);
    if (!factor || readings.length === 0) {
      throw new ImportError(`is not one figure in a known unit. Write it like ${examples}.`);
    }
    const value = readings
      .map((reading) => Math.round(reading * 10 ** exponent * factor))
      .find((candidate) => candidate >= min && candidate <= max);
    if (value === undefined) {
      throw new ImportError(`is outside ${min} to ${max} ${base}. Write it like ${examples}.`);
    }
    return value;
  };
}

export const readLength = measureReader({
  base: 'mm',
  units: { mm: 1, ミリ: 1, cm: 10, センチ: 10, m: 1000, in: 25.4, inch: 25.4, inches: 25.4 },
  min: 100,
  max: 3000,
  examples: '850 or 85 cm',
});

export const readWeight = measureReader({
  base: 'g',
  units: { g: 1, グラム: 1, kg: 1000, キロ: 1000, oz: 28.3495, lb: 453.592, lbs: 453.592 },
  min: 50,
  max: 40_000,
  examples: '2950 or 2.95 kg',
});
