import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { hashedId } from '../runtime/documents.js';
import { refusal } from '../runtime/refusal.js';
import { accountRef } from './access.js';

export const deviceKey = z.string().regex(/^[0-9a-f]{64}$/);

/** Hex, because an underscore would make ids such as `{from}_{to}` ambiguous. */
export const randomId = () => randomBytes(14).toString('hex');

export const keyRef = (db, key) => db.doc(`credentials/${hashedId(Buffer.from(key, 'hex'))}`);

export const codeRef = (db, code) => db.doc(`credentials/${hashedId(code)}`);

/** The account's device key and transfer code, as far as it has them. */
export const readCredentials = async (db, transaction, uid) =>
  (await transaction.get(db.collection('credentials').where('uid', '==', uid))).docs;

/** The account that a key or code opens, with its `uid`; else only a status of unknown or moved. */
export async function readAccountBehind(credentialRef, reader = credentialRef.firestore) {
  const [credential] = await reader.getAll(credentialRef);
  if (!credential.exists) return { status: 'unknown' };
  const { kind, uid } = credential.data();
  if (kind === 'moved') return { status: 'moved' };

  const [account] = await reader.getAll(accountRef(credentialRef.firestore, uid));
  if (!account.exists) return { status: 'unknown' };
  const { status, ...fields } = account.data();
  // The operator types the status by hand, and the rules lock out anything but 'active'.
  return { ...fields, uid, status: ['active', 'deleting'].includes(status) ? status : 'suspended' };
}

export async function tokenFor(auth, { uid, status, credentialId }) {
  if (status === 'moved') throw refusal('account-moved');
  if (status === 'suspended') throw refusal('account-suspended');
  if (status !== 'active') throw refusal('refused');
  return { token: await auth.createCustomToken(uid, { credentialId }) };
}

/** Firebase Auth knows a player only once a token has been used. */
export function ignoreUnknownUser(error) {
  if (error.code !== 'auth/user-not-found') throw error;
}
