import { refusal } from '../runtime/refusal.js';

export const accountRef = (db, uid) => db.doc(`accounts/${uid}`);

// Who a callable admits.

export function anyone() {}

export function anyTokenHolder({ uid, credentialId }) {
  if (!uid || !credentialId) throw refusal('refused');
}

/** An ID token outlives a deletion, suspension or transfer by up to an hour: the account decides. */
export async function activePlayer(context, reader = context.db) {
  anyTokenHolder(context);
  const [account] = await reader.getAll(accountRef(context.db, context.uid));
  if (account.get('status') !== 'active' || account.get('credentialId') !== context.credentialId) {
    throw refusal('refused');
  }
}

/** Commits only if the caller is still active, so nothing is written behind a deletion's back. */
export const transactWhileActive = (context, change) =>
  context.db.runTransaction(async (transaction) => {
    await activePlayer(context, transaction);
    return change(transaction);
  });
