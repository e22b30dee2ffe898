import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { mapValues } from 'es-toolkit';
import {
  Bytes,
  collection,
  deleteDoc,
  doc,
  FieldValue,
  getDoc,
  getDocs,
  query,
  runTransaction,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll } from 'vitest';
import { seedPlayer } from '../../dev/seed/player.js';
import { openEmulatedAdmin } from '../../dev/server/admin.js';
import { LOOPBACK, ROOT } from '../../dev/server/environment.js';
import { ports } from '../support/ports.js';

// A project of its own, in which no trigger runs.
const projectId = 'demo-sabacho-rules';

export const OWNER = ['owner'];
export const PLAYERS = ['stranger', 'owner'];
export const NOBODY = [];
export const EVERYONE = ['visitor', ...PLAYERS, 'moved', 'suspended', 'deleting', 'deleted'];
export const OWNER_ONLY = { create: OWNER, overwrite: OWNER, delete: OWNER, get: OWNER };
export const NO_WRITES = { create: NOBODY, overwrite: NOBODY, delete: NOBODY };

const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

/** Each method makes the request, and tells whether the rules allowed it. */
const clientOf = (firestore) => ({
  get: (at) => isAllowed(getDoc(doc(firestore, at))),
  list: (at, ...constraints) =>
    isAllowed(getDocs(query(collection(firestore, at), ...constraints))),
  set: (at, data) => isAllowed(setDoc(doc(firestore, at), data)),
  update: (at, data) => isAllowed(updateDoc(doc(firestore, at), data)),
  delete: (at) => isAllowed(deleteDoc(doc(firestore, at))),
  setTogether: (entries) =>
    isAllowed(
      runTransaction(firestore, async (transaction) => {
        for (const [at, data] of entries) transaction.set(doc(firestore, at), data);
      }),
    ),
});

function forAdminSdk(value) {
  if (value instanceof FieldValue) return new Date();
  return value instanceof Bytes ? value.toUint8Array() : value;
}

export async function openRules() {
  setLogLevel('silent');
  const rules = await readFile(path.join(ROOT, 'firestore.rules'), 'utf8');
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { host: LOOPBACK, port: ports.firestore, rules },
  });
  afterAll(() => environment.cleanup());
  const { db } = openEmulatedAdmin(ports, projectId);

  /** Writes past the rules, taking the same data as a client's `set`. */
  const store = (at, data) => db.doc(at).set(mapValues(data, forAdminSdk));

  async function newClient(profile = { displayName: 'Aki', regions: ['13'] }) {
    const { uid, credentialId } = await seedPlayer(db, { profile });
    return {
      uid,
      ...clientOf(environment.authenticatedContext(uid, { credentialId }).firestore()),
    };
  }

  async function cast(role) {
    const owner = await newClient();
    const account = db.doc(`accounts/${owner.uid}`);
    let client = owner;
    if (role === 'visitor') client = clientOf(environment.unauthenticatedContext().firestore());
    if (role === 'stranger') client = await newClient();
    if (role === 'moved') await account.update({ credentialId: 'the-new-phone' });
    if (role === 'suspended' || role === 'deleting') await account.update({ status: role });
    if (role === 'deleted') await account.delete();
    return { client, ownerUid: owner.uid };
  }
  const roles = await Promise.all(EVERYONE.map(cast));

  /** The roles for which `attempt(client, ownerUid)` is allowed. Each role has its own owner. */
  async function whoMay(attempt) {
    const verdicts = await Promise.all(
      roles.map(({ client, ownerUid }) => attempt(client, ownerUid)),
    );
    return EVERYONE.filter((_, index) => verdicts[index]);
  }

  /** Who may do what with the document that `describe(ownerUid)` gives as `[path, data]`. */
  async function accessTo(describe) {
    const onStored = (attempt) =>
      whoMay(async (client, uid) => {
        const [at, data] = describe(uid);
        await store(at, data);
        return attempt(client, at, data);
      });
    return {
      create: await whoMay(async (client, uid) => {
        const [at, data] = describe(uid);
        await db.doc(at).delete();
        return client.set(at, data);
      }),
      delete: await onStored((client, at) => client.delete(at)),
      overwrite: await onStored((client, at, data) => client.set(at, data)),
      get: await onStored((client, at) => client.get(at)),
    };
  }

  return { db, store, newClient, whoMay, accessTo };
}
