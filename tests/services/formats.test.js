import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { writeAll } from '../../dev/seed/records.js';
import { eraseAccount } from '../../functions/accounts/deletion.js';
import { breakdown, careerTotals } from '../../utils/progress.js';
import { auth, db } from '../support/admin.js';
import { memoryDevice } from '../support/memoryDevice.js';
import { storedKills } from '../support/records.js';
import { logRows, phoneWithSignal, refreshed } from './harness.js';

// What the first release leaves on phones and in Firestore. Every later release has to open it, so
// a new format gets a new sample and this one never changes.
const SAMPLE = new URL('formats/v1.json', import.meta.url);

function revive(_key, value) {
  if (value?.$time) return new Date(value.$time);
  return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
}

async function openSample() {
  const { uid, secureStore, storage, documents } = JSON.parse(readFileSync(SAMPLE), revive);
  await writeAll(
    db,
    Object.entries(documents).map(([path, data]) => [db.doc(path), data]),
  );
  onTestFinished(() => eraseAccount({ db, auth }, uid));

  const device = memoryDevice(secureStore['sabacho.deviceKey']);
  for (const [name, value] of Object.entries(storage))
    device.items.set(name, JSON.stringify(value));
  return phoneWithSignal({ player: { uid }, device });
}

test('format version 1 opens: the device key, drafts and documents', async () => {
  const { phone, uid } = await openSample();
  const read = (query) => refreshed(phone, query);
  expect(await phone.session.signIn()).toBe(uid);
  expect(phone.preferences.get('language')).toBe('ja');
  expect(await read(phone.account.query(uid))).toEqual({ hasTransferCode: true });

  const profile = await read(phone.profiles.ownQuery(uid));
  expect(profile).toMatchObject({ displayName: 'みほん', abilities: { shooting: 4 } });
  expect(await read(phone.profiles.avatarQuery(profile.avatarUrl))).toMatch(/,\/9j\/2Q==$/);
  const [gun] = await read(phone.equipment.ownQuery(uid));
  expect(gun).toMatchObject({ name: 'M4A1', main: true, chrono: { velocityMps: 90 } });
  const [article] = await read(phone.savedArticles.query(uid));
  expect(article.title).toBe('新型電動ガンを発表');
  expect(await read(phone.newsWords.query(uid))).toEqual({ follow: ['M4'], mute: ['セール'] });

  // What opens must also be accepted back by the models and the rules.
  await phone.profiles.update(profile);
  await phone.equipment.save(gun);
  await phone.savedArticles.save(article);
  const { operatorInbox, backend } = phone;
  await operatorInbox.sendInquiry(await backend.read('inquiries/v1-inquiry'));
  await operatorInbox.sendReport(await backend.read('reports/v1-report'));

  expect(await read(phone.connections.query(uid))).toMatchObject({
    comrades: ['v1friend'],
    teammates: ['v1friend'],
    blocked: ['v1blocked'],
  });
  expect((await read(phone.connections.relationQuery(uid, 'v1friend'))).liked).toBe(true);

  await phone.outbox.send();
  await read(phone.games.query(uid, 'v1-day'));
  expect(await storedKills({ uid })).toEqual([3, 2]);
  expect(await phone.drafts.list(uid)).toMatchObject([{ id: 'v1-missed' }]);
  expect(logRows(phone, 'v1-day').map(({ state }) => state)).toEqual(['saved', 'saved', 'missed']);
  const { checkIns } = await read(phone.history.query(uid));
  expect(checkIns).toMatchObject([{ fieldName: 'みほんフィールド', note: '午後は雨' }]);
  expect(careerTotals(checkIns)).toMatchObject({ games: 2, kills: 5, deaths: 3, flags: 1 });
  expect(breakdown(checkIns, 'gun')).toMatchObject([{ id: gun.id, games: 1 }]);
  expect(phone.crashes).toEqual([]);
});
