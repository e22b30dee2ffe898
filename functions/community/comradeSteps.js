import { omit } from 'es-toolkit';
import { mayAskAgainAt } from '../models/connection.js';
import { refusal } from '../runtime/refusal.js';

// Each step takes a pair's connection, or null, and returns what it becomes.
//
// A pair has one document, so a request by the player who declined overwrites that decline. Its
// time is kept as `recipientDeclinedAt`, and the decline returns if the request is withdrawn.

const isPendingFor = (connection, uid) =>
  connection?.status === 'pending' && connection.toProfileId === uid;

/** When `uid` was declined, as long as they still have to wait; else undefined. */
function standingDecline(connection, uid, now) {
  if (!connection) return undefined;
  const { status, fromProfileId, recipientDeclinedAt } = connection;
  const senderDeclinedAt = status === 'declined' ? connection.respondedAt : undefined;
  const respondedAt = uid === fromProfileId ? senderDeclinedAt : recipientDeclinedAt;
  return respondedAt && now < mayAskAgainAt({ respondedAt }) ? respondedAt : undefined;
}

export function accept(connection, { uid, now }) {
  if (connection?.status === 'accepted') return connection;
  if (!isPendingFor(connection, uid)) throw refusal('gone');
  return { ...omit(connection, ['recipientDeclinedAt']), status: 'accepted', respondedAt: now };
}

export function decline(connection, { uid, now }) {
  if (connection?.status === 'declined' && connection.toProfileId === uid) return connection;
  if (!isPendingFor(connection, uid)) throw refusal('gone');
  return { ...connection, status: 'declined', respondedAt: now };
}

export function request(connection, { uid, otherUid, now }) {
  if (isPendingFor(connection, uid)) return accept(connection, { uid, now });
  if (connection && connection.status !== 'declined') return connection;

  const respondedAt = standingDecline(connection, uid, now);
  if (respondedAt) throw refusal('declined-recently', { until: mayAskAgainAt({ respondedAt }) });
  const recipientDeclinedAt = standingDecline(connection, otherUid, now);
  return {
    kind: 'comrade',
    fromProfileId: uid,
    toProfileId: otherUid,
    status: 'pending',
    createdAt: now,
    ...(recipientDeclinedAt && { recipientDeclinedAt }),
  };
}

/** Ends a request or a comradeship, whoever began it. */
export function sever(connection, { now }) {
  if (!connection || connection.status === 'declined') return connection;
  const respondedAt = standingDecline(connection, connection.toProfileId, now);
  if (!respondedAt) return null;
  return {
    kind: 'comrade',
    fromProfileId: connection.toProfileId,
    toProfileId: connection.fromProfileId,
    status: 'declined',
    createdAt: respondedAt,
    respondedAt,
  };
}

/** An incoming request stays: it may be newer than the removal that is being repeated. */
export const remove = (connection, pair) =>
  isPendingFor(connection, pair.uid) ? connection : sever(connection, pair);

/** A request that has been accepted meanwhile stands: its sender did not ask to end a comradeship. */
export const cancel = (connection, pair) =>
  connection?.status === 'accepted' ? connection : remove(connection, pair);
