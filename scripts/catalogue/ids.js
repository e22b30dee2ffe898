import { fold } from '@sabacho/functions/models/text.js';
import { documentId } from '@sabacho/functions/models/values.js';
import { createHash } from 'node:crypto';

/** Check-ins and equipment point at these ids, so the recipe must never change. */
export const hashedId = (...parts) =>
  createHash('sha256').update(parts.map(fold).join('\n')).digest('hex').slice(0, 20);

/** Readable where the name allows, since the operator types it into a gun's `makerId`. */
export function makerIdFromName(name) {
  const plain = fold(name);
  const words = /^[ -~]+$/.test(plain) && plain.match(/[a-z\d]\w*/g);
  return documentId.safeParse(words && words.join('-')).data ?? hashedId(name);
}
