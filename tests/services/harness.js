import { onTestFinished, vi } from 'vitest';
import { createFirestoreMediaStore } from '../../services/profile/firestoreMediaStore.js';
import { gameRows } from '../../utils/gameRows.js';
import { JPEG_URI_PREFIX } from '../../utils/urls.js';
import { newPlayer } from '../support/admin.js';
import { openPhone } from '../support/phone.js';
import { playerAtField } from '../support/records.js';
import { createSignal } from '../support/signal.js';

export const win = (kills) => ({ result: 'win', kills, deaths: 1 });

export const ARTICLE = {
  id: 'autumn-show',
  sourceId: 'gear-lab',
  sourceName: 'ギアラボ',
  title: '東京マルイ、新型電動ガンを発表',
  summary: '秋のホビーショーで公開された。',
  url: 'https://news.example/autumn-show',
  publishedAt: Date.parse('2026-10-01T03:00:00Z'),
};

/** A phone, closed when the test ends, and the signal that its requests go through. */
export async function phoneWithSignal(options = {}) {
  const signal = createSignal();
  const phone = await openPhone({
    platform: (backend) => ({ mediaStore: createFirestoreMediaStore(backend) }),
    ...options,
    wrapBackend: signal.wrap,
  });
  onTestFinished(phone.close);
  return { phone, signal, player: options.player, uid: options.player?.uid };
}

export const signedInPhone = async (options) =>
  phoneWithSignal({ player: await newPlayer(), ...options });

/** A player's phone with the Match Log of a day already read. */
export async function phoneAtField(day) {
  const player = await playerAtField(day);
  const { uid, checkInId } = player;
  const opened = await phoneWithSignal({ player });
  await refreshed(opened.phone, opened.phone.games.query(uid, checkInId));
  return { ...opened, checkInId };
}

export const refreshed = (phone, query) => phone.queryClient.fetchQuery({ ...query, staleTime: 0 });

export const shown = (phone, { queryKey }) => phone.queryClient.getQueryData(queryKey);

/** A restart in which the lists had time to be saved. */
export async function restart(phone) {
  await phone.listCache.saved();
  return phone.relaunch();
}

/** The rows of a Match Log, from what the phone holds. */
export const logRows = (phone, checkInId) =>
  gameRows(
    shown(phone, phone.games.query(phone.session.uid(), checkInId)) ?? [],
    phone.drafts.store.getState().drafts.filter((draft) => draft.checkInId === checkInId),
  );

/** Enters a game and waits for the attempt to send it. Resolves to its id. */
export async function enter(phone, checkInId, game) {
  const id = await phone.outbox.add(checkInId, game);
  await phone.outbox.send();
  return id;
}

export async function switchAccount(phone, player) {
  await phone.session.signOut();
  await phone.device.keyStore.write(player.key);
  await phone.session.signIn();
}

/** The code that `work` fails with, or 'done'. */
export const outcomeOf = (work) =>
  work.then(
    () => 'done',
    (error) => error.code ?? error,
  );

/** How `start()` stands after `ms` on a fake clock: its outcome, or 'waiting'. */
export async function outcomeAfter(ms, start) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  let outcome = 'waiting';
  outcomeOf(start()).then((result) => (outcome = result));
  await vi.advanceTimersByTimeAsync(ms).finally(vi.useRealTimers);
  return outcome;
}

export const jpegUri = (bytes) => JPEG_URI_PREFIX + Buffer.from(bytes).toString('base64');
