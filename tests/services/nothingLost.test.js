import { recount } from '@sabacho/functions/models/totals.js';
import { randomLcg } from 'd3-random';
import { range, sortBy, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { sampleGames } from '../../dev/seed/records.js';
import { withoutTriggers } from '../../dev/server/triggers.js';
import { updateDayTotals } from '../../functions/records/dayTotals.js';
import { AppError } from '../../services/errors.js';
import { RECHECK_AFTER_MS } from '../../services/records/outbox.js';
import { db } from '../support/admin.js';
import { ports } from '../support/ports.js';
import { storedFor } from '../support/records.js';
import { delivered, dropped, gate, replyLost } from '../support/signal.js';
import { logRows, phoneAtField, refreshed, restart } from './harness.js';

const PLAYERS = 10;
const GAMES_EACH = 100;

/** Drops requests, loses replies, and keeps writes in the air until `land()`. */
function badWeather(random, seen) {
  const inTheAir = [];

  async function late(send, { method, target: change }) {
    if (method !== 'write') return dropped();
    const [prepared, released] = [gate(), gate()];
    const arrival = send(async (transaction) => {
      await change(transaction).finally(prepared.open);
      await released.opened;
    }).catch(() => {});
    await prepared.opened;
    inTheAir.push({ release: released.open, arrival });
    throw new AppError('timeout');
  }

  return {
    fate(send, request) {
      const fate = [dropped, replyLost, late][Math.floor(random() * 14)] ?? delivered;
      seen.add(fate.name);
      return fate(send, request);
    },
    async land() {
      for (const { release, arrival } of inTheAir.splice(0).reverse()) {
        release();
        await arrival;
      }
    },
  };
}

function recountOnServer(checkInId) {
  const game = new Map([['checkInId', checkInId]]);
  return updateDayTotals(db, { before: game, after: game });
}

/** Resolves to the phone at the end of the day, and the games that its player meant to keep. */
async function playDay({ phone, signal, uid, checkInId }, seed, seen) {
  const random = randomLcg((seed + 1) / 100);
  const weather = badWeather(randomLcg((seed + 51) / 100), seen);
  const meant = new Map();
  signal.fate = weather.fate;

  for (const game of sampleGames({ seed, count: GAMES_EACH, equipmentIds: ['m4', 'vsr'] })) {
    const id = await phone.outbox.add(checkInId, game);
    meant.set(id, game);
    if (random() < 0.6) await phone.outbox.send();
    if (random() < 0.1) {
      const [recentId, recent] = [...meant].slice(-1 - Math.floor(random() * 4))[0];
      meant.set(recentId, { ...recent, kills: recent.kills + 10 });
      await phone.outbox.edit(checkInId, recentId, meant.get(recentId));
    }
    if (random() < 0.08) {
      meant.delete(id);
      await phone.outbox.remove(checkInId, id);
    }
    if (random() < 0.2) await weather.land();
    if (random() < 0.06) phone = await (random() < 0.5 ? restart(phone) : phone.relaunch());
  }

  signal.fate = delivered;
  await phone.outbox.send();
  await weather.land();
  await expect
    .poll(async () => {
      phone.clock.adjustTo(phone.clock.now() + RECHECK_AFTER_MS);
      await phone.outbox.send();
      return phone.drafts.list(uid);
    })
    .toEqual([]);
  return { phone, uid, checkInId, meant: [...meant].map(([id, game]) => ({ id, ...game })) };
}

test('1,000 games through a bad signal and restarts: none lost, none doubled, in order', async () => {
  const seen = new Set();
  const players = [];
  while (players.length < PLAYERS) players.push(await phoneAtField());
  const days = await withoutTriggers(ports, () =>
    Promise.all(range(PLAYERS).map((seed) => playDay(players[seed], seed, seen))),
  );
  expect(seen).toEqual(new Set(['delivered', 'dropped', 'replyLost', 'late']));

  for (const { phone, uid, checkInId, meant } of days) {
    expect(sortBy(await storedFor({ uid }, 'gameRecords'), ['createdAt'])).toMatchObject(meant);

    await recountOnServer(checkInId);
    const [{ totals }] = (await refreshed(phone, phone.history.query(uid))).checkIns;
    expect(totals).toEqual(recount(meant));
    expect(totals).toMatchObject({
      games: meant.length,
      kills: sumBy(meant, ({ kills }) => kills),
    });

    await refreshed(phone, phone.games.query(uid, checkInId));
    expect(logRows(phone, checkInId).map(({ id, game }) => ({ id, ...game }))).toEqual(meant);
    expect(phone.crashes).toEqual([]);
  }
});
