import { z } from 'zod';
import { prefectureCode, requiredText, textUpTo } from './values.js';

export const DISPLAY_NAME_MAX = 30;
export const BIO_MAX = 160;
export const STYLE_TAG_MAX = 20;
export const STYLE_TAGS_MAX = 8;
export const AVATAR_MAX_BYTES = 100_000;
export const AVATAR_URL_MAX = 300;

export const ABILITIES = ['stamina', 'shooting', 'teamwork', 'strategy'];
export const ABILITY_LEVELS = [1, 2, 3, 4, 5];

/** What a player enters. The document adds authUserId, searchName, avatarUrl, likeCount and createdAt. */
export const profileSchema = z.object({
  displayName: requiredText(DISPLAY_NAME_MAX),
  regions: z.array(prefectureCode).min(1, 'regionRequired'),
  bio: textUpTo(BIO_MAX).optional(),
  styleTags: z.array(requiredText(STYLE_TAG_MAX)).max(STYLE_TAGS_MAX, 'tooMany').default([]),
  abilities: z.partialRecord(z.enum(ABILITIES), z.literal(ABILITY_LEVELS)).default({}),
});
