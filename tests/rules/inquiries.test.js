import {
  INQUIRY_FIELD_NAME_MAX,
  inquirySchema,
  NOTES_MAX,
  REPORT_REASONS,
  reportSchema,
} from '@sabacho/functions/models/inquiry.js';
import { serverTimestamp, where } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { expectAgreement, IDS, numbersAround, textsAround } from './boundaries.js';
import { NO_WRITES, openRules, OWNER } from './harness.js';

const { db, accessTo, newClient, whoMay } = await openRules();
const [player, reported] = await Promise.all([newClient(), newClient()]);

const messageOf = (name, uid, entered) => [
  `${name}/${randomUUID()}`,
  { profileId: uid, status: 'open', createdAt: serverTimestamp(), ...entered },
];
const report = { reportedProfileId: reported.uid, reason: 'spam', notes: '' };

describe.each([
  {
    name: 'inquiries',
    schema: inquirySchema,
    valid: { fieldName: '山の中フィールド', notes: '' },
    boundaries: {
      fieldName: textsAround(INQUIRY_FIELD_NAME_MAX),
      notes: textsAround(NOTES_MAX),
      prefecture: ['01', '47', '48', 13],
      fieldId: IDS,
      lat: numbersAround({ min: -90, max: 90 }, 0.001),
      lng: numbersAround({ min: -180, max: 180 }, 0.001),
    },
  },
  {
    name: 'reports',
    schema: reportSchema,
    valid: report,
    boundaries: { notes: textsAround(NOTES_MAX), reason: [...REPORT_REASONS, 'dislike'] },
  },
])('$name', ({ name, schema, valid, boundaries }) => {
  const write = (entered) => player.set(...messageOf(name, player.uid, entered));

  test('are sent and read by their author, and never changed', async () => {
    const access = await accessTo((uid) => messageOf(name, uid, valid));
    expect(access).toEqual({ ...NO_WRITES, create: OWNER, get: OWNER });
    expect(await whoMay((client, uid) => client.list(name, where('profileId', '==', uid)))).toEqual(
      OWNER,
    );
  });

  test('can be looked for before they are sent', async () => {
    expect(await player.get(`${name}/unsent`)).toBe(true);
  });

  test.each(Object.entries(boundaries))('agree with the form on %s', (field, values) =>
    expectAgreement({ schema, valid, write }, field, values),
  );

  test.each([{ status: 'added' }, { createdAt: new Date(0) }, { role: 'operator' }])(
    'refuse %o',
    async (extra) => {
      expect(await write({ ...valid, ...extra })).toBe(false);
    },
  );
});

test('a report names another player who is not being deleted', async () => {
  const about = (reportedProfileId) =>
    player.set(...messageOf('reports', player.uid, { ...report, reportedProfileId }));
  const { uid } = await newClient();
  await db.doc(`accounts/${uid}`).update({ status: 'suspended' });
  expect(await about(uid)).toBe(true);
  await db.doc(`accounts/${uid}`).update({ status: 'deleting' });
  expect(await about(uid)).toBe(false);
  expect(await about('nobody')).toBe(false);
  expect(await about(player.uid)).toBe(false);
});
