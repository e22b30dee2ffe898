import { isEqual, omit } from 'es-toolkit';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

// The news job rewrites a source's health all day, and no phone shows it.
const shownPart = (row) => row.exists && omit(row.data(), ['health']);

/** Gives the edited row's collection a new version in `meta/catalogue`. */
export async function bumpCatalogueVersion(db, { before, after }) {
  if (isEqual(shownPart(before), shownPart(after))) return;
  const collection = after.ref.parent.id;
  const versions = db.doc('meta/catalogue');

  // A version is the time it was set, and a phone that sees it loads every earlier edit. So the
  // thousands of events from one import end here with a read, and few contend to write.
  const version = (await versions.get()).get(collection);
  if (after.exists && version instanceof Timestamp && version > after.updateTime) return;
  await versions.set({ [collection]: FieldValue.serverTimestamp() }, { merge: true });
}
