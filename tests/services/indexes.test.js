import { isEqual } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { seedPlayer } from '../../dev/seed/player.js';
import { openEmulatedAdmin } from '../../dev/server/admin.js';
import { deleteAccount } from '../../functions/accounts/deletion.js';
import { createTransferCode, redeemTransferCode } from '../../functions/accounts/transfer.js';
import { updateLikeCount } from '../../functions/community/likeCount.js';
import { runNewsJob } from '../../functions/news/job.js';
import { checkIn } from '../../functions/records/checkIn.js';
import { updateDayTotals } from '../../functions/records/dayTotals.js';
import { FIELD_POSITION, newKey, recordChange } from '../functions/harness.js';
import { db, unique } from '../support/admin.js';
import { ports } from '../support/ports.js';
import { phoneAtField, refreshed } from './harness.js';
import { appShape, serverQueriesDuring } from './queryShapes.js';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json'));

async function runAppQueries() {
  const article = db.doc(`articles/${unique('article')}`);
  await article.set({ title: 'News', publishedAt: new Date(), updatedAt: new Date() });
  onTestFinished(() => article.delete());

  const { phone, signal, uid, checkInId } = await phoneAtField();
  const stacks = [];
  signal.fate = (send) => {
    stacks.push(new Error().stack);
    return send();
  };
  phone.queryClient.clear();
  const { catalogue, ...ownServices } = phone;
  const queries = Object.values(ownServices)
    .flatMap((service) => Object.entries(service))
    .filter(([name]) => /query$/i.test(name))
    .map(([, query]) => query(uid, checkInId));
  // Twice, since a refresh asks only for what has changed.
  for (const query of [catalogue.query('makers'), ...queries, ...queries])
    await refreshed(phone, query);
  await phone.feed.loadOlder(1);
  await phone.games.readAll();
  await phone.equipment.remove({ id: 'm4', category: 'gun' });
  return {
    shapes: signal.requests.filter(({ method }) => method === 'list').map(appShape),
    stacks,
  };
}

async function runServerQueries() {
  // An empty project, so that the news job finds no source to fetch.
  const admin = openEmulatedAdmin(ports, 'demo-sabacho-indexes');
  const player = await seedPlayer(admin.db, { profile: { displayName: 'Aki' } });
  const context = { ...admin, ...player, address: unique('address') };
  const change = (path, data) => recordChange(admin.db.doc(path), data);

  await change('fields/bamboo', { name: '竹林', prefecture: '12', ...FIELD_POSITION });
  const day = await checkIn.run(context, { fieldId: 'bamboo', ...FIELD_POSITION });
  await updateDayTotals(
    admin.db,
    await change('gameRecords/one', {
      checkInId: day.checkIn.id,
      result: 'win',
      kills: 1,
      deaths: 0,
    }),
  );
  await updateLikeCount(admin.db, await change('likes/one', { toProfileId: player.uid }));
  await runNewsJob(admin);
  await redeemTransferCode.run(context, {
    key: newKey(),
    code: (await createTransferCode.run(context)).code.replaceAll('-', ''),
  });
  const account = await admin.db.doc(`accounts/${player.uid}`).get();
  await deleteAccount.run({ ...context, ...account.data() });
}

function isServedBy(index, { collectionGroup, queryScope, equal, ordered }) {
  const leading = index.fields.slice(0, equal.length).map(({ fieldPath }) => fieldPath);
  return (
    index.collectionGroup === collectionGroup &&
    index.queryScope === queryScope &&
    isEqual(new Set(leading), new Set(equal)) &&
    isEqual(index.fields.slice(equal.length), ordered)
  );
}

// Firestore merges single-field indexes for equalities, and scans one for a lone range or order.
const needsComposite = ({ equal, ordered }) =>
  ordered.length > 0 && equal.length + ordered.length > 1;

function hasIndex(shape) {
  if (needsComposite(shape)) return indexes.some((index) => isServedBy(index, shape));
  const { collectionGroup, queryScope, equal, ordered } = shape;
  const fields = [...equal.map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })), ...ordered];
  return fields.every(({ fieldPath, order }) => {
    const override = fieldOverrides.find(
      (field) => field.collectionGroup === collectionGroup && field.fieldPath === fieldPath,
    );
    if (!override) return queryScope === 'COLLECTION';
    return override.indexes.some((index) => isEqual(index, { order, queryScope }));
  });
}

const filesThatBuildQueries = (folder) =>
  readdirSync(folder, { recursive: true })
    .map((name) => `${folder}/${name}`)
    .filter((path) => path.endsWith('.js') && !/node_modules|\.test\./.test(path))
    .filter((path) => /\b(where|orderBy)\(/.test(readFileSync(path, 'utf8')));

test('every query has its index, and every composite index has its query', async () => {
  const runs = [await runAppQueries(), await serverQueriesDuring(runServerQueries)];
  const shapes = runs.flatMap((run) => run.shapes);
  const stacks = runs.flatMap((run) => run.stacks).join();

  const files = ['services', 'functions'].flatMap(filesThatBuildQueries);
  expect(
    files.filter((path) => !stacks.includes(path)),
    'files whose queries did not run',
  ).toEqual([]);
  expect(
    shapes.filter((shape) => !hasIndex(shape)),
    'queries without an index',
  ).toEqual([]);
  const isUsed = (index) => shapes.filter(needsComposite).some((shape) => isServedBy(index, shape));
  expect(
    indexes.filter((index) => !isUsed(index)),
    'unused indexes',
  ).toEqual([]);
});
