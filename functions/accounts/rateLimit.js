import { FieldValue } from 'firebase-admin/firestore';
import { HOUR_MS } from '../models/time.js';
import { hashedId } from '../runtime/documents.js';
import { refusal } from '../runtime/refusal.js';

/** For one network. A full field's Wi-Fi or a carrier's shared address must stay below these. */
export const HOURLY_LIMITS = { createAccount: 500, redeemCode: 200 };

// An IPv6 subscriber has every address that starts with the same four groups.
const networkOf = (address) =>
  address.includes('.') ? address : address.split('::')[0].split(':', 4).join(':');

/** Counts one attempt at `action`, and refuses it when this hour has had too many. */
export async function spendAttempt({ db, address }, action, now = Date.now()) {
  const hour = Math.floor(now / HOUR_MS);
  const counter = db.doc(`rateLimits/${hashedId(`${action} ${hour} ${networkOf(address)}`)}`);
  // No transaction: it would make a crowd that signs up together queue for one lock.
  await counter.set(
    { attempts: FieldValue.increment(1), expiresAt: new Date((hour + 1) * HOUR_MS) },
    { merge: true },
  );
  if ((await counter.get()).get('attempts') > HOURLY_LIMITS[action]) throw refusal('rate-limited');
}
