import { z } from 'zod';
import { documentId, requiredText, textUpTo } from './values.js';

export const EQUIPMENT_CATEGORIES = ['gun', 'gear', 'optic', 'other'];
export const EQUIPMENT_NAME_MAX = 60;
export const EQUIPMENT_NOTE_MAX = 200;
export const EQUIPMENT_ENTRIES_MAX = 200;
export const BB_WEIGHT_G = { min: 0.1, max: 1 };
export const VELOCITY_MPS = { min: 1, max: 200 };

const within = ({ min, max }) =>
  z.number('outOfRange').min(min, 'outOfRange').max(max, 'outOfRange');

/** One entry. The document adds profileId. */
export const equipmentSchema = z.object({
  category: z.enum(EQUIPMENT_CATEGORIES),
  name: requiredText(EQUIPMENT_NAME_MAX),
  gunId: documentId.optional(),
  note: textUpTo(EQUIPMENT_NOTE_MAX).optional(),
  order: z.number().optional(),
  main: z.boolean().optional(),
  retired: z.boolean().optional(),
  chrono: z
    .object({ bbWeightG: within(BB_WEIGHT_G), velocityMps: within(VELOCITY_MPS) })
    .optional(),
});
