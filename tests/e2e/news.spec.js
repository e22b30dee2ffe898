import { FieldValue } from 'firebase-admin/firestore';
import { seedSecondPlayer } from '../../dev/seed/samplePlayers.js';
import { db, newPlayer, unique } from '../support/admin.js';
import { ports } from '../support/ports.js';
import { expect, test } from './support/fixtures.js';

const GAS_TEST = /^Winter gas test/;
const OFFLINE = 'You are offline.';
const SAMPLE_SITES = new RegExp(`:${ports.sites}/`);

test('acceptance 11: offline, News shows the cached articles and the banner, over two restarts', async ({
  phone,
}) => {
  await phone.open('/');
  await phone.hasCached('articles', 'Winter gas test');
  await phone.page.context().setOffline(true);
  await phone.sees(OFFLINE);
  await expect(phone.button(GAS_TEST)).toBeVisible();

  await phone.loseBackend();
  await phone.page.context().setOffline(false);
  for (const restart of ['first', 'second']) {
    await phone.page.reload();
    await expect(phone.button(GAS_TEST), `after the ${restart} restart`).toBeVisible();
    await phone.sees(OFFLINE);
  }

  await test.step('and search works on the phone, whatever the width or script', async () => {
    await phone.tap('Search news');
    await phone.search('まるい');
    await phone.sees(/^東京マルイ VSR-10/);
    await phone.search('Ｍ４ 定番');
    await phone.sees(/M4が定番/);
    await phone.sees(/^Looked through/);
  });

  await phone.regainBackend();
  await expect(phone.text(OFFLINE)).toBeHidden();
});

test('chips filter by source, and articles are marked read', async ({ phone }) => {
  const unread = phone.page.getByRole('button', { name: /Unread$/ });
  await phone.open('/');
  await phone.tap('Field Report', 'radio');
  await phone.sees('What to pack for your first open game');
  await expect(phone.button(GAS_TEST)).toBeHidden();

  await phone.tap('Gear Lab', 'radio');
  await phone.tap(GAS_TEST);
  await expect(phone.page.frameLocator('iframe').getByRole('heading', { level: 1 })).toContainText(
    'Winter gas test',
  );
  await phone.tap('Back');
  await expect(phone.button(GAS_TEST)).not.toHaveAccessibleName(/Unread$/);
  await expect(unread.first()).toBeVisible();
  await phone.tap('More');
  await phone.tap('Mark all as read');
  await expect(unread).toHaveCount(0);
});

test('an article that arrives while reading waits behind a button', async ({ phone }) => {
  await phone.open('/');
  await phone.hasCached('articles', 'Winter gas test');
  const title = unique('Late bulletin ');
  const article = await db.collection('articles').add({
    title,
    summary: '',
    sourceId: 'mihon',
    url: 'https://news.example/late',
    imageUrl: `http://127.0.0.1:${ports.sites}/no-such-picture.png`,
    publishedAt: new Date(),
    updatedAt: FieldValue.serverTimestamp(),
  });
  await phone.page.reload();
  await expect(phone.button('1 new article')).toBeVisible();
  await article.delete();
  await expect(phone.text(title)).toBeHidden();
  await phone.tap('1 new article');
  await phone.sees(title);
  await expect(phone.button(new RegExp(title)).locator('img')).toHaveCount(0);
});

test('a saved article reads offline, and its page offers the summary and Retry', async ({
  phone,
}) => {
  await phone.signIn(await newPlayer());
  await phone.tap(GAS_TEST);
  await phone.tap('Save article');
  await phone.hasCached('savedArticles', 'Winter gas test');

  await phone.loseBackend();
  await phone.page.route(SAMPLE_SITES, (route) => route.abort());
  await phone.open('/news/saved');
  await phone.tap(GAS_TEST);
  await phone.sees('This page could not be opened.');
  await phone.sees(/^Light slides and large magazines/);
  await phone.regainBackend();
  await phone.tap('Retry');
  await expect(phone.page.locator('iframe')).toBeVisible();
  await phone.tap('Remove from saved');
  await phone.sees('Removed from saved');
  await phone.tap('Back');
  await phone.sees('Nothing saved yet');
});

test('My gear follows words suggested from the player’s guns, and muted words hide articles', async ({
  phone,
}) => {
  await phone.signIn(await seedSecondPlayer(db));
  await expect(phone.button(GAS_TEST)).toBeVisible();
  await phone.tap('My gear', 'radio');
  await phone.tap('Choose words');
  await phone.tap('VSR-10');
  await expect(phone.button('Remove VSR-10')).toBeVisible();
  await phone.fill('Word to mute', 'ＷＩＮＴＥＲ');
  await phone.tap('Add: Word to mute');
  await expect(phone.button('Remove ＷＩＮＴＥＲ')).toBeVisible();
  await phone.tap('Back');

  await phone.sees(/^東京マルイ VSR-10/);
  await expect(phone.text(/M4が定番/)).toBeHidden();
  await phone.tap('All', 'radio');
  await phone.sees(/M4が定番/);
  await expect(phone.button(GAS_TEST)).toBeHidden();
});
