import { mayAskAgainAt } from '@sabacho/functions/models/connection.js';

/** 'comrades', 'incoming', 'outgoing', 'waiting' (declined in the last seven days) or 'none'. */
export function comradeState(connection, uid, now) {
  const isMine = connection?.fromProfileId === uid;
  if (connection?.status === 'accepted') return 'comrades';
  if (connection?.status === 'pending') return isMine ? 'outgoing' : 'incoming';
  return isMine && now < mayAskAgainAt(connection) ? 'waiting' : 'none';
}
