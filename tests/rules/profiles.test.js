import { PREFECTURE_CODES } from '@sabacho/functions/models/prefectures.js';
import {
  ABILITIES,
  ABILITY_LEVELS,
  AVATAR_MAX_BYTES,
  AVATAR_URL_MAX,
  BIO_MAX,
  DISPLAY_NAME_MAX,
  profileSchema,
  STYLE_TAG_MAX,
  STYLE_TAGS_MAX,
} from '@sabacho/functions/models/profile.js';
import { fold } from '@sabacho/functions/models/text.js';
import { Bytes, deleteField, limit, serverTimestamp, where } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { expectAgreement, textsAround } from './boundaries.js';
import { NOBODY, openRules, OWNER, OWNER_ONLY, PLAYERS } from './harness.js';

const { db, accessTo, newClient, whoMay } = await openRules();
const player = await newClient();
const edit = (change) => player.update(`profiles/${player.uid}`, change);

const entered = { displayName: 'Aki', regions: ['13'], styleTags: [], abilities: {} };
const profileOf = (uid, extra) => [
  `profiles/${uid}`,
  { ...entered, authUserId: uid, searchName: 'aki', createdAt: serverTimestamp(), ...extra },
];

describe('a profile', () => {
  test('is made and edited by its owner, and read by players', async () => {
    expect(await accessTo(profileOf)).toMatchObject({
      create: OWNER,
      get: PLAYERS,
      delete: NOBODY,
    });
    const rename = (client, uid) => client.update(`profiles/${uid}`, { displayName: 'Ren' });
    expect(await whoMay(rename)).toEqual(OWNER);
  });

  test('is found by players through the start of its name', async () => {
    const prefix = [where('searchName', '>=', 'a'), where('searchName', '<', 'b'), limit(20)];
    expect(await whoMay((client) => client.list('profiles', ...prefix))).toEqual(PLAYERS);
  });

  test.each([
    { role: 'operator' },
    { paid: true },
    { likeCount: 0 },
    { likeCount: 99 },
    { authUserId: 'another' },
    { createdAt: new Date(0) },
    { searchName: 7 },
    { avatarUrl: 'u'.repeat(AVATAR_URL_MAX + 1) },
  ])('refuses %o when new and when edited', async (extra) => {
    const newcomer = await newClient(null);
    expect(await newcomer.set(...profileOf(newcomer.uid, extra))).toBe(false);
    expect(await edit(extra)).toBe(false);
  });

  test('stays editable once liked, and keeps its count', async () => {
    await db.doc(`profiles/${player.uid}`).update({ likeCount: 3 });
    expect(await edit({ bio: 'Sniper' })).toBe(true);
    expect(await edit({ likeCount: deleteField() })).toBe(false);
  });

  test('may lose only its optional fields', async () => {
    expect(await edit({ bio: deleteField(), avatarUrl: deleteField() })).toBe(true);
    for (const field of [...Object.keys(entered), 'searchName']) {
      expect(await edit({ [field]: deleteField() }), field).toBe(false);
    }
  });

  test.each(
    Object.entries({
      displayName: textsAround(DISPLAY_NAME_MAX),
      bio: textsAround(BIO_MAX),
      regions: [PREFECTURE_CODES, [], ['00'], ['48'], ['1'], [13], '13'],
      styleTags: [
        ...textsAround(STYLE_TAG_MAX).map((tag) => [...Array(STYLE_TAGS_MAX - 1).fill('cqb'), tag]),
        Array(STYLE_TAGS_MAX + 1).fill('cqb'),
        'cqb',
      ],
      abilities: [
        ...[...ABILITY_LEVELS, 0, ABILITY_LEVELS.at(-1) + 1, 2.5, '3', null].map((stamina) => ({
          stamina,
        })),
        { luck: 3 },
        [],
      ],
    }),
  )('agrees with the form on %s', (field, values) =>
    expectAgreement({ schema: profileSchema, valid: entered, write: edit }, field, values),
  );

  test('is accepted with every field at its largest', async () => {
    // The character that folding lengthens most.
    const displayName = '\ufdfa'.repeat(DISPLAY_NAME_MAX);
    const largest = {
      displayName,
      searchName: fold(displayName),
      regions: PREFECTURE_CODES,
      styleTags: Array(STYLE_TAGS_MAX).fill('あ'.repeat(STYLE_TAG_MAX)),
      abilities: Object.fromEntries(ABILITIES.map((ability) => [ability, ABILITY_LEVELS.at(-1)])),
      bio: 'あ'.repeat(BIO_MAX),
      avatarUrl: 'u'.repeat(AVATAR_URL_MAX),
    };
    const newcomer = await newClient(null);
    expect(await newcomer.set(...profileOf(newcomer.uid, largest))).toBe(true);
    expect(await edit(largest)).toBe(true);
    expect(await edit({ searchName: `${largest.searchName}a` })).toBe(false);
  });
});

describe('an avatar', () => {
  const jpegOf = (size) => Bytes.fromUint8Array(new Uint8Array(size));
  const avatarOf = (uid, extra) => [
    `avatars/${uid}`,
    { jpeg: jpegOf(AVATAR_MAX_BYTES), updatedAt: serverTimestamp(), ...extra },
  ];

  test('is written by its owner and read by players, one at a time', async () => {
    expect(await accessTo(avatarOf)).toEqual({ ...OWNER_ONLY, get: PLAYERS });
    expect(await whoMay((client) => client.list('avatars'))).toEqual(NOBODY);
  });

  test.each([
    ['a byte too many', { jpeg: jpegOf(AVATAR_MAX_BYTES + 1) }],
    ['text for bytes', { jpeg: 'jpeg' }],
    ["the phone's own time", { updatedAt: new Date(0) }],
    ['an unknown key', { paid: true }],
  ])('is refused with %s', async (_, extra) => {
    expect(await player.set(...avatarOf(player.uid, extra))).toBe(false);
  });
});
