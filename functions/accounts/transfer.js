import { chunk } from 'es-toolkit';
import { randomInt } from 'node:crypto';
import { z } from 'zod';
import {
  TRANSFER_CODE_ALPHABET,
  TRANSFER_CODE_LENGTH,
  transferCodeSchema,
} from '../models/transferCode.js';
import { refusal } from '../runtime/refusal.js';
import { accountRef, activePlayer, anyone, transactWhileActive } from './access.js';
import {
  codeRef,
  deviceKey,
  ignoreUnknownUser,
  keyRef,
  randomId,
  readAccountBehind,
  readCredentials,
  tokenFor,
} from './credentials.js';
import { eraseAccount } from './deletion.js';
import { spendAttempt } from './rateLimit.js';

const GROUP_LENGTH = 4;

const randomCharacter = () => TRANSFER_CODE_ALPHABET[randomInt(TRANSFER_CODE_ALPHABET.length)];

export const createTransferCode = {
  admit: activePlayer,
  async run(context) {
    const { db, uid } = context;
    const characters = Array.from({ length: TRANSFER_CODE_LENGTH }, randomCharacter);
    await transactWhileActive(context, async (transaction) => {
      for (const credential of await readCredentials(db, transaction, uid)) {
        if (credential.get('kind') === 'transfer') transaction.delete(credential.ref);
      }
      transaction.create(codeRef(db, characters.join('')), { kind: 'transfer', uid });
      transaction.update(accountRef(db, uid), { hasTransferCode: true });
    });
    const groups = chunk(characters, GROUP_LENGTH).map((group) => group.join(''));
    return { code: groups.join('-') };
  },
};

/** What becomes of the account that a key gives up: it waits for its own code, or is deleted. */
function changeOnReplacing(account, { device, replace }) {
  const doomed = { status: 'deleting', replacedOn: device.id };
  if (account.status === 'deleting') return doomed;
  if (!replace) throw refusal('key-has-account');
  return account.hasTransferCode ? { credentialId: randomId() } : doomed;
}

const moveAccount = (db, { device, transfer, replace }) =>
  db.runTransaction(async (transaction) => {
    const current = await readAccountBehind(device, transaction);
    const isRetry = current.redeemedCode === transfer.id && current.status !== 'deleting';
    if (isRetry) return current;

    const wanted = await readAccountBehind(transfer, transaction);
    if (wanted.status === 'suspended') throw refusal('account-suspended');
    if (wanted.status !== 'active') throw refusal('transfer-code-invalid');
    const credentials = await readCredentials(db, transaction, wanted.uid);

    if (current.uid && current.uid !== wanted.uid) {
      const change = changeOnReplacing(current, { device, replace });
      transaction.update(accountRef(db, current.uid), change);
    }
    for (const credential of credentials) {
      // The tombstone names nobody, so it can outlive the account.
      if (credential.get('kind') === 'device') transaction.set(credential.ref, { kind: 'moved' });
    }
    const moved = { credentialId: randomId(), hasTransferCode: false, redeemedCode: transfer.id };
    transaction.delete(transfer);
    transaction.set(device, { kind: 'device', uid: wanted.uid });
    transaction.update(accountRef(db, wanted.uid), moved);
    return { ...wanted, ...moved };
  });

export const redeemTransferCode = {
  input: { key: deviceKey, code: transferCodeSchema, replace: z.boolean().nullish() },
  admit: anyone,
  async run(context, { key, code, replace }) {
    const { db, auth } = context;
    await spendAttempt(context, 'redeemCode');
    const device = keyRef(db, key);
    const account = await moveAccount(db, { device, transfer: codeRef(db, code), replace });

    // A retry repeats these steps, because the first call may have stopped before them.
    await auth.revokeRefreshTokens(account.uid).catch(ignoreUnknownUser);
    const replaced = await db.collection('accounts').where('replacedOn', '==', device.id).get();
    for (const { id } of replaced.docs) await eraseAccount(context, id);
    return tokenFor(auth, account);
  },
};
