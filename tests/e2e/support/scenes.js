import { expect } from '@playwright/test';
import { comradeId } from '@sabacho/functions/models/connection.js';
import { PREFECTURE_CODES } from '@sabacho/functions/models/prefectures.js';
import { HOUR_MS } from '@sabacho/functions/models/time.js';
import { starterRows } from '../../../dev/seed/catalogue.js';
import { sampleGames, seedDays } from '../../../dev/seed/records.js';
import { seedSecondPlayer, seedVeteran } from '../../../dev/seed/samplePlayers.js';
import { db, newPlayer } from '../../support/admin.js';
import { starterField } from '../../support/records.js';

// Walks through every screen, calling `look(name)` at each. The access test and the user guide's
// screenshots both use them. `t` gives the words of the browser's language.

const ARTICLE = /^Winter gas test/;

const asksToBeComrade = (from, to) =>
  db.doc(`connections/${comradeId(from.uid, to.uid)}`).set({
    fromProfileId: from.uid,
    toProfileId: to.uid,
    kind: 'comrade',
    status: 'pending',
    createdAt: new Date(),
  });

async function visitor({ phone, t, look, visit }) {
  await visit('news', '/');
  await phone.tap(ARTICLE);
  await look('article');
  await visit('news-search-empty', '/news/search');
  await phone.search('ﾏﾙｲ');
  await look('news-search');
  await phone.open('/fields');
  await phone.tap(t('fields.showMap'));
  await look('map');
  await visit('field-no-position', `/fields/${(await starterField('ARIAKE BASE')).id}`);
  await visit('guns', '/guns');
  await visit(
    'gun',
    `/guns/${(await starterRows('guns')).find(({ model }) => model === 'COLT M4A1 CARBINE').id}`,
  );
  await visit('privacy', '/about/privacy');
  await visit('enter-code', '/sign-in/code');
  await visit('sign-in', '/me');
  await phone.tap(t('signIn.title'));
  await phone.tap(t('common.save'));
  await look('onboarding');
}

async function records({ phone, t, look, visit }) {
  const veteran = await seedVeteran(db);
  const field = await starterField();
  const games = sampleGames({ seed: 9, count: 7, skill: 2, equipmentIds: ['m4'] });
  const [today] = await seedDays(db, veteran.uid, [
    { field, checkedInAt: Date.now() - 3.8 * HOUR_MS, games },
  ]);
  await phone.signIn(veteran);
  await visit('my-page', '/me');
  await phone.page.mouse.move(160, 300);
  await phone.page.mouse.wheel(0, 640);
  await look('history');
  await visit('progress', '/me/progress');
  await visit('fields', '/fields');
  await visit('field', `/fields/${field.id}`);
  await visit('nearby', '/nearby');
  await visit('closed-log', `/days/${veteran.checkInIds[0]}`);
  await visit('day-card', `/days/${today}/card`);
  await visit('day-note', `/days/${today}/note`);
  await visit('match-log', `/days/${today}`);
  await phone.text(t('log.game', { number: 7 })).click();
  await look('edit-game');
  await phone.tap(t('common.close'));
  await phone.tap(t('log.moreOf', { label: t('stats.kills') }), 'radio');
  await look('larger-counts');
  await phone.tap('12', 'radio');
  await phone.loseBackend();
  await phone.tap(t('results.win'));
  await phone.sees(t('log.unsent'));
  await look('unsent');
}

async function people({ phone, t, look, visit }) {
  const [player, other] = await Promise.all([
    seedSecondPlayer(db),
    newPlayer({
      displayName: 'Kestrel',
      styleTags: ['attacker'],
      abilities: { stamina: 4, shooting: 3, teamwork: 4, strategy: 3 },
    }),
  ]);
  await asksToBeComrade(other, player);
  await phone.signIn(player);
  await visit('own-profile', `/players/${player.uid}`);
  await visit('edit-profile', '/me/edit');
  await phone.role('radio', `${t('abilities.strategy.name')} 4`).scrollIntoViewIfNeeded();
  await look('abilities');
  await visit('player-card', '/me/card');
  await visit('equipment', '/me/equipment');
  await phone.tap(t('common.moreFor', { name: 'VSR-10 Gスペック' }));
  await look('equipment-menu');
  await visit('edit-equipment', '/me/equipment/edit?equipmentId=vsr');
  await phone.open('/me/equipment/edit');
  await phone.fill(t('equipment.name'), 'm4');
  await look('add-equipment');
  await phone.open('/connections');
  await phone.tap(t('connections.tabs.requests.title'), 'tab');
  await look('requests');
  await visit('news-words', '/news/words');
  await visit('settings', '/settings');
  await phone.signOut();
  await phone.signIn(other);
  await visit('player', `/players/${player.uid}`);
}

async function extremes({ phone, t, look, visit }) {
  const player = await newPlayer({
    displayName: 'W'.repeat(30),
    bio: '長'.repeat(160),
    regions: PREFECTURE_CODES,
    styleTags: ['鬱'.repeat(20), 'casual'],
  });
  await phone.signIn(player);
  await visit('my-page-empty', '/me');
  await visit('longest-profile', `/players/${player.uid}`);
  await visit('longest-card', '/me/card');
  await visit('saved-empty', '/news/saved');
  await visit('equipment-empty', '/me/equipment');
  await visit('comrades-empty', '/connections');
  await visit('blocked-empty', '/settings/blocked');
  await visit('deleted-player', '/players/nobody');
  await visit('report', '/report/nobody');
  await phone.open(`/fields/${(await starterField('ワンダーランドサッポロ')).id}`);
  await phone.inDevPanel('5 km away');
  await phone.tap(t('checkIn.action'));
  await phone.button(t('checkIn.iAmHere')).waitFor();
  await look('too-far');
  await phone.tap(t('checkIn.iAmHere'));
  await look('inquiry');
  await visit('transfer', '/settings/transfer');
  await phone.tap(t('transfer.make'));
  await phone.sees(t('transfer.shownOnce'));
  await look('transfer-code');
  await phone.open('/settings');
  await phone.tap(t('settings.deleteAccount'));
  await look('delete-account');
}

export const WALKS = { visitor, records, people, extremes };

const LOADING_MS = 30_000;
const SETTLING_MS = 350;

/** Takes one walk, calling `inspect(name)` at each stop once the screen has settled. */
export function takeWalk(walk, { phone, t, inspect }) {
  async function look(name) {
    await phone.page.getByRole('heading').first().waitFor();
    await expect(phone.page.getByRole('progressbar')).toHaveCount(0, { timeout: LOADING_MS });
    await phone.page.waitForTimeout(SETTLING_MS);
    await inspect(name);
  }
  const visit = (name, path) => phone.open(path).then(() => look(name));
  return walk({ phone, t, look, visit });
}
