import { SECOND_MS } from '@sabacho/functions/models/time.js';
import { AppError } from './errors.js';

export const DEADLINE_MS = 15 * SECOND_MS;
export const WHOLE_LIST_DEADLINE_MS = 45 * SECOND_MS;

export function withDeadline(promise, { ms = DEADLINE_MS, code = 'timeout' } = {}) {
  let timer;
  const expiry = new Promise((_resolve, reject) => {
    timer = setTimeout(() => reject(new AppError(code)), ms);
  });
  return Promise.race([promise, expiry]).finally(() => clearTimeout(timer));
}
