import { chunk, groupBy } from 'es-toolkit';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { credibleTime } from './dates.js';

const ARTICLES_PER_COMMIT = 500;

/**
 * Of the sources that list one address, the first to deliver it keeps it for as long as it is
 * active, even through a run in which it fails or has nothing new.
 */
function ownersCopy(copies, stored, activeSourceIds) {
  if (!activeSourceIds.has(stored?.sourceId)) return copies[0];
  return copies.find(({ sourceId }) => sourceId === stored.sourceId);
}

/** The fields to write, or null when the stored article already has them. */
function changedFields({ sourceId, title, url, imageUrl, summary, feedTime }, snapshot, now) {
  const stored = snapshot.data() ?? {};
  const storedTime = stored.publishedAt?.toMillis?.();
  const firstSeenAt = snapshot.createTime?.toMillis() ?? now;
  const time = credibleTime(feedTime, firstSeenAt) ?? storedTime ?? firstSeenAt;
  const text = { sourceId, title, url, imageUrl, summary };
  const same = Object.entries(text).every(([name, value]) => stored[name] === value);
  return same && time === storedTime ? null : { ...text, publishedAt: Timestamp.fromMillis(time) };
}

/** Writes the new and changed articles, and returns how many those were. */
export async function storeArticles(db, articles, activeSourceIds) {
  const copiesById = groupBy(articles, ({ id }) => id);
  const collection = db.collection('articles');
  const now = Date.now();
  let written = 0;

  // One commit at a time. Phones ask for `updatedAt` after the newest that they hold, so they
  // would never see a commit that became visible after one with a later stamp.
  for (const ids of chunk(Object.keys(copiesById), ARTICLES_PER_COMMIT)) {
    const snapshots = await db.getAll(...ids.map((id) => collection.doc(id)));
    const changes = snapshots.flatMap((snapshot) => {
      const article = ownersCopy(copiesById[snapshot.id], snapshot.data(), activeSourceIds);
      const fields = article && changedFields(article, snapshot, now);
      return fields ? { ref: snapshot.ref, fields } : [];
    });
    if (changes.length === 0) continue;

    const batch = db.batch();
    for (const { ref, fields } of changes) {
      batch.set(ref, { ...fields, updatedAt: FieldValue.serverTimestamp() });
    }
    await batch.commit();
    written += changes.length;
  }
  return written;
}
