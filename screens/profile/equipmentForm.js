import { EQUIPMENT_NAME_MAX, equipmentSchema } from '@sabacho/functions/models/equipment.js';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { parseTypedNumber } from '../../utils/numbers.js';

// Between an equipment entry and the form that edits it, in which every value is typed text.

export const toFormValues = ({
  category = 'gun',
  name = '',
  gunId = '',
  note = '',
  main = false,
  chrono,
}) => ({
  category,
  name,
  gunId,
  note,
  main,
  chrono: {
    bbWeightG: String(chrono?.bbWeightG ?? ''),
    velocityMps: String(chrono?.velocityMps ?? ''),
  },
});

/** Undefined while both boxes are empty. */
export const parseChrono = (typed) =>
  Object.values(typed).some((text) => text.trim() !== '')
    ? mapValues(typed, parseTypedNumber)
    : undefined;

function toEntry({ category, name, note, gunId, main, chrono }) {
  const gunOnly = category === 'gun' && {
    gunId: gunId || undefined,
    main,
    chrono: parseChrono(chrono),
  };
  return { category, name, note, ...gunOnly };
}

export const equipmentFormSchema = z.preprocess(toEntry, equipmentSchema);

export const catalogueEntry = (gun, format) => ({
  gunId: gun.id,
  name: format.gun(gun).slice(0, EQUIPMENT_NAME_MAX),
});
