import { FieldValue } from 'firebase-admin/firestore';
import { accountRef, anyone } from './access.js';
import { deviceKey, keyRef, randomId, readAccountBehind, tokenFor } from './credentials.js';
import { eraseAccount } from './deletion.js';
import { spendAttempt } from './rateLimit.js';

const createAccount = (db, credential) =>
  db.runTransaction(async (transaction) => {
    const existing = await readAccountBehind(credential, transaction);
    if (existing.status !== 'unknown') return existing;
    const uid = randomId();
    const account = { status: 'active', credentialId: randomId() };
    transaction.set(credential, { kind: 'device', uid });
    transaction.create(accountRef(db, uid), {
      ...account,
      createdAt: FieldValue.serverTimestamp(),
    });
    return { ...account, uid };
  });

export const issueToken = {
  input: { key: deviceKey },
  admit: anyone,
  async run(context, { key }) {
    const { db, auth } = context;
    const credential = keyRef(db, key);
    const account = await readAccountBehind(credential);
    if (account.status === 'deleting') await eraseAccount(context, account.uid);
    else if (account.status !== 'unknown') return tokenFor(auth, account);

    await spendAttempt(context, 'createAccount');
    return tokenFor(auth, await createAccount(db, credential));
  },
};

export const describeKey = {
  input: { key: deviceKey },
  admit: anyone,
  run: async ({ db }, { key }) => ({ status: (await readAccountBehind(keyRef(db, key))).status }),
};
