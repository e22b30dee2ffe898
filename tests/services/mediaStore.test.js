import { AVATAR_MAX_BYTES } from '@sabacho/functions/models/profile.js';
import { describe, expect, test, vi } from 'vitest';
import { createMemoryMediaStore } from '../../dev/standIns/memoryMediaStore.js';
import { DEADLINE_MS } from '../../services/deadline.js';
import { delivered, dropped, gate } from '../support/signal.js';
import { jpegUri, outcomeAfter, outcomeOf, refreshed, signedInPhone } from './harness.js';

const [OLD, NEW] = [jpegUri('old'), jpegUri('new')];

async function withFirestoreStore() {
  const opened = await signedInPhone();
  return { ...opened, setFailing: (fails) => (opened.signal.fate = fails ? dropped : delivered) };
}

async function withMemoryStore() {
  const behaviour = {};
  const mediaStore = createMemoryMediaStore(() => behaviour);
  const opened = await signedInPhone({ platform: () => ({ mediaStore }) });
  return { ...opened, setFailing: (fails) => (behaviour.fails = fails) };
}

async function avatarOf({ phone, uid }) {
  const { avatarUrl } = await refreshed(phone, phone.profiles.ownQuery(uid));
  return avatarUrl && phone.mediaStore.read(avatarUrl);
}

describe.each([
  ['the Firestore store', withFirestoreStore],
  ['the in-memory fake', withMemoryStore],
])('%s', (_name, open) => {
  test('gives each upload a new url, reads it back, and removes it repeatably', async () => {
    const { phone, uid } = await open();
    const [store, path] = [phone.mediaStore, `avatars/${uid}`];
    const first = await store.upload(OLD, path);
    expect(await store.read(first)).toBe(OLD);
    const second = await store.upload(NEW, path);
    expect(second).not.toBe(first);
    expect(await store.read(second)).toBe(NEW);
    expect(await store.read(`firestore://profiles/${uid}?1`)).toBeNull();

    await store.remove(path);
    await store.remove(path);
    expect(await store.read(second)).toBeNull();
  });

  test('keeps the old picture when an upload or a removal fails', async () => {
    const opened = await open();
    const { profiles } = opened.phone;
    await profiles.setAvatar(OLD);
    for (const change of [() => profiles.setAvatar(NEW), profiles.removeAvatar]) {
      opened.setFailing(true);
      expect(await outcomeOf(change())).toBe('offline');
      opened.setFailing(false);
      expect(await avatarOf(opened)).toBe(OLD);
    }
    await profiles.removeAvatar();
    expect(await avatarOf(opened)).toBeUndefined();
  });

  test('keeps the old picture through a slow upload, and is not left blank if it lands', async () => {
    const opened = await open();
    const { profiles, mediaStore } = opened.phone;
    await profiles.setAvatar(OLD);
    const [{ upload }, arrival] = [mediaStore, gate()];
    vi.spyOn(mediaStore, 'upload').mockImplementation((uri, path) =>
      arrival.opened.then(() => upload(uri, path)),
    );

    expect(await outcomeAfter(DEADLINE_MS, () => profiles.setAvatar(NEW))).toBe('timeout');
    expect(await avatarOf(opened)).toBe(OLD);
    arrival.open();
    await expect.poll(() => avatarOf(opened)).toBe(NEW);
  });
});

test('the Firestore store takes the largest picture that the rules do, and no larger', async () => {
  const { phone } = await withFirestoreStore();
  const upload = (size) => outcomeOf(phone.profiles.setAvatar(jpegUri(new Uint8Array(size))));
  expect(await upload(AVATAR_MAX_BYTES)).toBe('done');
  expect(await upload(AVATAR_MAX_BYTES + 1)).toBe('picture-unusable');
});
