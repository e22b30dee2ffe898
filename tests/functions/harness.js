import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { randomBytes, randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { openEmulatedFirebase } from '../../dev/emulatedFirebase.js';
import { openEmulatedAdmin } from '../../dev/server/admin.js';
import { LOOPBACK } from '../../dev/server/environment.js';
import { createBackend } from '../../services/backend.js';
import { auth, db, newPlayer, unique } from '../support/admin.js';
import { ports } from '../support/ports.js';

// The emulator starts a process for each function, and another for each simultaneous call.
const COLD_START_MS = 60_000;

/** A project in which no trigger runs, for tests that call the server's modules themselves. */
export const untriggered = openEmulatedAdmin(ports, 'demo-sabacho-untriggered');

export const newKey = () => randomBytes(32).toString('hex');

/** A connection with a device key and none of the app's services, closed when the test ends. */
export function connect(key = newKey()) {
  const firebase = openEmulatedFirebase({
    host: LOOPBACK,
    ports,
    name: randomUUID(),
    persistence: inMemoryPersistence,
  });
  onTestFinished(() => deleteApp(firebase.app));
  const backend = createBackend(firebase);
  const call = (name, data) => backend.call(name, data, { ms: COLD_START_MS });
  const signInWith = async (token) => (await signInWithCustomToken(firebase.auth, token)).user.uid;
  const enter = async (name, data) => signInWith((await call(name, { key, ...data })).token);
  return {
    ...backend,
    key,
    call,
    signInWith,
    signIn: () => enter('issueToken'),
    redeem: (code, replace) => enter('redeemTransferCode', { code, replace }),
    keyStatus: async () => (await call('describeKey', { key })).status,
    set: (path, data) => backend.write((transaction) => transaction.set(backend.ref(path), data)),
  };
}

/** A connection signed in as a new player with a profile. */
export async function connectPlayer() {
  const { key, uid, credentialId } = await newPlayer();
  const connection = connect(key);
  await connection.signInWith(await auth.createCustomToken(uid, { credentialId }));
  return { ...connection, uid };
}

/** The `details` that a callable refused with, or 'answered'. */
export const refusalOf = (call) =>
  call.then(
    () => 'answered',
    (error) => error.details ?? error.cause?.details ?? Promise.reject(error),
  );

export const FIELD_POSITION = { lat: 35.78, lng: 140.18 };

/** A field that lasts as long as the test. Returns its id. */
export async function newField(position = FIELD_POSITION) {
  const field = db.doc(`fields/${unique('field')}`);
  await field.set({ name: '竹林フィールド', prefecture: '12', ...position });
  onTestFinished(() => field.delete());
  return field.id;
}

/** Sets a document, or deletes it for null, and returns the event that a trigger would get. */
export async function recordChange(ref, data) {
  const before = await ref.get();
  await (data ? ref.set(data) : ref.delete());
  return { before, after: await ref.get() };
}

export const storedAt = async (path) => (await db.doc(path).get()).data();
