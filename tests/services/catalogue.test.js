import { expect, onTestFinished, test } from 'vitest';
import { db, unique } from '../support/admin.js';
import { dropped } from '../support/signal.js';
import { outcomeOf, phoneWithSignal, refreshed, restart, shown } from './harness.js';

/** Edits a maker as the console would, and waits for the catalogue's new version. */
async function setMaker(id, maker) {
  const ref = db.doc(`makers/${id}`);
  const { writeTime } = await ref.set(maker);
  onTestFinished(() => ref.delete());
  await expect
    .poll(async () => (await db.doc('meta/catalogue').get()).get('makers')?.toMillis() ?? 0)
    .toBeGreaterThanOrEqual(writeTime.toMillis());
}

async function makers(phone) {
  await phone.catalogue.refresh();
  return (await refreshed(phone, phone.catalogue.query('makers'))).rows;
}

test('an unchanged catalogue costs one read, and a console edit shows on the next refresh', async () => {
  const id = unique('maker');
  await setMaker(id, { name: 'Kakuu Arms', country: '' });
  const { phone, signal } = await phoneWithSignal();
  expect(await makers(phone)).toContainEqual({ id, name: 'Kakuu Arms' });

  const restarted = await restart(phone);
  const requests = await signal.requestsDuring(() => makers(restarted));
  expect(requests).toMatchObject([{ method: 'read', target: 'meta/catalogue' }]);

  await setMaker(id, { name: 'Kakuu Works' });
  expect(await makers(restarted)).toContainEqual({ id, name: 'Kakuu Works' });

  signal.fate = dropped;
  expect(await outcomeOf(makers(restarted))).toBe('offline');
  const { rows } = shown(restarted, restarted.catalogue.query('makers'));
  expect(rows).toContainEqual({ id, name: 'Kakuu Works' });
});

test('a malformed row is skipped and reported, and the rest are listed', async () => {
  const [good, bad] = [unique('maker'), unique('maker')];
  await setMaker(good, { name: 'Mihon' });
  await setMaker(bad, { name: 42 });
  const { phone } = await phoneWithSignal();

  const ids = (await makers(phone)).map(({ id }) => id);
  expect(ids).toContain(good);
  expect(ids).not.toContain(bad);
  expect(phone.crashes[0].message).toContain(`${bad} (name)`);
});
