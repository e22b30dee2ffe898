import { z } from 'zod';
import { documentId } from './values.js';

export const GAME_RESULTS = ['win', 'loss', 'draw'];
export const GAME_MODES = ['flag', 'elimination', 'respawn', 'counter', 'siege', 'medic'];
export const COUNT_MAX = 99;

const count = z.int('count').min(0, 'count').max(COUNT_MAX, 'count');

/** What a player enters. The document adds profileId, checkInId, createdAt and updatedAt. */
export const gameSchema = z.object({
  result: z.enum(GAME_RESULTS),
  kills: count,
  deaths: count,
  mode: z.enum(GAME_MODES).optional(),
  equipmentId: documentId.optional(),
  tookFlag: z.boolean().optional(),
});
