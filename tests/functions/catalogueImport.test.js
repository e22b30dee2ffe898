import { range, sortBy } from 'es-toolkit';
import { execa } from 'execa';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { seedCatalogue, starterRows } from '../../dev/seed/catalogue.js';
import { openEmulatedAdmin } from '../../dev/server/admin.js';
import { LOOPBACK, ROOT } from '../../dev/server/environment.js';
import { importFile } from '../../scripts/catalogue/store.js';
import { unique } from '../support/admin.js';
import { ports } from '../support/ports.js';

let projectId, db, folder;

beforeEach(async () => {
  projectId = unique('demo-import-');
  ({ db } = openEmulatedAdmin(ports, projectId));
  folder = await mkdtemp(path.join(tmpdir(), projectId));
});

afterEach(() => Promise.all([db.terminate(), rm(folder, { recursive: true })]));

async function saveSheet(lines) {
  const file = path.join(folder, 'sheet.csv');
  await writeFile(file, lines.join('\n'));
  return file;
}

const load = async (kind, ...lines) => importFile(db, kind, await saveSheet(lines));

async function stored(collection) {
  const { docs } = await db.collection(collection).get();
  return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}

describe('the command', () => {
  const run = (args, port = ports.firestore) =>
    execa('npm', ['run', '--silent', '--prefix', ROOT, 'catalogue:import', '--', ...args], {
      cwd: folder,
      env: { FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${port}` },
      reject: false,
    });

  async function closedPort() {
    const server = createServer().listen(0, LOOPBACK);
    await once(server, 'listening');
    const { port } = server.address();
    await once(server.close(), 'close');
    return port;
  }

  test("reports what a file in the user's folder added, changed and left alone", async () => {
    await load('fields', 'name,prefecture', 'Fort,1', 'Mill,12', 'Quarry,13');
    await saveSheet(['name,prefecture,kind', 'Fort,1,', 'Mill,12,屋内', 'Yard,27,']);

    const { stdout, exitCode } = await run(['fields', 'sheet.csv', '--project', projectId]);
    expect(stdout).toContain(
      'Line 3: Mill changed its kind.\nfields: 1 added, 1 changed, 1 unchanged',
    );
    expect(exitCode).toBe(0);
    expect(await stored('fields')).toHaveLength(4);
  });

  test('writes nothing and fails when one row is bad', async () => {
    await saveSheet(['name,prefecture', 'Fort,1', 'Mill,Edo']);

    const { stderr, exitCode } = await run(['fields', 'sheet.csv', '--project', projectId]);
    expect(stderr).toMatch(/^Line 3: prefecture "Edo" is unknown/);
    expect(exitCode).toBe(1);
    expect(await stored('fields')).toEqual([]);
  });

  test('needs no database for a dry run, and otherwise says that there is none', async () => {
    await saveSheet(['id,name,prefecture', 'mill,Mill,千葉', 'fort,Fort,1']);
    const port = await closedPort();

    const dryRun = await run(['fields', 'sheet.csv', '--dry-run', '--json'], port);
    expect(JSON.parse(dryRun.stdout)).toEqual([
      { id: 'mill', name: 'Mill', prefecture: '12' },
      { id: 'fort', name: 'Fort', prefecture: '01' },
    ]);
    expect(await run(['fields', 'sheet.csv'], port)).toMatchObject({
      stderr: expect.stringMatching(/^No Firestore emulator is listening.*$/),
      exitCode: 1,
    });
  });

  test.each(['rifles sheet.csv', 'fields', 'fields sheet.csv --json', 'fields sheet.csv --dryrun'])(
    'answers "%s" with its usage',
    async (args) => {
      expect(await run(args.split(' '))).toMatchObject({
        stderr: expect.stringContaining('Usage:'),
        exitCode: 1,
      });
    },
  );
});

test('an import keeps what its cells leave empty, and stamps only the fields that it changes', async () => {
  const header = 'id,name,prefecture,address,lat,lng,precision';
  await load('fields', header, 'fort,Fort,1', 'mill,Mill,12,印西市,35.75,140.24,exact');
  await db.doc('fields/mill').update({ memo: 'Closed on Mondays' });
  const [fort, mill] = await stored('fields');

  await load('fields', header, 'fort,Fort,1', 'mill,New Mill,12,,35.7,140.2,approximate');
  const after = await stored('fields');
  expect(after).toEqual([fort, { ...mill, name: 'New Mill', updatedAt: expect.anything() }]);
  expect(after[1].updatedAt.isEqual(mill.updatedAt)).toBe(false);
});

test('a field made in the console is not added a second time', async () => {
  await db.doc('fields/byHand').set({ name: 'MILL', prefecture: '12', website: '' });
  await expect(load('fields', 'name,prefecture', 'Fort,1', 'Mill,千葉県')).rejects.toThrow(
    'Line 3: duplicate of the stored document "byHand"',
  );
  expect(await stored('fields')).toHaveLength(1);
});

test('a gun finds a maker that only the database knows, and is refused an unknown one', async () => {
  const header = 'maker,model,type,power';
  await db.doc('makers/x7Kq').set({ name: 'Marushin', nameJa: 'マルシン' });

  await load('guns', header, 'x7Kq,A,rifle,gas', 'marushin,B,rifle,gas', 'マルシン,C,rifle,gas');
  expect((await stored('guns')).map(({ makerId }) => makerId)).toEqual(['x7Kq', 'x7Kq', 'x7Kq']);
  await expect(load('guns', header, 'Marusin,D,rifle,gas')).rejects.toThrow(
    'Line 2: maker "Marusin" is unknown',
  );
});

test('a new source is active, and one that was switched off stays off', async () => {
  const sheet = ['id,name,feed_url', 'blog,Blog,https://example.jp/feed'];
  await load('sources', ...sheet);
  expect(await stored('newsSources')).toMatchObject([{ active: true }]);

  await db.doc('newsSources/blog').update({ active: false });
  await load('sources', ...sheet);
  expect(await stored('newsSources')).toMatchObject([{ active: false }]);
});

test('a file of several batches is written whole, and not again', async () => {
  const sheet = ['maker,model,type,power', ...range(1100).map((n) => `KSC,M${n},smg,gas`)];
  expect((await load('guns', ...sheet)).added).toHaveLength(1100);
  expect((await load('guns', ...sheet)).unchanged).toHaveLength(1100);
});

test('seeding stores the starter lists, but no real news site', async () => {
  await seedCatalogue(db);
  for (const kind of ['fields', 'makers', 'guns']) {
    expect(await stored(kind)).toMatchObject(sortBy(await starterRows(kind), ['id']));
  }
  expect(await stored('newsSources')).toEqual([]);
});
