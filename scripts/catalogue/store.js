import { parseCatalogueDocument } from '@sabacho/functions/models/catalogue.js';
import { chunk } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { changedValues } from './changes.js';
import { refuseBadRows } from './errors.js';
import { KINDS } from './kinds.js';
import { readRows } from './read.js';

const WRITES_PER_BATCH = 500;

async function readCollection(db, collection) {
  const { docs } = await db.collection(collection).get();
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

const shownInApp = (collection, documents) =>
  documents.flatMap((document) => parseCatalogueDocument(collection, document).data ?? []);

/** A document made or renamed in the console has another id than its row, and would show twice. */
function findStoredNamesakes(newRows, stored, kind) {
  const storedIds = new Map(
    shownInApp(kind.collection, stored).map((document) => [kind.deriveId(document), document.id]),
  );
  return newRows
    .filter((row) => !row.hasOwnId && storedIds.has(row.id))
    .map(({ line, id }) => ({
      line,
      cause: `duplicate of the stored document "${storedIds.get(id)}", with the same ${kind.identity}. Put that id in the row's id column.`,
    }));
}

async function write(db, collection, rows) {
  const stamp = collection === 'fields' ? { updatedAt: FieldValue.serverTimestamp() } : {};
  for (const group of chunk(rows, WRITES_PER_BATCH)) {
    const batch = db.batch();
    for (const { id, changes } of group) {
      batch.set(db.collection(collection).doc(id), { ...changes, ...stamp }, { merge: true });
    }
    await batch.commit();
  }
}

/** Writes what a file adds or changes. Resolves to its `added`, `changed` and `unchanged` rows. */
export async function importFile(db, kindName, file) {
  const kind = KINDS[kindName];
  const storedMakers =
    kindName === 'guns' ? shownInApp('makers', await readCollection(db, 'makers')) : undefined;
  const { rows, notes } = await readRows(kindName, file, storedMakers);
  const stored = await readCollection(db, kind.collection);
  const storedById = new Map(stored.map((document) => [document.id, document]));

  const [added, changed, unchanged] = [[], [], []];
  for (const row of rows) {
    const changes = changedValues(row.values, storedById.get(row.id), kind.defaults);
    if (!storedById.has(row.id)) added.push({ ...row, changes });
    else if (Object.keys(changes).length > 0) changed.push({ ...row, changes });
    else unchanged.push(row);
  }
  refuseBadRows(findStoredNamesakes(added, stored, kind));

  await write(db, kind.collection, [...added, ...changed]);
  return { added, changed, unchanged, notes };
}
